import { Worker } from 'node:worker_threads';
import { Kysely, type QueryResult, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { workerPath } from '../paths';
import { BatchingDriver, type Link, type Statement } from './batchingDriver';
import type { Queries } from './tables';

export interface SqliteOptions {
  file: string;
  readonly: boolean;
}
export type SqliteAnswer = QueryResult<unknown> | { error: string; code?: string };

/** One SQLite connection on a thread of its own, so that neither a sync nor a long read stalls the sockets. */
class SqliteThread implements Link {
  private readonly worker: Worker;
  private readonly exited: Promise<void>;
  private readonly waiting: ((answer: SqliteAnswer) => void)[] = [];
  private failure: string | undefined;

  constructor(options: SqliteOptions) {
    this.worker = new Worker(workerPath('sqlite'), { workerData: options, execArgv: [] });
    this.worker.on('message', (answer: SqliteAnswer) => this.waiting.shift()?.(answer));
    this.worker.on('error', (error) => (this.failure = error.message));
    this.exited = new Promise((resolve) => {
      this.worker.on('exit', () => {
        const error = (this.failure ??= 'The database is closed');
        for (const answer of this.waiting.splice(0)) answer({ error });
        resolve();
      });
    });
  }

  async send(statements: Statement[]): Promise<QueryResult<unknown>> {
    if (this.failure) throw new Error(this.failure);
    const answer = await new Promise<SqliteAnswer>((resolve) => {
      this.worker.postMessage(statements);
      this.waiting.push(resolve);
    });
    if ('error' in answer) throw Object.assign(new Error(answer.error), { code: answer.code });
    return answer;
  }

  close(): Promise<void> {
    this.worker.postMessage('close');
    return this.exited;
  }
}

// SQLite can roll back a schema change, so a migration that is cut short leaves nothing half made.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function connectSqlite(options: SqliteOptions): Queries {
  return new Kysely({
    dialect: {
      createDriver: () => new BatchingDriver(new SqliteThread(options), 'begin immediate'),
      createAdapter: () => new TransactionalAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}
