import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from '../config';
import { migrate } from './migrate';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';
import type { Queries } from './tables';

/** Lets a write keep memory in step with the disk. These run before the next write starts. */
export interface WriteOutcome {
  onCommit(action: () => void): void;
  onFailure(action: () => void): void;
}

/** Many readers and one writer. Writes take turns on both engines, so a check inside one holds until it commits. */
export class Database {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    readonly read: Queries,
    private readonly writer: Queries,
  ) {}

  /** Runs `work` in a transaction, and settles once that is on disk. Never call it from inside another. */
  write<Result>(work: (trx: Queries, outcome: WriteOutcome) => Promise<Result>): Promise<Result> {
    const result = this.lastWrite.then(() => this.transact(work));
    this.lastWrite = result.catch(() => {});
    return result;
  }

  async close(): Promise<void> {
    await this.lastWrite;
    await this.read.destroy();
    await this.writer.destroy();
  }

  private async transact<Result>(work: (trx: Queries, outcome: WriteOutcome) => Promise<Result>): Promise<Result> {
    const onCommit: (() => void)[] = [];
    const onFailure: (() => void)[] = [];
    const outcome: WriteOutcome = {
      onCommit: (action) => onCommit.push(action),
      onFailure: (action) => onFailure.push(action),
    };
    const result = await this.writer
      .transaction()
      .execute((trx) => work(trx, outcome))
      .catch((error: unknown) => {
        for (const action of onFailure) action();
        throw error;
      });
    for (const action of onCommit) action();
    return result;
  }
}

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Config): Promise<Database> {
  if (DATABASE_URL) {
    const writer = connectPostgres(DATABASE_URL, 1);
    await migrate(writer, 'postgres');
    return new Database(connectPostgres(DATABASE_URL, 8), writer);
  }
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const file = join(DATA_DIR, 'biogas-monitor.sqlite');
  const writer = connectSqlite({ file, readonly: false });
  await migrate(writer, 'sqlite');
  return new Database(connectSqlite({ file, readonly: true }), writer);
}
