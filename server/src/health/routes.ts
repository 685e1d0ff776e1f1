import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@biogas/core';
import { z } from 'zod';
import type { Database } from '../db/database';
import type { Services } from '../services';
import { access, type Api } from '../http/api';
import { unavailable } from '../http/errors';

const TRIAL_EVERY_MS = SECOND;
const TRIAL_PATIENCE_MS = 5 * SECOND;
const FAILING_FOR_MS = 5 * SECOND;
const TRIAL_BYTES = 200;
// A disk that has just been full may still have room for one small row.
const RECOVERY_TRIAL_BYTES = 256 * 1024;
const NO_PLANT = -1;

/** Stores a row of readings and removes it in one transaction, which must reach the disk like any other. */
async function canStore(db: Database, bytes: number): Promise<boolean> {
  const stored = db.write(async (trx) => {
    await trx
      .insertInto('readings')
      .values({ plantSeq: NO_PLANT, ts: 0, data: randomBytes(bytes) })
      .execute();
    await trx.deleteFrom('readings').where('plantSeq', '=', NO_PLANT).execute();
    return true;
  });
  return stored.catch(() => false);
}

export function healthRoutes(api: Api, { db, clock }: Services): void {
  let trial: { at: number; passed: Promise<boolean> } | undefined;
  let recoveredFrom: number | undefined;

  async function runTrial(): Promise<boolean> {
    const { failedAt } = db;
    const passed = await canStore(db, failedAt === recoveredFrom ? TRIAL_BYTES : RECOVERY_TRIAL_BYTES);
    if (passed) recoveredFrom = failedAt;
    return passed;
  }

  async function isHealthy(): Promise<boolean> {
    const now = clock.now();
    // Either way round, in case the server's clock is set back.
    const isWithin = (ms: number, since = -Infinity): boolean => Math.abs(now - since) < ms;
    if (isWithin(FAILING_FOR_MS, db.failedAt)) return false;
    if (!trial || !isWithin(TRIAL_EVERY_MS, trial.at)) {
      trial = { at: now, passed: Promise.race([runTrial(), sleep(TRIAL_PATIENCE_MS, false, { ref: false })]) };
    }
    return trial.passed;
  }

  api.get(
    '/health',
    {
      config: access('anyone'),
      schema: { summary: '200 while readings can be stored', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      if (!(await isHealthy())) throw unavailable('Readings cannot be stored. Check the disk and the database.');
      return { status: 'ok' as const };
    },
  );
}
