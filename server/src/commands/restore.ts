import { createReadStream, createWriteStream, existsSync, mkdtempSync, renameSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DAY } from '@biogas/core';
import { sql } from 'kysely';
import { DELETION_DELAY_MS } from '../accounts/cleanUp';
import { systemClock } from '../clock';
import { StartupError } from '../config';
import { copyFileToPostgres } from '../db/copy';
import { type DatabaseLocation, openDatabase } from '../db/database';
import { DatabaseInUse } from '../db/faults';
import { migrate, schemaOf } from '../db/migrate';
import { connectSqlite } from '../db/sqlite';
import { lockFolder, sqliteFile } from '../db/sqliteFolder';
import type { Queries } from '../db/tables';
import { takeBackupTime } from './backupTime';
import { putInPlace, withDraft } from './files';

export interface RestoreOptions {
  replace?: boolean;
  endSessions?: boolean;
}

const WHAT_TO_CHECK = `Whatever was changed after that is undone. Once the server runs, check:
  Members      Those removed since are back, with their old roles and passwords, and so are withdrawn invites.
  Ingest keys  A key replaced since works again, and its successor does not. Replace it once more.
  Deletions    Deleted plants and accounts are back. An organisation's cancelled deletion is pending again, maybe for a day.
  Alerts       Ranges, rules, mutes and acknowledgements are as they were then.`;
const SESSIONS_KEPT = `Devices that were signed in then are signed in again and get pushes, those of removed members too.
To sign everyone out, restore again with --replace --end-sessions.`;
const SESSIONS_ENDED =
  'Every session has been ended. Nobody gets a push until they have signed in again, so tell the crew.';

/** A deletion may have been cancelled since the backup, so none is carried out before there is a day to cancel it again. */
async function holdDeletions(db: Queries, now: number): Promise<void> {
  const earliest = now - DELETION_DELAY_MS + DAY;
  await db
    .updateTable('organisations')
    .set({ deletionRequestedAt: earliest })
    .where('deletionRequestedAt', '<', earliest)
    .execute();
}

/**
 * Checks a copy of the backup and brings it up to date, before anything of the present database is touched.
 * Gives a sentence on its age.
 */
async function prepare(source: string, draft: string, { endSessions }: RestoreOptions): Promise<string> {
  await pipeline(createReadStream(source), createWriteStream(draft));
  const db = connectSqlite({ file: draft, readonly: false });
  try {
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db);
    if (rows[0]?.quick_check !== 'ok') throw new Error('it is damaged');
    if (!(await schemaOf(db, 'sqlite')).last) throw new Error('it has none of this product’s tables');
    await migrate(db, 'sqlite');
    if (endSessions) await db.deleteFrom('sessions').execute();
    await holdDeletions(db, systemClock.now());
    return await takeBackupTime(db, systemClock.now());
  } catch (error) {
    if (error instanceof StartupError) throw error;
    throw new StartupError(`${source} is not a usable backup: ${(error as Error).message}. Nothing was changed.`);
  } finally {
    await db.destroy();
  }
}

function moveAside(folder: string): void {
  const kept = mkdtempSync(join(folder, 'replaced-'));
  for (const suffix of ['', '-wal', '-shm']) {
    const file = sqliteFile(folder) + suffix;
    if (existsSync(file)) renameSync(file, join(kept, basename(file)));
  }
  console.log(`The database that was there is now in ${kept}`);
}

// It never opens the present database, which may be too damaged for that.
async function restoreToSqlite(folder: string, source: string, options: RestoreOptions): Promise<string> {
  const unlock = lockFolder(folder);
  try {
    const target = sqliteFile(folder);
    // A log left without its database would be replayed into the restored one.
    const isOccupied = existsSync(target) || existsSync(`${target}-wal`);
    if (isOccupied && !options.replace)
      throw new StartupError(`${folder} already has a database. Add --replace to set it aside.`);
    return await withDraft(folder, async (draft) => {
      const age = await prepare(source, draft, options);
      if (isOccupied) moveAside(folder);
      putInPlace(draft, target);
      return age;
    });
  } finally {
    unlock();
  }
}

function restoreToPostgres(where: DatabaseLocation, source: string, options: RestoreOptions): Promise<string> {
  return withDraft(tmpdir(), async (draft) => {
    const age = await prepare(source, draft, options);
    const db = await openDatabase(where);
    await db.write((trx) => copyFileToPostgres(draft, trx, options.replace ?? false)).finally(() => db.close());
    return age;
  });
}

/** Restores whole or not at all, into either engine, whichever made the backup. */
export async function restore(where: DatabaseLocation, source: string, options: RestoreOptions): Promise<void> {
  if (!existsSync(source)) throw new StartupError(`There is no file ${source}`);
  if (statSync(source).isDirectory()) throw new StartupError(`${source} is a folder. Name a file that "backup" made.`);
  try {
    const age = await (where.DATABASE_URL
      ? restoreToPostgres(where, source, options)
      : restoreToSqlite(where.DATA_DIR, source, options));
    console.log(
      [`Restored ${source}`, age, WHAT_TO_CHECK, options.endSessions ? SESSIONS_ENDED : SESSIONS_KEPT].join('\n'),
    );
  } catch (error) {
    if (!(error instanceof DatabaseInUse)) throw error;
    throw new StartupError('A server is using this database. Stop it, and any standby, before restoring.');
  }
}
