import { createReadStream, createWriteStream, existsSync, mkdtempSync, renameSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { StartupError } from '../config';
import { copyFileToPostgres } from '../db/copy';
import { type DatabaseLocation, openDatabase } from '../db/database';
import { DatabaseInUse } from '../db/faults';
import { migrate, schemaOf } from '../db/migrate';
import { connectSqlite } from '../db/sqlite';
import { lockFolder, sqliteFile } from '../db/sqliteFolder';
import { putInPlace, withDraft } from './files';

/** Checks a copy of the backup and brings it up to date, before anything of the present database is touched. */
async function prepare(source: string, draft: string): Promise<void> {
  await pipeline(createReadStream(source), createWriteStream(draft));
  const db = connectSqlite({ file: draft, readonly: false });
  try {
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db);
    if (rows[0]?.quick_check !== 'ok') throw new Error('it is damaged');
    if (!(await schemaOf(db, 'sqlite')).last) throw new Error('it has none of this product’s tables');
    await migrate(db, 'sqlite');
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
async function restoreToSqlite(folder: string, source: string, replace: boolean): Promise<void> {
  const unlock = lockFolder(folder);
  try {
    const target = sqliteFile(folder);
    // A log left without its database would be replayed into the restored one.
    const isOccupied = existsSync(target) || existsSync(`${target}-wal`);
    if (isOccupied && !replace)
      throw new StartupError(`${folder} already has a database. Add --replace to set it aside.`);
    await withDraft(folder, async (draft) => {
      await prepare(source, draft);
      if (isOccupied) moveAside(folder);
      putInPlace(draft, target);
    });
  } finally {
    unlock();
  }
}

function restoreToPostgres(where: DatabaseLocation, source: string, replace: boolean): Promise<void> {
  return withDraft(tmpdir(), async (draft) => {
    await prepare(source, draft);
    const db = await openDatabase(where);
    await db.write((trx) => copyFileToPostgres(draft, trx, replace)).finally(() => db.close());
  });
}

/** Restores whole or not at all, into either engine, whichever made the backup. */
export async function restore(where: DatabaseLocation, source: string, replace: boolean): Promise<void> {
  if (!existsSync(source)) throw new StartupError(`There is no file ${source}`);
  if (statSync(source).isDirectory()) throw new StartupError(`${source} is a folder. Name a file that "backup" made.`);
  try {
    await (where.DATABASE_URL
      ? restoreToPostgres(where, source, replace)
      : restoreToSqlite(where.DATA_DIR, source, replace));
  } catch (error) {
    if (!(error instanceof DatabaseInUse)) throw error;
    throw new StartupError('A server is using this database. Stop it, and any standby, before restoring.');
  }
  console.log(`Restored ${source}`);
}
