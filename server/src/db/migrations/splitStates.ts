import type { Kysely } from 'kysely';
import { bytes, childOf, type Engine, required } from './columns';

interface Tables {
  plantStates: { plantSeq: number; memory: string; signals: Uint8Array };
  signalPages: { plantSeq: number; page: number; data: Uint8Array };
  ruleStates: { plantSeq: number; states: string };
}

const OLD_SIGNAL_BYTES = 7 * 8;
const SIGNALS_PER_PAGE = 32;
const OWN_TIMES = 8;

/** A signal was seven float64s: ts, value, quality, usableTs, the last usable value, usableArrivedAt and firstTs. */
function toPages(stored: Buffer): Buffer[] {
  const pages: Buffer[][] = [];
  for (let at = 0; at < stored.length; at += OLD_SIGNAL_BYTES) {
    const field = (index: number): Buffer => stored.subarray(at + index * 8, at + index * 8 + 8);
    const page = (pages[Math.floor(at / OLD_SIGNAL_BYTES / SIGNALS_PER_PAGE)] ??= []);
    // Until now, ts was also the stamp as sent.
    page.push(Buffer.of(field(2).readDoubleLE() + OWN_TIMES), ...[1, 0, 0, 3, 5, 6].map(field));
  }
  return pages.map((parts) => Buffer.concat(parts));
}

/** Takes what seldom changes out of the row that each commit rewrites. */
export async function splitStates(unknown: Kysely<unknown>, engine: Engine): Promise<void> {
  const db = unknown as Kysely<Tables>;
  await db.schema
    .createTable('signalPages')
    .addColumn('plantSeq', 'integer', childOf('plants.seq'))
    .addColumn('page', 'integer', required)
    .addColumn('data', bytes(engine), required)
    .addPrimaryKeyConstraint('signalPagesKey', ['plantSeq', 'page'])
    .execute();
  await db.schema
    .createTable('ruleStates')
    .addColumn('plantSeq', 'integer', (column) => childOf('plants.seq')(column).primaryKey())
    .addColumn('states', 'text', required)
    .execute();

  for (const { plantSeq, ...stored } of await db.selectFrom('plantStates').selectAll().execute()) {
    const [signals = Buffer.of(), ...others] = toPages(Buffer.from(stored.signals));
    const { ruleStates = {}, ...memory } = JSON.parse(stored.memory) as { ruleStates?: object };
    await db
      .updateTable('plantStates')
      .set({ signals, memory: JSON.stringify(memory) })
      .where('plantSeq', '=', plantSeq)
      .execute();
    await db
      .insertInto('ruleStates')
      .values({ plantSeq, states: JSON.stringify(ruleStates) })
      .execute();
    const pages = others.map((data, index) => ({ plantSeq, page: index + 1, data }));
    if (pages.length > 0) await db.insertInto('signalPages').values(pages).execute();
  }
}
