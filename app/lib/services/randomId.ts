import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers keep their own `randomUUID` from pages served over plain HTTP, as the demo's can be. */
export function randomUUID(): string {
  const nibbles = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    ((nibbles[at] ?? 0) % 16).toString(16),
  );
}
