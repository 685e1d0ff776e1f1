import { SECOND } from '@biogas/core';
import { newFirstAccountCode } from './accounts/firstAccount';
import { Mailer } from './mail/mailer';
import { Throttle } from './throttling/throttle';
import { type Clock, systemClock } from './clock';
import type { Config } from './config';
import { type Database, openDatabase } from './db/database';
import { addRoutes, backgroundJobs } from './features';
import { createApi } from './http/app';
import { describeApi } from './http/docs';
import { drain, listen } from './http/listen';
import { serveWebApp } from './http/web';
import { JobRunner } from './jobs';
import { Hub } from './live/hub';
import { acceptSockets } from './live/routes';
import { Monitor } from './monitor/monitor';
import { AlertMailer } from './notifications/alertMailer';
import { Notifier } from './notifications/notifier';
import { PushService } from './notifications/pushService';
import type { Services } from './services';

const DRAIN_MS = 10 * SECOND;

export interface RunningServer {
  url: string;
  services: Services;
  jobs: JobRunner;
  /** Finishes the requests under way, for at most `graceMs`, then lets go of the database. */
  stop(graceMs?: number): Promise<void>;
}

export async function startServer(config: Config, clock: Clock = systemClock): Promise<RunningServer> {
  return startServerOn(await openDatabase(config, clock), config, clock);
}

/** Takes charge of `db`, and closes it if it cannot start. `vacatePort` runs just before it listens. */
export async function startServerOn(
  db: Database,
  config: Config,
  clock: Clock,
  vacatePort?: () => Promise<void>,
): Promise<RunningServer> {
  try {
    const api = createApi(config);
    const hub: Hub = new Hub(db, clock, (plantId) => monitor.cardOf(plantId));
    const monitor = new Monitor(db, clock, api.log, {
      isFollowed: (plantId) => hub.isFollowed(plantId),
      publish(messages) {
        notifier.hear(messages);
        hub.publish(messages);
      },
    });
    const mailer = new Mailer(config, clock, api.log);
    const pushService = new PushService(config, clock);
    const services: Services = {
      config,
      clock,
      log: api.log,
      db,
      monitor,
      hub,
      throttle: new Throttle(clock),
      mailer,
      alertMailer: new AlertMailer(mailer, clock),
      pushService,
      firstAccountCode: await newFirstAccountCode(db.read, config),
    };
    const notifier: Notifier = new Notifier(services, (job) => jobs.runSoon(job));
    const jobs = new JobRunner(backgroundJobs(services, notifier), api.log);

    await monitor.start();
    await notifier.start();
    await acceptSockets(api);
    await describeApi(api);
    await addRoutes(api, services);
    await serveWebApp(api, config.WEB_DIR);
    await api.ready();
    await vacatePort?.();
    const url = await listen(api, config);
    jobs.start();

    const stop = async (graceMs = DRAIN_MS): Promise<void> => {
      const drained = drain(api, graceMs);
      const closed = Promise.all([drained, jobs.stop()]).then(() => Promise.all([db.close(), pushService.close()]));
      // Once the lock has gone nothing more can be written, and reads that hang on a dead network can end later.
      await Promise.all([drained, Promise.race([closed, db.lost])]);
    };
    return { url, services, jobs, stop };
  } catch (error) {
    await db.close();
    throw error;
  }
}
