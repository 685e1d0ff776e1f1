import type { Kysely } from 'kysely';
import { bytes, childOf, type Engine, required } from './columns';

const SIGNAL_BYTES = 56;
const STAMP_AT = 32;

export async function createSignalPages(unknown: Kysely<unknown>, engine: Engine): Promise<void> {
  const db = unknown as Kysely<{ plantStates: { plantSeq: number; signals: Uint8Array } }>;
  await db.schema
    .createTable('signalPages')
    .addColumn('plantSeq', 'integer', childOf('plants.seq'))
    .addColumn('page', 'integer', required)
    .addColumn('data', bytes(engine), required)
    .addPrimaryKeyConstraint('signalPagesKey', ['plantSeq', 'page'])
    .execute();

  // A signal's fifth field was its last usable value. It becomes the stamp as sent, which until now was the first.
  for (const { plantSeq, signals: stored } of await db.selectFrom('plantStates').selectAll().execute()) {
    const signals = Buffer.from(stored);
    for (let at = 0; at < signals.length; at += SIGNAL_BYTES) signals.copy(signals, at + STAMP_AT, at, at + 8);
    await db.updateTable('plantStates').set({ signals }).where('plantSeq', '=', plantSeq).execute();
  }
}
