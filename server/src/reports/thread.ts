import { Worker } from 'node:worker_threads';
import type { DatabaseLocation } from '../db/database';
import type { ReportRow } from '../db/tables';
import { workerPath } from '../paths';
import type { Outcome } from './makeReport';
import type { FilePart } from './subject';

export interface ReportTask {
  database: DatabaseLocation;
  report: ReportRow;
  now: number;
}
export type FromThread = { part: FilePart } | { outcome: Outcome };
export type ToThread = 'saved' | 'stop';

const HEAP_LIMITS = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 16 };

/**
 * Makes a report on a thread of its own, so that ingest and the sockets never wait for it. The thread
 * only reads: it hands over each part of a file, and waits until `save` has stored it.
 */
export function makeOnThread(
  task: ReportTask,
  stopping: AbortSignal,
  save: (part: FilePart) => Promise<unknown>,
): Promise<Outcome> {
  stopping.throwIfAborted();
  const worker = new Worker(workerPath('report'), { workerData: task, execArgv: [], resourceLimits: HEAP_LIMITS });
  const tell = (message: ToThread): void => worker.postMessage(message);
  let outcome: Outcome | undefined;
  let failure: unknown;
  // Asked rather than terminated, so that it closes its connection.
  const stop = (reason: unknown): void => {
    failure ??= reason;
    tell('stop');
  };
  stopping.addEventListener('abort', stop);
  worker.on('error', (error) => (failure ??= error));
  worker.on('message', (message: FromThread) => {
    if ('outcome' in message) outcome = message.outcome;
    else save(message.part).then(() => tell('saved'), stop);
  });
  return new Promise((resolve, reject) => {
    worker.on('exit', () => {
      stopping.removeEventListener('abort', stop);
      if (outcome) resolve(outcome);
      else reject(failure);
    });
  });
}
