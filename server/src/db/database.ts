import { Turns } from '@biogas/core';
import { type Clock, systemClock } from '../clock';
import type { Config } from '../config';
import { cannotOpen, isStorageFault } from './faults';
import { claimPostgres, connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';
import { claimSqlite, sqliteFile } from './sqliteFolder';
import type { Queries } from './tables';

const POSTGRES_READERS = 8;

export type DatabaseLocation = Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>;

/** The connection of the one server that may write, on a database that is up to date. */
export interface Writer {
  queries: Queries;
  /** Settles when it can never write again. */
  lost: Promise<void>;
  /** For an engine with no process of its own to do this. */
  checkpoint?(): Promise<void>;
  release(): Promise<void>;
}

/** Lets a write keep memory in step with the disk. These run before the next write starts. */
export interface WriteOutcome {
  onCommit(action: () => void): void;
  onFailure(action: () => void): void;
}

/** Many readers and one writer. Writes take turns on both engines, so a check inside one holds until it commits. */
export class Database {
  /** When a write last failed through the storage's fault, such as a full disk. */
  failedAt: number | undefined;
  private readonly writes = new Turns();

  constructor(
    readonly read: Queries,
    private readonly writer: Writer,
    private readonly clock: Clock,
  ) {}

  /** Settles when this server has lost its lock. Every write fails from then on. */
  get lost(): Promise<void> {
    return this.writer.lost;
  }

  /** Runs `work` in a transaction, and settles once that is on disk. Never call it from inside another. */
  write<Result>(work: (trx: Queries, outcome: WriteOutcome) => Promise<Result>): Promise<Result> {
    return this.writes.take(() => this.transact(work));
  }

  /** Runs beside the writes, and holds none up. */
  async checkpoint(): Promise<void> {
    await this.writer.checkpoint?.();
  }

  async close(): Promise<void> {
    await this.writes.finished;
    await this.read.destroy();
    await this.writer.release();
  }

  private async transact<Result>(work: (trx: Queries, outcome: WriteOutcome) => Promise<Result>): Promise<Result> {
    const onCommit: (() => void)[] = [];
    const onFailure: (() => void)[] = [];
    const outcome: WriteOutcome = {
      onCommit: (action) => onCommit.push(action),
      onFailure: (action) => onFailure.push(action),
    };
    const result = await this.writer.queries
      .transaction()
      .execute((trx) => work(trx, outcome))
      .catch((error: unknown) => {
        if (isStorageFault(error)) this.failedAt = this.clock.now();
        for (const action of onFailure) action();
        throw error;
      });
    for (const action of onCommit) action();
    return result;
  }
}

/** A connection for reading alone, as for a worker thread. End it with `destroy()`. */
export function connectReader({ DATABASE_URL, DATA_DIR }: DatabaseLocation, connections = 1): Queries {
  return DATABASE_URL
    ? connectPostgres(DATABASE_URL, connections)
    : connectSqlite({ file: sqliteFile(DATA_DIR), readonly: true });
}

/** Throws `DatabaseInUse` while another server has it. */
export async function openDatabase(where: DatabaseLocation, clock: Clock = systemClock): Promise<Database> {
  try {
    const writer = await (where.DATABASE_URL ? claimPostgres(where.DATABASE_URL) : claimSqlite(where.DATA_DIR));
    return new Database(connectReader(where, POSTGRES_READERS), writer, clock);
  } catch (error) {
    throw cannotOpen(error, where);
  }
}
