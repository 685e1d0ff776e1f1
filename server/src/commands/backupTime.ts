import { formatDuration, MINUTE, toIso } from '@biogas/core';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Queries } from '../db/tables';

// A file's own date changes when it is copied, so the time is kept inside it. SQLite's header has 32 bits
// free for such use, which hold it as minutes since 1970.

export function noteBackupTime(path: string, now: number): void {
  const file = new Sqlite(path);
  try {
    file.pragma(`user_version = ${Math.floor(now / MINUTE)}`);
  } finally {
    file.close();
  }
}

/** Says when the backup was made, and takes the note off this copy, which is about to be a database again. */
export async function takeBackupTime(copy: Queries, now: number): Promise<string> {
  const when = (ms: number): string =>
    `${toIso(ms).slice(0, 16).replace('T', ' ')} UTC, ${formatDuration(now - ms)} ago`;
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(copy);
  await sql`pragma user_version = 0`.execute(copy);
  const minutes = rows[0]?.user_version;
  if (minutes) return `The backup was made at ${when(minutes * MINUTE)}.`;

  const newest = await copy
    .selectFrom('readings')
    .select(({ fn }) => fn.max<number | null>('ts').as('ts'))
    .executeTakeFirst();
  return `The backup does not say when it was made.${newest?.ts ? ` Its last reading is of ${when(newest.ts)}.` : ''}`;
}
