import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { StartupError } from '../config';
import type { Writer } from './database';
import { DatabaseInUse } from './faults';
import { migrate } from './migrate';
import { connectSqlite } from './sqlite';
import { Checkpoints } from './sqliteCheckpoints';

/** SQLite's binary is made by an install script, which npm 12 skips unless told, and fits one version of Node. */
export function checkSqliteLoads(): void {
  try {
    new Sqlite(':memory:').close();
  } catch (error) {
    throw new StartupError(
      `The package better-sqlite3 was not built for this Node.js: ${(error as Error).message.split('\n')[0]}\n` +
        'Its install script was blocked, or Node.js has been changed since. Build it with:\n' +
        '  sudo npm rebuild --global --allow-scripts=better-sqlite3 better-sqlite3\n' +
        'For an install that is not global, see "Install" in docs/running-a-server.md.',
    );
  }
}

export function sqliteFile(folder: string): string {
  return join(folder, 'biogas-monitor.sqlite');
}

/** Returns how to unlock. The lock is the operating system's, so it ends with the process, however that dies. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(folder, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError) || error.code !== 'SQLITE_BUSY') throw error;
    throw new DatabaseInUse(`Another server is using ${folder}. Stop it first, or set another DATA_DIR.`);
  }
  return () => void lock.close();
}

/** Becomes the folder's one writer. */
export async function claimSqlite(folder: string): Promise<Writer> {
  const unlock = lockFolder(folder);
  const queries = connectSqlite({ file: sqliteFile(folder), readonly: false });
  const checkpoints = new Checkpoints(sqliteFile(folder));
  const release = (): Promise<void> =>
    checkpoints
      .close()
      .then(() => queries.destroy())
      .finally(unlock);
  try {
    await migrate(queries, 'sqlite');
  } catch (error) {
    await release();
    throw error;
  }
  return { queries, lost: new Promise(() => {}), checkpoint: () => checkpoints.keepUp(), release };
}
