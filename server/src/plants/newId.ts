import { hash, randomUUID } from 'node:crypto';
import { id } from '@biogas/core';
import { z } from 'zod';

export const repeatableQuery = z.object({
  actionId: id.optional().describe('A repeat with the same one adds nothing, and gets 200 with what the first made'),
});

/** The id of something new. The same `actionId` in the same `scope` gives the same id, which shows a repeat for one. */
export function newId({ actionId }: z.infer<typeof repeatableQuery>, ...scope: unknown[]): string {
  if (actionId === undefined) return randomUUID();
  const digits = hash('sha256', JSON.stringify([actionId, ...scope]));
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
