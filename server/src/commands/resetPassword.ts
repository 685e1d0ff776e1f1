import { issueResetCode } from '../accounts/resetCodes';
import { systemClock } from '../clock';
import { StartupError } from '../config';
import type { DatabaseLocation } from '../db/database';
import { besideServer } from '../db/besideServer';

/** The way back in for an administrator whom nobody else can help. */
export async function resetPassword(where: DatabaseLocation, email: string): Promise<void> {
  const code = await besideServer(where, (db, schema) => {
    if (!schema.current) throw new StartupError('Start this version of the server once first, to update the database.');
    return db.transaction().execute((trx) => issueResetCode(trx, email, systemClock.now()));
  });
  if (!code) throw new StartupError(`No account has the address ${email}`);
  console.log(`Reset code: ${code}`);
  console.log('It works once, within an hour. Enter it under “Forgot password?” at sign-in.');
}
