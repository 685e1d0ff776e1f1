import { MINUTE, type PushData, SECOND } from '@biogas/core';
import { EnvHttpProxyAgent, request } from 'undici';
import { z } from 'zod';
import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Delivery } from './carrier';

export const RECEIPTS_PER_REQUEST = 1000;
const TIMEOUT_MS = 10 * SECOND;
// Whatever stands between here and the service could otherwise silence every alarm for a day.
const LONGEST_REST_MS = 10 * MINUTE;
const REASON_LENGTH = 300;

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: Partial<PushData>;
  priority: 'high';
  /** For iOS. On Android the channel has the sound. */
  sound: string | { critical: true; name: string; volume: number };
  channelId: string;
  interruptionLevel: 'active' | 'time-sensitive' | 'critical';
  /** A push takes the place of an earlier one with its `tag` on Android, and with its `collapseId` on iOS. */
  tag: string;
  collapseId: string;
  /** Seconds for which Apple or Google keeps it for a phone that is out of reach. */
  ttl: number;
}

// Tickets and receipts have the same form.
const ticketSchema = z.object({
  status: z.string(),
  id: z.string().optional(),
  message: z.string().nullish(),
  details: z.object({ error: z.string().optional() }).nullish(),
});
const refusalSchema = z.object({
  errors: z.array(z.object({ code: z.string().optional(), message: z.string().optional() })),
});

/** The service quotes tokens in its messages, and whoever has one can push to that phone. */
function toReason(parts: (string | null | undefined)[], secrets: (string | undefined)[]): string {
  let reason = [...new Set(parts.filter(Boolean))].join(': ').replace(/Expo(nent)?PushToken\[[^\]]*\]?/g, '[token]');
  for (const secret of secrets) if (secret) reason = reason.replaceAll(secret, '[token]');
  return reason.slice(0, REASON_LENGTH) || 'An error with no name';
}

function toDelivery({ status, id, message, details }: z.infer<typeof ticketSchema>, token?: string): Delivery {
  if (status === 'ok') return { status: 'accepted', ticketId: id };
  const reason = toReason([details?.error, message], [token]);
  if (details?.error === 'DeviceNotRegistered') return { status: 'unregistered', reason };
  return { status: details?.error === 'MessageTooBig' ? 'refused' : 'failed', reason };
}

class StatusError extends Error {
  constructor(
    readonly status: number,
    reason: string,
  ) {
    super(reason);
  }
}

/** Expo's push service, through the outbound proxy where one is set. */
export class PushService {
  private readonly dispatcher: EnvHttpProxyAgent;
  private rest = { from: 0, until: 0 };

  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
  ) {
    const { HTTP_PROXY = '', HTTPS_PROXY = '', NO_PROXY = '' } = config;
    this.dispatcher = new EnvHttpProxyAgent({ httpProxy: HTTP_PROXY, httpsProxy: HTTPS_PROXY, noProxy: NO_PROXY });
  }

  /** While it has asked, with `Retry-After`, for no calls. */
  isResting(): boolean {
    const now = this.clock.now();
    return this.rest.from <= now && now < this.rest.until;
  }

  /** Gives a result for each message, in order, and never throws. */
  async send(messages: PushMessage[]): Promise<Delivery[]> {
    const tokens = messages.map(({ to }) => to);
    const retryInMs = this.isResting() ? this.rest.until - this.clock.now() : undefined;
    try {
      const tickets = await this.call('send', messages, ticketSchema.array().length(messages.length), tokens);
      return tickets.map((ticket, index) => toDelivery(ticket, tokens[index]));
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      const reason = message || String(code);
      const isRefused = error instanceof StatusError && error.status === 400;
      if (!isRefused || messages.length === 1)
        return messages.map(() => ({ status: isRefused ? 'refused' : 'failed', reason, retryInMs }));
      // One malformed token, or one from another build of the app, has the whole request refused. Halving isolates it.
      const half = Math.ceil(messages.length / 2);
      return (await Promise.all([this.send(messages.slice(0, half)), this.send(messages.slice(half))])).flat();
    }
  }

  /** By ticket id. Receipts that are not ready are left out. */
  async receipts(ids: string[]): Promise<Map<string, Delivery>> {
    const receipts = await this.call('getReceipts', { ids }, z.record(z.string(), ticketSchema));
    return new Map(Object.entries(receipts).map(([id, receipt]) => [id, toDelivery(receipt)]));
  }

  close(): Promise<void> {
    return this.dispatcher.destroy();
  }

  private async call<Data>(action: string, body: unknown, data: z.ZodType<Data>, tokens: string[] = []): Promise<Data> {
    if (this.isResting()) throw new Error('The push service has asked for a pause');
    const { PUSH_URL, PUSH_ACCESS_TOKEN } = this.config;
    const response = await request(`${PUSH_URL}/--/api/v2/push/${action}`, {
      method: 'POST',
      headers: {
        accept: 'application/json',
        'content-type': 'application/json',
        ...(PUSH_ACCESS_TOKEN && { authorization: `Bearer ${PUSH_ACCESS_TOKEN}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
      dispatcher: this.dispatcher,
    });
    const { statusCode, headers } = response;
    const answer: unknown = await response.body.json().catch(() => undefined);
    if (statusCode >= 300) {
      this.restFor(String(headers['retry-after']));
      const [{ code, message } = {}] = refusalSchema.safeParse(answer).data?.errors ?? [];
      const parts = [`The push service answered ${statusCode}`, code, message];
      throw new StatusError(statusCode, toReason(parts, [PUSH_ACCESS_TOKEN, ...tokens]));
    }
    const parsed = z.object({ data }).safeParse(answer);
    if (!parsed.success) throw new Error('The answer was not the push service’s');
    return parsed.data.data;
  }

  /** The header gives seconds or a date. */
  private restFor(retryAfter: string): void {
    const from = this.clock.now();
    const asked = /^\d+$/.test(retryAfter) ? from + Number(retryAfter) * SECOND : Date.parse(retryAfter);
    const until = Math.min(asked, from + LONGEST_REST_MS);
    if (until > (this.isResting() ? this.rest.until : from)) this.rest = { from, until };
  }
}
