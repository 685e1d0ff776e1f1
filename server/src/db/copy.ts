import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { StartupError } from '../config';
import type { Queries } from './tables';

// Copies between PostgreSQL and a SQLite file with the same migrations. The file says which tables there are.

const VALUES_PER_STATEMENT = 30_000;
const BYTES_PER_STATEMENT = 4 * 1024 * 1024;

interface Table {
  name: string;
  columns: string[];
}

const quoted = (name: string): string => pg.escapeIdentifier(name);
const selectAll = ({ name, columns }: Table): string => `select ${columns.map(quoted).join()} from ${quoted(name)}`;

/** Each comes after those that it refers to. */
function tablesOf(file: Sqlite.Database): Table[] {
  const list = (query: string, ...values: string[]): string[] =>
    file
      .prepare<string[], string>(query)
      .pluck()
      .all(...values);
  const seen = new Set<string>();
  const withParents = (name: string): Table[] => {
    if (seen.has(name)) return [];
    seen.add(name);
    const parents = list('select "table" from pragma_foreign_key_list(?)', name).flatMap(withParents);
    return [...parents, { name, columns: list('select name from pragma_table_info(?)', name) }];
  };
  const names = list("select name from sqlite_schema where type = 'table'");
  return names.filter((name) => !/^(sqlite|kysely)_/.test(name)).flatMap(withParents);
}

/** Rows are written as they arrive, so memory stays level however large the table is. */
function copyTableToFile(source: pg.Client, table: Table, file: Sqlite.Database): Promise<void> {
  const insert = file.prepare(`insert into ${quoted(table.name)} values (${table.columns.map(() => '?').join()})`);
  return new Promise((resolve, reject) => {
    const rows = source.query(new pg.Query({ text: selectAll(table), rowMode: 'array' } as pg.QueryArrayConfig));
    rows.on('error', reject).on('end', () => resolve());
    rows.on('row', (row) => {
      try {
        insert.run(row);
      } catch (error) {
        reject(error);
      }
    });
  });
}

/** Fills the file's empty tables from one moment of the database, which may be in use. */
export async function copyPostgresToFile(url: string, path: string): Promise<void> {
  const source = new pg.Client(url).on('error', () => {});
  await source.connect();
  const file = new Sqlite(path);
  try {
    file.exec('pragma journal_mode = delete; begin');
    await source.query('begin isolation level repeatable read, read only');
    for (const table of tablesOf(file)) await copyTableToFile(source, table, file);
    file.exec('commit');
  } finally {
    await source.end();
    file.close();
  }
}

function* statementsOfRows(rows: Iterable<unknown[]>): Generator<unknown[][]> {
  let batch: unknown[][] = [];
  let bytes = 0;
  for (const row of rows) {
    batch.push(row);
    for (const value of row) if (typeof value === 'string' || value instanceof Uint8Array) bytes += value.length;
    if (batch.length * row.length < VALUES_PER_STATEMENT && bytes < BYTES_PER_STATEMENT) continue;
    yield batch;
    batch = [];
    bytes = 0;
  }
  if (batch.length > 0) yield batch;
}

/** Makes the database's rows those of the file. Unless `replace` is set, it must have none. */
export async function copyFileToPostgres(path: string, trx: Queries, replace: boolean): Promise<void> {
  const file = new Sqlite(path, { readonly: true });
  try {
    const tables = tablesOf(file);
    for (const { name } of replace ? [] : tables) {
      const { rows } = await sql`select 1 from ${sql.id(name)} limit 1`.execute(trx);
      if (rows.length > 0)
        throw new StartupError('The PostgreSQL database already has data. Add --replace to discard it.');
    }
    await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(trx);
    for (const table of tables) {
      const columns = sql.join(table.columns.map((column) => sql.id(column)));
      for (const batch of statementsOfRows(file.prepare<[], unknown[]>(selectAll(table)).raw().iterate())) {
        const values = sql.join(batch.map((row) => sql`(${sql.join(row)})`));
        await sql`insert into ${sql.id(table.name)} (${columns}) values ${values}`.execute(trx);
      }
    }
  } finally {
    file.close();
  }
}
