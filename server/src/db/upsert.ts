import { CompiledQuery, type Kysely, type RawBuilder, sql } from 'kysely';
import { batches } from './batches';
import { executeWithNext } from './batchingDriver';
import type { Queries, Tables } from './tables';

type Column<Table extends keyof Tables> = keyof Tables[Table] & string;
type AnyTables = Record<string, Record<string, unknown>>;

// Short statements repeat, so neither we nor the database have to make them anew.
const VALUES_PER_STATEMENT = 200;

/** Inserts or updates rows. For the statements of every commit, it builds the SQL once for each number of rows. */
export class Upsert<Table extends keyof Tables> {
  private readonly sqlByDialect = new WeakMap<object, string[]>();
  private readonly columns: Column<Table>[];

  constructor(
    private readonly table: Table,
    private readonly key: Column<Table>[],
    private readonly updated: Column<Table>[],
    private readonly onConflict: 'replace' | 'add' = 'replace',
  ) {
    this.columns = [...key, ...updated];
  }

  async execute(trx: Queries, rows: readonly Tables[Table][]): Promise<void> {
    for (const batch of batches(rows, Math.ceil(VALUES_PER_STATEMENT / this.columns.length))) {
      const parameters: unknown[] = [];
      for (const row of batch) for (const column of this.columns) parameters.push(row[column]);
      const query = CompiledQuery.raw(this.sqlFor(trx, batch.length), parameters);
      await executeWithNext(trx, { compile: () => query });
    }
  }

  private sqlFor(trx: Queries, rowCount: number): string {
    const { adapter } = trx.getExecutor();
    const known = this.sqlByDialect.get(adapter) ?? [];
    this.sqlByDialect.set(adapter, known);
    return (known[rowCount] ??= this.build(trx as unknown as Kysely<AnyTables>, rowCount));
  }

  private build(db: Kysely<AnyTables>, rowCount: number): string {
    const anyRow = Object.fromEntries(this.columns.map((column) => [column, 0]));
    const update = (column: string): RawBuilder<unknown> => {
      const given = sql.ref(`excluded.${column}`);
      return this.onConflict === 'add' ? sql`${sql.ref(`${this.table}.${column}`)} + ${given}` : given;
    };
    return db
      .insertInto(this.table as string)
      .values(Array.from({ length: rowCount }, () => anyRow))
      .onConflict((row) =>
        row.columns(this.key).doUpdateSet(Object.fromEntries(this.updated.map((column) => [column, update(column)]))),
      )
      .compile().sql;
  }
}
