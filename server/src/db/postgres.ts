import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Queries } from './tables';

// Every bigint here is a time in milliseconds or a count, which a number holds exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectPostgres(connectionString: string, connections: number): Queries {
  const pool = new pg.Pool({ connectionString, max: connections });
  // The pool replaces an idle connection that fails; unheard, the event would end the process.
  pool.on('error', () => {});
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
