import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import type { Statement } from './batchingDriver';
import type { SqliteAnswer, SqliteOptions } from './sqlite';

const MAX_CACHED_STATEMENTS = 500;
// Commits rewrite the same few pages of each plant, so checkpoints ten times rarer than usual cost little more each.
// A statement of many rows keeps an undo journal, which would otherwise be a new file for each commit.
const WRITER_SETTINGS = `
  pragma journal_mode = WAL;
  pragma synchronous = FULL;
  pragma foreign_keys = ON;
  pragma temp_store = memory;
  pragma wal_autocheckpoint = 10000`;

function open({ file, readonly }: SqliteOptions): Sqlite.Database {
  try {
    const database = new Sqlite(file, { readonly });
    if (!readonly) database.exec(WRITER_SETTINGS);
    return database;
  } catch (error) {
    // SQLite's own kind of error loses its message on the way out of a thread.
    throw new Error((error as Error).message, { cause: error });
  }
}

const sqlite = open(workerData as SqliteOptions);
const statements = new Map<string, Sqlite.Statement>();

function execute({ sql, parameters }: Statement): SqliteAnswer {
  // A full disk rolls the transaction back by itself.
  if (sql === 'rollback' && !sqlite.inTransaction) return { rows: [] };
  if (statements.size > MAX_CACHED_STATEMENTS) statements.clear();
  const statement = statements.get(sql) ?? sqlite.prepare(sql);
  statements.set(sql, statement);
  if (statement.reader) return { rows: statement.all(parameters) };
  return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
}

parentPort?.on('message', (batch: Statement[] | 'close') => {
  if (batch === 'close') {
    sqlite.close();
    parentPort?.close();
    return;
  }
  try {
    parentPort?.postMessage(batch.map(execute).at(-1));
  } catch (error) {
    parentPort?.postMessage({ error: String(error), code: (error as { code?: string }).code });
  }
});
