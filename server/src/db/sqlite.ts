import { Worker } from 'node:worker_threads';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { workerPath } from '../paths';
import type { Queries } from './tables';

export interface SqliteOptions {
  file: string;
  readonly: boolean;
}
export type SqliteQuery = Pick<CompiledQuery, 'sql' | 'parameters'>;
export type SqliteAnswer = QueryResult<unknown> | { error: string; code?: string };

/** One SQLite connection on a thread of its own, so that neither a sync nor a long read stalls the sockets. */
class SqliteThread implements Driver, DatabaseConnection {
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

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.failure) throw new Error(this.failure);
    const answer = await new Promise<SqliteAnswer>((resolve) => {
      this.worker.postMessage({ sql, parameters });
      this.waiting.push(resolve);
    });
    if ('error' in answer) throw Object.assign(new Error(answer.error), { code: answer.code });
    return answer as QueryResult<Row>;
  }

  streamQuery(): never {
    throw new Error('Read in pages, not streams');
  }

  async init(): Promise<void> {}
  async releaseConnection(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  async beginTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('rollback'));
  }

  destroy(): Promise<void> {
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

/** Callers share the one connection, so they must not overlap transactions. */
export function connectSqlite(options: SqliteOptions): Queries {
  return new Kysely({
    dialect: {
      createDriver: () => new SqliteThread(options),
      createAdapter: () => new TransactionalAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}
