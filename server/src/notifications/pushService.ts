import { SECOND } from '@biogas/core';
import { z } from 'zod';
import type { Config } from '../config';

export const MESSAGES_PER_REQUEST = 100;
export const MESSAGES_PER_SECOND = 600;
export const RECEIPTS_PER_REQUEST = 1000;
const TIMEOUT_MS = 10 * SECOND;

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: { alertId?: string };
  priority: 'high';
  sound: 'default';
  channelId: string;
  interruptionLevel: 'active' | 'time-sensitive';
  /** Seconds for which Apple or Google keeps it for a phone that is out of reach. */
  ttl: number;
}

/** What became of one message. A `reason` never holds a token, so it may be logged. */
export type Delivery =
  | { status: 'accepted'; ticketId: string | undefined }
  | { status: 'unregistered' }
  /** Trying again can help after `failed`, and cannot after `refused`. */
  | { status: 'failed' | 'refused'; reason: string };

type Settings = Pick<Config, 'PUSH_URL' | 'PUSH_ACCESS_TOKEN'>;

// Tickets and receipts have the same form.
const ticketSchema = z.object({
  status: z.string(),
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).nullish(),
});

function toDelivery({ status, id, details }: z.infer<typeof ticketSchema>): Delivery {
  if (status === 'ok') return { status: 'accepted', ticketId: id };
  const reason = details?.error ?? 'An error with no name';
  if (reason === 'DeviceNotRegistered') return { status: 'unregistered' };
  return { status: reason === 'MessageTooBig' ? 'refused' : 'failed', reason };
}

class StatusError extends Error {
  constructor(readonly status: number) {
    super(`The push service answered ${status}`);
  }
}

async function call<Data>(settings: Settings, action: string, body: unknown, data: z.ZodType<Data>): Promise<Data> {
  const { PUSH_URL, PUSH_ACCESS_TOKEN } = settings;
  const response = await fetch(`${PUSH_URL}/--/api/v2/push/${action}`, {
    method: 'POST',
    headers: {
      accept: 'application/json',
      'content-type': 'application/json',
      ...(PUSH_ACCESS_TOKEN && { authorization: `Bearer ${PUSH_ACCESS_TOKEN}` }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const answer: unknown = await response.json().catch(() => undefined);
  if (!response.ok) throw new StatusError(response.status);
  const parsed = z.object({ data }).safeParse(answer);
  if (!parsed.success) throw new Error('The answer was not the push service’s');
  return parsed.data.data;
}

/** Gives a result for each message, in order, and never throws. */
export async function sendMessages(settings: Settings, messages: PushMessage[]): Promise<Delivery[]> {
  try {
    return (await call(settings, 'send', messages, ticketSchema.array().length(messages.length))).map(toDelivery);
  } catch (error) {
    const { message, cause } = error as Error;
    const reason = cause instanceof Error ? `${message}: ${cause.message}` : message;
    if (!(error instanceof StatusError && error.status === 400))
      return messages.map(() => ({ status: 'failed', reason }));
    if (messages.length === 1) return [{ status: 'refused', reason }];
    // One malformed token, or one from another build of the app, has the whole request refused. Halving isolates it.
    const half = Math.ceil(messages.length / 2);
    const halves = [messages.slice(0, half), messages.slice(half)];
    return (await Promise.all(halves.map((some) => sendMessages(settings, some)))).flat();
  }
}

/** By ticket id. Receipts that are not ready are left out. */
export async function fetchReceipts(settings: Settings, ids: string[]): Promise<Map<string, Delivery>> {
  const receipts = await call(settings, 'getReceipts', { ids }, z.record(z.string(), ticketSchema));
  return new Map(Object.entries(receipts).map(([id, receipt]) => [id, toDelivery(receipt)]));
}
