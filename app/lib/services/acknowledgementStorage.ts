import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseStored } from './storedJson';

// A key for each entry: browser tabs cannot overwrite each other's, and damage to one harms no other.
const KEY_PREFIX = 'biogas.acknowledgement.';

const entrySchema = z.object({
  version: z.literal(1),
  /** The server and account that may send it. */
  owner: z.string(),
  position: z.number(),
  actionId: z.string(),
  alertId: z.string(),
  /** Names the alert in a notice, when the alert itself may be out of reach. */
  title: z.string(),
  note: z.string().nullable(),
});
export type QueuedAcknowledgement = z.infer<typeof entrySchema>;

export const acknowledgementStorage = {
  /** One owner's entries, oldest first. */
  async load(owner: string): Promise<QueuedAcknowledgement[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
    return texts
      .flatMap((text) => parseStored(entrySchema, text) ?? [])
      .filter((entry) => entry.owner === owner)
      .sort((a, b) => a.position - b.position || a.actionId.localeCompare(b.actionId));
  },
  add: (entry: QueuedAcknowledgement): Promise<void> =>
    AsyncStorage.setItem(KEY_PREFIX + entry.actionId, JSON.stringify(entry)),
  remove: (entry: QueuedAcknowledgement): Promise<void> => AsyncStorage.removeItem(KEY_PREFIX + entry.actionId),
};
