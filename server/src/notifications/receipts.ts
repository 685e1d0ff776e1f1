import { DAY, MINUTE } from '@biogas/core';
import type { Queries } from '../db/tables';
import type { Job } from '../jobs';
import type { Services } from '../services';
import { type Delivery, fetchReceipts, RECEIPTS_PER_REQUEST } from './pushService';

const RECEIPT_AFTER_MS = 15 * MINUTE;
const RECEIPTS_KEPT_MS = DAY;

interface Sending {
  sessionId: string;
  sentAt: number;
}

/** A token that the device has registered since the message went is a new one, and stays. */
async function endToken(trx: Queries, { sessionId, sentAt }: Sending): Promise<void> {
  await trx
    .updateTable('sessions')
    .set({ pushToken: null, pushTokenAt: null })
    .where('id', '=', sessionId)
    .where('pushTokenAt', '<=', sentAt)
    .execute();
}

/** Keeps a ticket so that its receipt can be fetched, or ends a token that the service says is dead. */
export async function noteDelivery(trx: Queries, sending: Sending, delivery: Delivery): Promise<void> {
  if (delivery.status === 'unregistered') await endToken(trx, sending);
  if (delivery.status !== 'accepted' || delivery.ticketId === undefined) return;
  const isSignedIn = await trx
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sending.sessionId)
    .executeTakeFirst();
  if (!isSignedIn) return;
  await trx
    .insertInto('pushTickets')
    .values({ ...sending, id: delivery.ticketId, checkAt: sending.sentAt + RECEIPT_AFTER_MS })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function checkReceipts({ db, config, log }: Services, now: number): Promise<boolean> {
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

  const receipts = await fetchReceipts(config, ids);
  const answered = ids.filter((id) => receipts.has(id));
  const reasons = new Set([...receipts.values()].flatMap((receipt) => ('reason' in receipt ? [receipt.reason] : [])));
  if (reasons.size > 0) log.warn({ reasons: [...reasons] }, 'Apple or Google did not take some pushes');
  if (answered.length === 0) return true;
  await db.write(async (trx) => {
    for (const ticket of tickets) if (receipts.get(ticket.id)?.status === 'unregistered') await endToken(trx, ticket);
    await trx.deleteFrom('pushTickets').where('id', 'in', answered).execute();
  });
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
