import { existsSync } from 'node:fs';
import { StartupError } from '../config';
import type { DatabaseLocation } from './database';
import { cannotOpen } from './faults';
import { schemaOf } from './migrate';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';
import { sqliteFile } from './sqliteFolder';
import type { Queries } from './tables';

/** For commands that run beside the server. It takes no lock and changes no table, so it needs an existing database. */
export async function besideServer<Result>(
  where: DatabaseLocation,
  work: (db: Queries, schema: { last: string; current: boolean }) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL, DATA_DIR } = where;
  const missing = (place: string): StartupError =>
    new StartupError(`There is no data in ${place}. Run this with the server’s own DATA_DIR or DATABASE_URL.`);
  const file = sqliteFile(DATA_DIR);
  if (!DATABASE_URL && !existsSync(file)) throw missing(DATA_DIR);

  const db = DATABASE_URL ? connectPostgres(DATABASE_URL, 1) : connectSqlite({ file, readonly: false });
  try {
    const { last, current } = await schemaOf(db, DATABASE_URL ? 'postgres' : 'sqlite').catch((error: unknown) => {
      throw cannotOpen(error, where);
    });
    if (!last) throw missing('this database');
    return await work(db, { last, current });
  } finally {
    await db.destroy();
  }
}
