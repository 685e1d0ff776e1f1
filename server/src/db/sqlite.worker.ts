import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import type { SqliteAnswer, SqliteOptions, SqliteQuery } from './sqlite';

const MAX_CACHED_STATEMENTS = 500;

const { file, readonly } = workerData as SqliteOptions;
const sqlite = new Sqlite(file, { readonly });
if (!readonly) {
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
}

const statements = new Map<string, Sqlite.Statement>();

function execute({ sql, parameters }: SqliteQuery): SqliteAnswer {
  // A full disk rolls the transaction back by itself.
  if (sql === 'rollback' && !sqlite.inTransaction) return { rows: [] };
  if (statements.size > MAX_CACHED_STATEMENTS) statements.clear();
  const statement = statements.get(sql) ?? sqlite.prepare(sql);
  statements.set(sql, statement);
  if (statement.reader) return { rows: statement.all(parameters) };
  return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
}

parentPort?.on('message', (query: SqliteQuery | 'close') => {
  if (query === 'close') {
    sqlite.close();
    parentPort?.close();
    return;
  }
  try {
    parentPort?.postMessage(execute(query));
  } catch (error) {
    parentPort?.postMessage({ error: String(error) });
  }
});
