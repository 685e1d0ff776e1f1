import { DAY, LIMITS, SECOND } from '@biogas/core';
import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../addresses';
import type { Clock } from '../clock';
import type { Config } from '../config';
import { Tally } from '../throttling/tally';

export const PRODUCT = 'Biogas Plant Monitoring';

export interface Mail {
  kind: 'invite' | 'reset';
  to: string;
  subject: string;
  paragraphs: string[];
}

// An administrator is waiting for the answer, and the app gives up after 15 s.
const STEP_TIMEOUT_MS = 10 * SECOND;

/** Options in the address's query win over these defaults. */
function withDefaults(smtpUrl: string): URL {
  const url = new URL(smtpUrl);
  const isLocal = isLoopback(url.hostname);
  const defaults = {
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
    requireTLS: !isLocal,
    // A relay on this machine offers STARTTLS with a certificate that it made itself, and nothing can come between.
    'tls.rejectUnauthorized': !isLocal,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url;
}

/** Most mail servers accept only the address that signed in. */
function senderAddress({ MAIL_FROM, PUBLIC_URL }: Config, smtpUrl: URL): string {
  const login = decodeURIComponent(smtpUrl.username);
  return MAIL_FROM ?? (login.includes('@') ? login : `biogas-monitor@${new URL(PUBLIC_URL ?? smtpUrl).hostname}`);
}

/** Sends through the operator's mail server, within limits, since with open sign-up anyone can be an administrator. */
export class Mailer {
  private readonly byOrganisation: Tally;
  /** By kind, so that a flood of invites does not stop password resets. */
  private readonly byKind: Tally;

  constructor(
    private readonly config: Config,
    clock: Clock,
    private readonly log: FastifyBaseLogger,
  ) {
    this.byOrganisation = new Tally(clock, DAY);
    this.byKind = new Tally(clock, DAY);
  }

  /** Call before `send`. It counts one mail against the organisation's day, or refuses with a 429. */
  reserve(orgId: string): void {
    if (!this.config.SMTP_URL) return;
    const limit = LIMITS.mailsPerOrganisation;
    this.byOrganisation.refuseAt(limit, orgId, `An organisation can mail ${limit} invites and reset codes a day`);
    this.byOrganisation.add(orgId);
  }

  /** Whether the mail server took the message. False where none is set. */
  async send({ kind, to, subject, paragraphs }: Mail): Promise<boolean> {
    const { SMTP_URL, PUBLIC_URL } = this.config;
    if (!SMTP_URL) return false;
    const link = PUBLIC_URL ? [`Open ${PUBLIC_URL}/app/, or give the phone app ${PUBLIC_URL}`] : [];
    try {
      this.byKind.refuseAt(LIMITS.mailsPerServer, kind, `This server has reached its daily limit of ${kind} mails`);
      this.byKind.add(kind);
      await this.transmit(to, subject, [...paragraphs, ...link].join('\n\n'));
      return true;
    } catch (error) {
      this.log.warn({ reason: (error as Error).message }, 'Mail was not sent');
      return false;
    }
  }

  /** For a caller with limits of its own. It throws unless the mail server takes the message. */
  async transmit(to: string, subject: string, text: string): Promise<void> {
    if (!this.config.SMTP_URL) throw new Error('This server has no SMTP_URL');
    const url = withDefaults(this.config.SMTP_URL);
    const from = { name: PRODUCT, address: senderAddress(this.config, url) };
    await createTransport(url.href).sendMail({ from, to: { name: '', address: to }, subject, text });
  }
}
