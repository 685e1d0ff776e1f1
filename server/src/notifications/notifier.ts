import { type PlantMessage, SECOND } from '@biogas/core';
import { isLive } from '../alerts/alertQueries';
import type { Job } from '../jobs';
import type { Services } from '../services';
import { isRecentlyResolved } from './plantAlerts';
import { pushCarrier } from './pushCarrier';
import { findDestinations } from './recipients';
import { Sender } from './sender';
import { SentLogs } from './sentLogs';

/** Tells people of alerts, by push and by mail. Each has a sender of its own, so that neither waits for the other. */
export class Notifier {
  private readonly logs: SentLogs;
  private readonly senders: Sender[];

  constructor(
    private readonly services: Services,
    private readonly runSoon: (job: Job) => void,
  ) {
    const { db, config, alertMailer } = services;
    this.logs = new SentLogs(db);
    const carriers = [pushCarrier(services), ...(config.SMTP_URL ? [alertMailer] : [])];
    this.senders = carriers.map((carrier) => new Sender(services, carrier, this.logs, (id) => this.wake(id)));
  }

  /** Finds whatever was left untold when the server last stopped. */
  async start(): Promise<void> {
    const { db, clock } = this.services;
    const plants = await db.read
      .selectFrom('plants')
      .select((eb) => {
        const alerts = eb.selectFrom('alerts').select('plantId').whereRef('plantId', '=', 'plants.id');
        return [
          'id',
          eb.exists(alerts.where(isLive).where('severity', '=', 'critical')).as('hasCritical'),
          eb
            .or([eb.exists(alerts.where(isLive)), eb.exists(alerts.where(isRecentlyResolved(clock.now())))])
            .as('hasAlerts'),
        ];
      })
      .execute();
    const logged = new Set(await this.logs.load());
    for (const { id, hasAlerts, hasCritical } of plants)
      if (hasAlerts || logged.has(id)) this.wake(id, Boolean(hasCritical));
  }

  /** Takes what a commit has published. It only notes the plants, so a commit's work does not grow with the phones. */
  hear(messages: readonly PlantMessage[]): void {
    for (const sender of this.senders) {
      let isNews = false;
      for (const message of messages) isNews = sender.watchlist.hear(message) || isNews;
      if (!isNews) continue;
      sender.nudge();
      this.runSoon(sender);
    }
  }

  jobs(): Job[] {
    return [
      { name: 'recipients', everyMs: 2 * SECOND, run: () => this.checkRecipients() },
      ...this.senders,
      { name: 'log of notices', everyMs: SECOND, run: () => this.logs.save() },
    ];
  }

  private wake(plantId: string, hasCritical = false): void {
    for (const sender of this.senders) {
      sender.watchlist.wake(plantId, hasCritical);
      sender.nudge();
    }
  }

  /** Asking is surer than having each route that touches a member, a session or a time zone remember to say so. */
  private async checkRecipients(): Promise<void> {
    const { db, clock, config } = this.services;
    const orgIds = [...new Set(this.senders.flatMap(({ watchlist }) => watchlist.orgIds))];
    const destinations = await findDestinations(db.read, config, orgIds, clock.now());
    for (const { watchlist } of this.senders) watchlist.noteAudiences(orgIds, destinations);
  }
}
