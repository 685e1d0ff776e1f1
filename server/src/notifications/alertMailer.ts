import { DAY, LIMITS } from '@biogas/core';
import type { Clock } from '../clock';
import type { Mailer } from '../mail/mailer';
import { Tally } from '../throttling/tally';
import type { Carrier, Delivery, Letter } from './carrier';
import type { Destination } from './recipients';
import type { Words } from './wording';

/** Mails critical alerts. Its limits are its own, so that no number of invites can stop an alarm. */
export class AlertMailer implements Carrier {
  readonly way = 'mail';
  // Some mail servers allow a login three connections.
  readonly limits = {
    perRequest: 1,
    inAll: { requestsAtOnce: 3, perSecond: 30 },
    forOne: { requestsAtOnce: 2, perSecond: 20 },
  };

  /** By member and by organisation. */
  private readonly today: Tally;

  constructor(
    private readonly mailer: Mailer,
    clock: Clock,
  ) {
    this.today = new Tally(clock, DAY);
  }

  send(letters: Letter[]): Promise<Delivery[]> {
    return Promise.all(letters.map(({ to, words }) => this.mail(to, words)));
  }

  async mail(
    { address, memberId, orgId }: Pick<Destination, 'address' | 'memberId' | 'orgId'>,
    { title, body }: Pick<Words, 'title' | 'body'>,
  ): Promise<Delivery> {
    const caps = [
      [memberId, LIMITS.alertMailsPerMember, 'A member'],
      [orgId, LIMITS.alertMailsPerOrganisation, 'An organisation'],
    ] as const;
    for (const [key, limit, who] of caps) {
      if (this.today.count(key) >= limit)
        return { status: 'refused', reason: `${who} gets ${limit} alert mails a day` };
    }
    try {
      // A gateway to SMS may drop the subject, and one no-break space halves the length of an SMS.
      await this.mailer.transmit(address, title, `${title}\n${body}`.replaceAll('\u00a0', ' '));
    } catch (error) {
      const { message, responseCode = 0 } = error as Error & { responseCode?: number };
      return { status: responseCode >= 500 ? 'refused' : 'failed', reason: message };
    }
    for (const [key] of caps) this.today.add(key);
    return { status: 'accepted' };
  }
}
