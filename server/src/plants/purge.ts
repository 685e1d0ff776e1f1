import { SECOND } from '@biogas/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { PlantRow } from '../db/tables';
import type { Job } from '../jobs';

// Each piece is a write of its own, so other plants' readings get their turns in between.
const ROWS_PER_PIECE = 2000;

/** The tables that grow without bound, each with its columns that name a row and the plant. */
const LARGE_TABLES = [
  { table: 'readings', key: ['plantSeq', 'ts'], plantColumn: 'plantSeq', plantField: 'seq' },
  { table: 'summaries', key: ['plantSeq', 'slot', 'hour'], plantColumn: 'plantSeq', plantField: 'seq' },
  { table: 'readingHours', key: ['plantSeq', 'hour'], plantColumn: 'plantSeq', plantField: 'seq' },
  { table: 'alerts', key: ['id'], plantColumn: 'plantId', plantField: 'id' },
] as const;

async function purgePlant(db: Database, plant: Pick<PlantRow, 'id' | 'seq'>, stopping: AbortSignal): Promise<void> {
  for (const { table, key, plantColumn, plantField } of LARGE_TABLES) {
    const columns = sql.join(key.map((column) => sql.id(column)));
    const deletePiece = sql`
      delete from ${sql.id(table)} where (${columns}) in (
        select ${columns} from ${sql.id(table)} where ${sql.id(plantColumn)} = ${plant[plantField]} limit ${ROWS_PER_PIECE}
      )`;
    do {
      if (stopping.aborted) return;
    } while ((await db.write((trx) => deletePiece.execute(trx))).numAffectedRows);
  }
  await db.write((trx) => trx.deleteFrom('plants').where('id', '=', plant.id).execute());
}

/** Removes the data of deleted plants, and last the plants themselves. */
export function plantPurgeJob(db: Database): Job {
  return {
    name: 'plant purge',
    everyMs: 2 * SECOND,
    async run(stopping) {
      const deleted = await db.read
        .selectFrom('plants')
        .select(['id', 'seq'])
        .where('deletedAt', 'is not', null)
        .execute();
      for (const plant of deleted) await purgePlant(db, plant, stopping);
    },
  };
}
