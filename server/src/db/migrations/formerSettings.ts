import type { Kysely } from 'kysely';

export async function addFormerSettings({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('users').addColumn('removedFromOrgId', 'text').execute();
  await schema.alterTable('members').addColumn('lastQuietStart', 'text').execute();
  await schema.alterTable('members').addColumn('lastQuietEnd', 'text').execute();
}
