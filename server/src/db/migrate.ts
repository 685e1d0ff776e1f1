import { type Kysely, type Migration, Migrator } from 'kysely';
import { createAccountTables } from './migrations/accounts';
import { createAlertTables } from './migrations/alerts';
import type { Engine } from './migrations/columns';
import { createPlantTables } from './migrations/plants';
import { createReadingTables } from './migrations/readings';
import type { Queries } from './tables';

// A released migration never changes. Add a new one below.
function migrations(engine: Engine): Record<string, Migration> {
  const up = (create: (db: Kysely<unknown>, engine: Engine) => Promise<void>): Migration => ({
    up: (db) => create(db, engine),
  });
  return {
    '001-accounts': up(createAccountTables),
    '002-plants': up(createPlantTables),
    '003-readings': up(createReadingTables),
    '004-alerts': up(createAlertTables),
  };
}

export async function migrate(db: Queries, engine: Engine): Promise<void> {
  const provider = { getMigrations: async () => migrations(engine) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
