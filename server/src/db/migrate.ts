import { DEFAULT_MIGRATION_TABLE, type Kysely, type Migration, Migrator, sql } from 'kysely';
import { StartupError } from '../config';
import { VERSION } from '../version';
import { createAccountTables } from './migrations/accounts';
import { createAlertTables } from './migrations/alerts';
import type { Engine } from './migrations/columns';
import { addFormerTags } from './migrations/formerTags';
import { addLedgerColumns } from './migrations/ledger';
import { addFormerSettings } from './migrations/formerSettings';
import { createNotificationTables } from './migrations/notifications';
import { createPlantTables } from './migrations/plants';
import { addRangeChanges } from './migrations/rangeChanges';
import { createReadingTables } from './migrations/readings';
import { createReportTables } from './migrations/reports';
import { createSentLogs } from './migrations/sentLogs';
import { splitStates } from './migrations/splitStates';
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
    '005-notifications': up(createNotificationTables),
    '006-reports': up(createReportTables),
    '007-ledger': up(addLedgerColumns),
    '008-sent-logs': up(createSentLogs),
    '009-former-settings': up(addFormerSettings),
    '010-former-tags': up(addFormerTags),
    '011-range-changes': up(addRangeChanges),
    '012-split-states': up(splitStates),
  };
}

/** Only reads. `last` is undefined for an empty database, and one from a newer version is refused. */
export async function schemaOf(db: Queries, engine: Engine): Promise<{ last: string | undefined; current: boolean }> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const { rows } = tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)
    ? await sql<{ name: string }>`select name from ${sql.id(DEFAULT_MIGRATION_TABLE)}`.execute(db)
    : { rows: [] };
  const applied = rows.map(({ name }) => name).sort();
  const known = Object.keys(migrations(engine));
  if (applied.some((name) => !known.includes(name))) {
    throw new StartupError(
      `This data was written by a newer version than ${VERSION}, and has been left untouched. Install the newer version.`,
    );
  }
  return { last: applied.at(-1), current: applied.length === known.length };
}

/** Brings the tables up to date, or only as far as the migration `upTo`. */
export async function migrate(db: Queries, engine: Engine, upTo?: string): Promise<void> {
  if ((await schemaOf(db, engine)).current) return;
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations(engine) } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
