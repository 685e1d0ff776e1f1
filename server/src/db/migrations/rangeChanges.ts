import type { Kysely } from 'kysely';

export async function addRangeChanges({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .alterTable('readingHours')
    .addColumn('rangeChanges', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
