import { newFirstAccountCode } from './accounts/firstAccount';
import { Throttle } from './accounts/throttle';
import { type Clock, systemClock } from './clock';
import type { Config } from './config';
import { openDatabase } from './db/database';
import { addRoutes, backgroundJobs } from './features';
import { createApi } from './http/app';
import { describeApi } from './http/docs';
import { serveWebApp } from './http/web';
import { JobRunner } from './jobs';
import { Hub } from './live/hub';
import { acceptSockets } from './live/routes';
import { Monitor } from './monitor/monitor';
import type { Services } from './services';

export interface RunningServer {
  url: string;
  services: Services;
  jobs: JobRunner;
  /** Finishes the requests under way, then lets go of the database. */
  stop(): Promise<void>;
}

export async function startServer(config: Config, clock: Clock = systemClock): Promise<RunningServer> {
  const api = await createApi(config);
  const db = await openDatabase(config);
  const hub = new Hub(db, clock);
  const monitor = new Monitor(db, clock, (messages) => hub.publish(messages));
  const services: Services = {
    config,
    clock,
    log: api.log,
    db,
    monitor,
    hub,
    throttle: new Throttle(clock),
    firstAccountCode: await newFirstAccountCode(db.read, config),
  };
  const jobs = new JobRunner(backgroundJobs(services), api.log);

  await monitor.start();
  await acceptSockets(api);
  await describeApi(api);
  await addRoutes(api, services);
  await serveWebApp(api, config.WEB_DIR);
  const url = await api.listen({ port: config.PORT, host: config.HOST });
  jobs.start();

  return {
    url,
    services,
    jobs,
    async stop() {
      await Promise.all([api.close(), jobs.stop()]);
      await db.close();
    },
  };
}
