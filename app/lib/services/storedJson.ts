import type { z } from 'zod';

/** What stored text holds, or null when it is absent, damaged or in another format. */
export function parseStored<T>(schema: z.ZodType<T>, text: string | null): T | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
