import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseStored } from './storedJson';

const KEY = 'biogas.cache';
/** A new field in an answer needs no new format: see `addedFields.ts`. */
const FORMAT = 1;

const headerSchema = z.object({ format: z.literal(FORMAT), owner: z.string(), checksum: z.number() });

/** Android cannot read back an entry of 2 MB or more. */
export const CACHE_LIMIT_BYTES = 1_800_000;

/** FNV-1a. The cache holds whatever a query opts in, so damage is found by sum and not by shape. */
function checksum(text: string): number {
  let sum = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) sum = Math.imul(sum ^ text.charCodeAt(index), 0x01000193);
  return sum >>> 0;
}

/** `body` is JSON on one line. */
export function writeCache(owner: string, body: string): Promise<void> {
  const header = JSON.stringify({ format: FORMAT, owner, checksum: checksum(body) });
  return AsyncStorage.setItem(KEY, `${header}\n${body}`);
}

/** Null when there is none. One that is damaged, another owner's or in a later format is deleted. */
export async function readCache<Contents>(owner: string): Promise<Contents | null> {
  const [first = null, body = ''] = (await AsyncStorage.getItem(KEY).catch(() => null))?.split('\n') ?? [];
  const header = parseStored(headerSchema, first);
  if (header?.owner === owner && header.checksum === checksum(body)) return JSON.parse(body) as Contents;
  await deleteCache();
  return null;
}

export function deleteCache(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
