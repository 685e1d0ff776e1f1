import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@biogas/core';
import { systemClock } from '../clock';
import { type Config, StartupError } from '../config';
import { openDatabase } from '../db/database';
import { DatabaseInUse, DatabaseUnavailable } from '../db/faults';
import { type Standby, startStandby } from '../http/standby';
import { refusePlainHttpBeyondLoopback } from '../http/transport';
import { type RunningServer, startServer, startServerOn } from '../server';

const RETRY_MS = SECOND / 2;

async function greet({ url, services: { config, db, firstAccountCode } }: RunningServer): Promise<void> {
  console.log(`Open ${config.PUBLIC_URL ?? url}/app/`);
  if (firstAccountCode) console.log(`The first account needs this code: ${firstAccountCode}`);
  if (await db.read.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  const demo = process.env.npm_lifecycle_event === 'start' ? 'npm run demo' : 'biogas-monitor demo';
  console.log(`There are no accounts yet. Create the first one there, or see simulated plants with "${demo}".`);
}

/** Undefined when another server is active on PostgreSQL. Any other fault at start-up is for a person to put right. */
async function startUnlessTaken(config: Config): Promise<RunningServer | undefined> {
  try {
    return await startServer(config);
  } catch (error) {
    if (config.DATABASE_URL && error instanceof DatabaseInUse) return undefined;
    throw error;
  }
}

/** Tries for the lock until it has it, then starts afresh from the database. Undefined if told to stop first. */
async function takeOver(standby: Standby, config: Config, stopping: AbortSignal): Promise<RunningServer | undefined> {
  let lastReason: string | undefined;
  try {
    for (; !stopping.aborted; await sleep(RETRY_MS)) {
      try {
        return await startServerOn(await openDatabase(config), config, systemClock, standby.stop);
      } catch (error) {
        const mayPass = error instanceof DatabaseInUse || error instanceof DatabaseUnavailable;
        if (error instanceof StartupError && !mayPass) throw error;
        const reason = (error as Error).message;
        if (reason !== lastReason) standby.log.warn({ reason }, 'Standing by');
        lastReason = reason;
      }
    }
    return undefined;
  } finally {
    await standby.stop();
  }
}

/** Serves until told to stop. On PostgreSQL, it stands by whenever it does not hold the database's lock. */
export async function serve(settings: Config, stopping: AbortSignal): Promise<void> {
  refusePlainHttpBeyondLoopback(settings);
  const stopped = once(stopping, 'abort');
  const config = { ...settings };
  // With PORT=0, the port that it is first given stays its own.
  const keepPort = (url: string): void => void (config.PORT ||= Number(new URL(url).port));

  let server = await startUnlessTaken(config);
  while (server ?? !stopping.aborted) {
    if (!server) {
      const standby = await startStandby(config);
      keepPort(standby.url);
      server = await takeOver(standby, config, stopping);
      if (!server) return;
    }
    const { db, log } = server.services;
    keepPort(server.url);
    await greet(server).catch((error: unknown) => log.error({ err: error }, 'Could not read the accounts'));
    await Promise.race([stopped, db.lost]);
    if (!stopping.aborted) log.error('Lost the connection that holds the lock on the database');
    await server.stop(stopping.aborted ? undefined : SECOND);
    server = undefined;
  }
}
