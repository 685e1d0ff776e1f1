import type { FastifyBaseLogger } from 'fastify';
import type { Mailer } from './mail/mailer';
import type { Throttle } from './throttling/throttle';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Hub } from './live/hub';
import type { Monitor } from './monitor/monitor';
import type { AlertMailer } from './notifications/alertMailer';
import type { PushService } from './notifications/pushService';

/** What routes and jobs are given to work with. */
export interface Services {
  config: Config;
  clock: Clock;
  log: FastifyBaseLogger;
  db: Database;
  monitor: Monitor;
  hub: Hub;
  throttle: Throttle;
  mailer: Mailer;
  alertMailer: AlertMailer;
  pushService: PushService;
  /** For start-up to print. Null unless the first account needs it. */
  firstAccountCode: string | null;
}
