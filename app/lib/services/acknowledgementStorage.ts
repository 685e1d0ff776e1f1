import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseStored } from './storedJson';

// A key for each entry: browser tabs cannot overwrite each other's, and damage to one harms no other.
const KEY_PREFIX = 'biogas.acknowledgement.';

const entrySchema = z.object({
  version: z.literal(2),
  /** The server and account that may send it. */
  owner: z.string(),
  position: z.number(),
  actionId: z.string(),
  alertIds: z.array(z.string()),
  /** Names the alerts in a notice, when they themselves may be out of reach. */
  title: z.string(),
  note: z.string().nullable(),
  /** By the server's clock; null where the app could not tell. */
  tappedAt: z.string().nullable(),
});
export type QueuedAcknowledgement = z.infer<typeof entrySchema>;

/** The first release queued an entry for each alert, with no time. */
const firstVersionSchema = entrySchema
  .omit({ alertIds: true, tappedAt: true })
  .extend({ version: z.literal(1), alertId: z.string() })
  .transform(({ alertId, ...entry }) => ({ ...entry, version: 2 as const, alertIds: [alertId], tappedAt: null }));
const storedSchema = z.union([entrySchema, firstVersionSchema]);

/** Every account's. */
async function loadAll(): Promise<QueuedAcknowledgement[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return texts.flatMap((text) => parseStored(storedSchema, text) ?? []);
}

export async function countStoredAcknowledgements(): Promise<number> {
  return (await loadAll()).length;
}

export const acknowledgementStorage = {
  /** One owner's entries, oldest first. */
  async load(owner: string): Promise<QueuedAcknowledgement[]> {
    return (await loadAll())
      .filter((entry) => entry.owner === owner)
      .sort((a, b) => a.position - b.position || a.actionId.localeCompare(b.actionId));
  },
  add: (entry: QueuedAcknowledgement): Promise<void> =>
    AsyncStorage.setItem(KEY_PREFIX + entry.actionId, JSON.stringify(entry)),
  remove: (entry: QueuedAcknowledgement): Promise<void> => AsyncStorage.removeItem(KEY_PREFIX + entry.actionId),
};
