import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { connectReader } from '../db/database';
import { sqliteFile } from '../db/sqliteFolder';
import type { Queries } from '../db/tables';
import { makeReport } from './makeReport';
import { type FilePart, loadSubject } from './subject';
import type { FromThread, ReportTask, ToThread } from './thread';

const { database, report, now } = workerData as ReportTask;
const port = parentPort as MessagePort;
const send = (message: FromThread): void => port.postMessage(message);

const stopping = new AbortController();
port.on('message', (message: ToThread) => message === 'stop' && stopping.abort());

const checkpoint = (): Promise<void> => setImmediate(undefined, { signal: stopping.signal });

async function save(part: FilePart): Promise<void> {
  send({ part });
  await once(port, 'message', { signal: stopping.signal });
  stopping.signal.throwIfAborted();
}

// This thread may block, so it reads SQLite itself and spares every row a copy from another thread.
function connect(): Queries {
  if (database.DATABASE_URL) return connectReader(database);
  const sqlite = new Sqlite(sqliteFile(database.DATA_DIR), { readonly: true });
  return new Kysely({ dialect: new SqliteDialect({ database: sqlite }) });
}

const reader = connect();
try {
  await reader.connection().execute(async (db) => {
    // One snapshot, so that a backlog which arrives meanwhile cannot make the figures disagree with the lists.
    await sql.raw(database.DATABASE_URL ? 'begin isolation level repeatable read' : 'begin').execute(db);
    const subject = await loadSubject(db, report, now);
    send({ outcome: await makeReport({ ...subject, db, save, checkpoint }) });
  });
} finally {
  await reader.destroy();
  port.close();
}
