import { StartupError } from '../config';

/** Another server holds the database. */
export class DatabaseInUse extends StartupError {}

/** The database cannot be reached or opened, which may pass. */
export class DatabaseUnavailable extends StartupError {}

// SQLite's result codes, then PostgreSQL's: out of resources, failed I/O, corruption, read-only, not allowed.
const STORAGE_FAULT = /^(SQLITE_(FULL|IOERR|CORRUPT|NOTADB|CANTOPEN|READONLY|BUSY)|53|58|XX|25006|42501)/;

/** True when the storage failed, as opposed to one statement being refused. */
export function isStorageFault(error: unknown): boolean {
  return error instanceof Error && 'code' in error && STORAGE_FAULT.test(String(error.code));
}

function causeOf(error: unknown): string {
  // A host with several addresses fails once for each.
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Says what to do about a database that cannot be opened, without repeating its password. */
export function cannotOpen(error: unknown, where: { DATABASE_URL?: string; DATA_DIR: string }): StartupError {
  if (error instanceof StartupError) return error;
  if (!where.DATABASE_URL) {
    return new DatabaseUnavailable(
      `Cannot use the database in ${where.DATA_DIR}: ${causeOf(error)}\n` +
        'Set DATA_DIR to a folder that this user can write to, on a disk with room. If the file is damaged, restore a backup.',
    );
  }
  const { host, pathname } = new URL(where.DATABASE_URL);
  return new DatabaseUnavailable(
    `Cannot use the PostgreSQL database ${host}${pathname}: ${causeOf(error)}\n` +
      'Check DATABASE_URL, that PostgreSQL 14 or later is running there, and that the user owns the database.',
  );
}
