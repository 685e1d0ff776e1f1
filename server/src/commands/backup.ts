import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import { systemClock } from '../clock';
import { StartupError } from '../config';
import { copyPostgresToFile } from '../db/copy';
import type { DatabaseLocation } from '../db/database';
import { besideServer } from '../db/besideServer';
import { migrate } from '../db/migrate';
import { connectSqlite } from '../db/sqlite';
import { noteBackupTime } from './backupTime';
import { putInPlace, withDraft } from './files';

/** Writes one moment of the database to `target`. From either engine, a backup is a SQLite file. */
export async function backup(where: DatabaseLocation, target: string): Promise<void> {
  if (existsSync(target)) throw new StartupError(`${target} already exists. Name a new file for the backup.`);
  if (!existsSync(dirname(target))) throw new StartupError(`There is no folder ${dirname(target)} for the backup.`);
  await besideServer(where, (db, schema) =>
    withDraft(dirname(target), async (draft) => {
      const startedAt = systemClock.now();
      if (where.DATABASE_URL) {
        const file = connectSqlite({ file: draft, readonly: false });
        await migrate(file, 'sqlite', schema.last).finally(() => file.destroy());
        await copyPostgresToFile(where.DATABASE_URL, draft);
      } else {
        await sql`vacuum into ${draft}`.execute(db);
      }
      noteBackupTime(draft, startedAt);
      putInPlace(draft, target);
    }),
  );
  console.log(`Backed up to ${target}`);
}
