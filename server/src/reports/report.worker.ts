import { once } from 'node:events';
import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import { sql } from 'kysely';
import { connectReader } from '../db/database';
import { makeReport } from './makeReport';
import { type FilePart, loadSubject } from './subject';
import type { FromThread, ReportTask, ToThread } from './thread';

const { database, report, now } = workerData as ReportTask;
const port = parentPort as MessagePort;
const send = (message: FromThread): void => port.postMessage(message);

const stopping = new AbortController();
port.on('message', (message: ToThread) => message === 'stop' && stopping.abort());

async function save(part: FilePart): Promise<void> {
  send({ part });
  await once(port, 'message', { signal: stopping.signal });
  stopping.signal.throwIfAborted();
}

const reader = connectReader(database);
try {
  await reader.connection().execute(async (db) => {
    // One snapshot, so that a backlog which arrives meanwhile cannot make the figures disagree with the lists.
    await sql.raw(database.DATABASE_URL ? 'begin isolation level repeatable read' : 'begin').execute(db);
    const subject = await loadSubject(db, report, now);
    send({ outcome: await makeReport({ ...subject, db, save, stopping: stopping.signal }) });
  });
} finally {
  await reader.destroy();
  port.close();
}
