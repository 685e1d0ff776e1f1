import { stat } from 'node:fs/promises';
import { sql } from 'kysely';
import { connectSqlite } from './sqlite';
import type { Queries } from './tables';

const FEWEST_PAGES = 1000;
const PAGE_BYTES = 4096;
// SQLite syncs the database only after a pass that no commit overtook. Each pass is shorter than the last.
const PASSES = 3;

/**
 * Copies SQLite's log into the database on a connection of its own. Commits wait for the writer's checkpoint, and that
 * then finds little left to do.
 */
export class Checkpoints {
  private db: Queries | undefined;

  constructor(private readonly file: string) {}

  async keepUp(): Promise<void> {
    if (!this.db && (await stat(`${this.file}-wal`)).size < FEWEST_PAGES * PAGE_BYTES) return;
    const db = (this.db ??= connectSqlite({ file: this.file, readonly: false }));
    const { rows } = await sql<{ log: number; checkpointed: number }>`pragma wal_checkpoint(noop)`.execute(db);
    if (rows.every(({ log, checkpointed }) => log - checkpointed < FEWEST_PAGES)) return;
    for (let pass = 0; pass < PASSES; pass++) await sql`pragma wal_checkpoint(passive)`.execute(db);
  }

  async close(): Promise<void> {
    await this.db?.destroy();
  }
}
