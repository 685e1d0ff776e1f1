import { type Compilable, CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import type { Queries } from './tables';

export type Statement = Pick<CompiledQuery, 'sql' | 'parameters'>;

/** One connection, which takes several statements in a round trip. */
export interface Link {
  /** Gives the last statement's result. After one that fails, the rest of its transaction has no effect. */
  send(statements: Statement[]): Promise<QueryResult<unknown>>;
  close(): Promise<void>;
}

const sentWithNext = new WeakSet<CompiledQuery>();

/** For a write in a transaction whose result nobody needs. It goes with the next statement, and fails with it. */
export async function executeWithNext(trx: Queries, query: Compilable): Promise<void> {
  const compiled = query.compile();
  sentWithNext.add(compiled);
  await trx.executeQuery(compiled);
}

/** Lets a commit of readings be one round trip. Callers share the connection, so they must not overlap transactions. */
export class BatchingDriver implements Driver, DatabaseConnection {
  private unsent: Statement[] = [];

  constructor(
    private readonly link: Link,
    private readonly begin: string,
  ) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    this.unsent.push({ sql: query.sql, parameters: query.parameters });
    if (sentWithNext.has(query)) return { rows: [] };
    return (await this.link.send(this.unsent.splice(0))) as QueryResult<Row>;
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
    this.unsent.push({ sql: this.begin, parameters: [] });
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    const hasBegun = this.unsent[0]?.sql !== this.begin;
    this.unsent = [];
    if (hasBegun) await this.executeQuery(CompiledQuery.raw('rollback'));
  }

  destroy(): Promise<void> {
    return this.link.close();
  }
}
