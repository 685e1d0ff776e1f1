import { type AliasableExpression, PostgresAdapter, sql } from 'kysely';
import type { Queries } from './tables';

interface Joined {
  keys: string | null;
  lengths: string | null;
  data: Uint8Array | null;
}

/** A row's data is the bytes of `view` from `start` up to `end`. */
export type RowVisitor = (key: number, view: DataView, start: number, end: number) => void;

/**
 * Visits a query's rows in its order, and counts them. The database joins them into one row, since handing over
 * each small row by itself takes seven times as long. An `order by` in the aggregates would sort them again for each.
 */
export async function visitRows(
  db: Queries,
  rows: AliasableExpression<{ key: number; data: Uint8Array }>,
  visit: RowVisitor,
): Promise<number> {
  const bytes = sql.raw(db.getExecutor().adapter instanceof PostgresAdapter ? 'bytea' : 'blob');
  const answer = await sql<Joined>`
    select
      string_agg(cast(key as text), ',') as keys,
      string_agg(cast(length(data) as text), ',') as lengths,
      cast(string_agg(data, '') as ${bytes}) as data
    from ${rows} as found`.execute(db);
  const [joined] = answer.rows;
  if (!joined?.data) return 0;

  const keys = JSON.parse(`[${joined.keys}]`) as number[];
  const lengths = JSON.parse(`[${joined.lengths}]`) as number[];
  const view = new DataView(joined.data.buffer, joined.data.byteOffset, joined.data.byteLength);
  let end = 0;
  keys.forEach((key, index) => visit(key, view, end, (end += lengths[index] as number)));
  return keys.length;
}
