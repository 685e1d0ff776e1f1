import { DAY, MINUTE } from '@biogas/core';
import type { Queries } from '../db/tables';
import { Upsert } from '../db/upsert';
import type { Job } from '../jobs';
import type { Services } from '../services';
import type { Delivery } from './carrier';
import { RECEIPTS_PER_REQUEST } from './pushService';

const RECEIPT_AFTER_MS = 15 * MINUTE;
const RECEIPTS_KEPT_MS = DAY;
const SAVE_TICKETS = new Upsert('pushTickets', ['id'], ['sessionId', 'sentAt', 'checkAt']);

interface Sending {
  sessionId: string;
  sentAt: number;
}

/** A token that the device has registered since the message went is a new one, and stays. Gives whose it was. */
async function endToken(trx: Queries, { sessionId, sentAt }: Sending): Promise<string[]> {
  const ended = await trx
    .updateTable('sessions')
    .set({ pushToken: null, pushTokenAt: null })
    .where('id', '=', sessionId)
    .where('pushTokenAt', '<=', sentAt)
    .returning('userId')
    .execute();
  return ended.map(({ userId }) => userId);
}

/** Open apps are told, since a plant may now have nobody to wake. */
async function endTokens({ db, hub }: Services, sendings: Sending[]): Promise<void> {
  if (sendings.length === 0) return;
  const members = await db.write(async (trx) => {
    const userIds: string[] = [];
    for (const sending of sendings) userIds.push(...(await endToken(trx, sending)));
    if (userIds.length === 0) return [];
    return trx.selectFrom('members').select('orgId').distinct().where('id', 'in', userIds).execute();
  });
  for (const { orgId } of members) hub.announceOrganisation(orgId);
}

/** Keeps tickets so that their receipts can be fetched, and ends the tokens that the service says are dead. */
export async function noteDeliveries(services: Services, results: (Sending & { delivery: Delivery })[]): Promise<void> {
  await endTokens(
    services,
    results.filter(({ delivery }) => delivery.status === 'unregistered'),
  );
  const tickets = results.flatMap(({ sessionId, sentAt, delivery }) =>
    delivery.status === 'accepted' && delivery.ticketId
      ? [{ id: delivery.ticketId, sessionId, sentAt, checkAt: sentAt + RECEIPT_AFTER_MS }]
      : [],
  );
  if (tickets.length === 0) return;
  await services.db.write(async (trx) => {
    const sessionIds = tickets.map(({ sessionId }) => sessionId);
    const sessions = await trx.selectFrom('sessions').select('id').where('id', 'in', sessionIds).execute();
    const signedIn = new Set(sessions.map(({ id }) => id));
    await SAVE_TICKETS.execute(
      trx,
      tickets.filter(({ sessionId }) => signedIn.has(sessionId)),
    );
  });
}

async function checkReceipts(services: Services, now: number): Promise<boolean> {
  const { db, log, pushService } = services;
  if (pushService.isResting()) return false;
  const tickets = await db.read
    .selectFrom('pushTickets')
    .selectAll()
    .where('checkAt', '<=', now)
    .limit(RECEIPTS_PER_REQUEST)
    .execute();
  if (tickets.length === 0) return false;
  const ids = tickets.map(({ id }) => id);
  // Put off first, so that a ticket with no answer is asked about every 15 minutes until its receipt has lapsed.
  await db.write(async (trx) => {
    await trx
      .updateTable('pushTickets')
      .set({ checkAt: now + RECEIPT_AFTER_MS })
      .where('id', 'in', ids)
      .execute();
    await trx
      .deleteFrom('pushTickets')
      .where('sentAt', '<', now - RECEIPTS_KEPT_MS)
      .execute();
  });

  const receipts = await pushService.receipts(ids);
  const answered = ids.filter((id) => receipts.has(id));
  const reasons = new Set([...receipts.values()].flatMap((receipt) => ('reason' in receipt ? [receipt.reason] : [])));
  if (reasons.size > 0) log.warn({ reasons: [...reasons] }, 'Apple or Google did not take some pushes');
  if (answered.length === 0) return true;
  await endTokens(
    services,
    tickets.filter(({ id }) => receipts.get(id)?.status === 'unregistered'),
  );
  await db.write((trx) => trx.deleteFrom('pushTickets').where('id', 'in', answered).execute());
  return true;
}

/** Apart from sending, so that a slow answer here delays no alert. */
export function pushReceiptsJob(services: Services): Job {
  return {
    name: 'push receipts',
    everyMs: MINUTE,
    async run(stopping) {
      while (!stopping.aborted && (await checkReceipts(services, services.clock.now())));
    },
  };
}
