import { type ColumnDefinitionBuilder, type CreateTableBuilder, sql } from 'kysely';

export type Engine = 'sqlite' | 'postgres';
type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const key: Column = (column) => column.primaryKey().notNull();
export const required: Column = (column) => column.notNull();
export const unique: Column = (column) => column.notNull().unique();

/** A row that goes when its parent does. */
export function childOf(parent: string): Column {
  return (column) => column.notNull().references(parent).onDelete('cascade');
}

export function bytes(engine: Engine): 'blob' | 'bytea' {
  return engine === 'sqlite' ? 'blob' : 'bytea';
}

/** Keeps rows in key order, so that a range of time is one pass. */
export function inKeyOrder<Table extends CreateTableBuilder<string, string>>(engine: Engine): (table: Table) => Table {
  return (table) => (engine === 'sqlite' ? (table.modifyEnd(sql`without rowid`) as Table) : table);
}
