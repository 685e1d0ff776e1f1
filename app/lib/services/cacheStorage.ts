import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

const KEY = 'biogas.cache';
const FORMAT = 1;

/** Android cannot read back an entry of 2 MB or more. */
export const CACHE_LIMIT_BYTES = 1_800_000;

/** FNV-1a. The cache holds whatever a query opts in, so damage is found by sum and not by shape. */
function checksum(text: string): number {
  let sum = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) sum = Math.imul(sum ^ text.charCodeAt(index), 0x01000193);
  return sum >>> 0;
}

/** Another version of the app may keep its answers in other shapes. */
function header(owner: string, body: string): string {
  return JSON.stringify({ format: FORMAT, app: Constants.expoConfig?.version, owner, checksum: checksum(body) });
}

/** `body` is JSON on one line. */
export function writeCache(owner: string, body: string): Promise<void> {
  return AsyncStorage.setItem(KEY, `${header(owner, body)}\n${body}`);
}

/** Null when there is none. One that is damaged, or another owner's or version's, is deleted. */
export async function readCache<Contents>(owner: string): Promise<Contents | null> {
  const [first, body = ''] = (await AsyncStorage.getItem(KEY).catch(() => null))?.split('\n') ?? [];
  if (first === header(owner, body)) return JSON.parse(body) as Contents;
  await deleteCache();
  return null;
}

export function deleteCache(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
