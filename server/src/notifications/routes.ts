import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, pushTokenSchema, SECOND } from '@biogas/core';
import { flag } from '../db/tables';
import { access, type Api, NO_CONTENT } from '../http/api';
import { invalid, unavailable } from '../http/errors';
import type { Services } from '../services';
import { Tally } from '../throttling/tally';
import type { Delivery } from './carrier';
import { testMessage } from './messages';
import { noteDeliveries } from './receipts';

const NO_TOKEN = { pushToken: null, pushTokenAt: null };
const TESTS_PER_ACCOUNT = 20;
const TESTS_WINDOW_MS = 15 * MINUTE;
// The app gives up on a request after 15 s.
const RECEIPT_WITHIN_MS = 8 * SECOND;
const RECEIPT_PAUSES_MS = [0, 500, 1000, 1500, 2000, 2500];
const TEST_MAIL = { title: 'Test alert', body: 'Critical alerts will reach this address like this.' };

/** A ticket says only that the push service has the push. Wrong keys for Apple or Google show in the receipt. */
async function awaitReceipt(
  { clock, pushService }: Services,
  ticketId: string,
  sentAt: number,
): Promise<Delivery | undefined> {
  for (const pauseMs of RECEIPT_PAUSES_MS) {
    if (clock.now() + pauseMs > sentAt + RECEIPT_WITHIN_MS) break;
    await sleep(pauseMs);
    const receipt = (await pushService.receipts([ticketId]).catch(() => undefined))?.get(ticketId);
    if (receipt) return receipt;
  }
  return undefined;
}

export function notificationRoutes(api: Api, services: Services): void {
  const { db, clock, config, hub, pushService, alertMailer } = services;
  const tests = new Tally(clock, TESTS_WINDOW_MS);
  const countTest = (userId: string): void => {
    tests.refuseAt(TESTS_PER_ACCOUNT, userId, 'Too many tests');
    tests.add(userId);
  };

  api.put(
    '/me/push-token',
    {
      config: access('account'),
      schema: { summary: 'Have alerts pushed to this device', body: pushTokenSchema, response: NO_CONTENT },
    },
    async ({ caller: { sessionId, member }, body: { pushToken, criticalAlerts }, write }, reply) => {
      const holders = await write(async (trx) => {
        const before = await trx
          .selectFrom('sessions')
          .leftJoin('members', 'members.id', 'userId')
          .select(['sessions.id', 'orgId'])
          .where('pushToken', '=', pushToken)
          .execute();
        // A phone that changes hands must stop getting its last user's alerts.
        await trx.updateTable('sessions').set(NO_TOKEN).where('pushToken', '=', pushToken).execute();
        await trx
          .updateTable('sessions')
          .set({ pushToken, pushTokenAt: clock.now(), criticalAlerts: flag(criticalAlerts) })
          .where('id', '=', sessionId)
          .execute();
        return before;
      });
      // The app registers whenever it comes to the front, which changes nothing about who can be reached.
      if (!holders.some(({ id }) => id === sessionId)) {
        const orgIds = new Set([member, ...holders].map((one) => one?.orgId));
        for (const orgId of orgIds) if (orgId) hub.announceOrganisation(orgId);
      }
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me/push-token',
    { config: access('account'), schema: { summary: 'Stop pushes to this device', response: NO_CONTENT } },
    async ({ caller: { sessionId, member }, write }, reply) => {
      await write((trx) => trx.updateTable('sessions').set(NO_TOKEN).where('id', '=', sessionId).execute());
      if (member) hub.announceOrganisation(member.orgId);
      return reply.code(204).send();
    },
  );

  api.post(
    '/me/test-notification',
    {
      config: access('account'),
      schema: {
        summary: 'Push a test to this device: 204 once Apple or Google has it, 202 if that is not confirmed yet',
        response: { ...NO_CONTENT, 202: NO_CONTENT[204] },
      },
    },
    async ({ caller: { sessionId, user } }, reply) => {
      const session = await db.read.selectFrom('sessions').selectAll().where('id', '=', sessionId).executeTakeFirst();
      if (!session?.pushToken) throw invalid({ pushToken: 'This device is not registered for notifications' });
      countTest(user.id);

      const sentAt = clock.now();
      const phone = { address: session.pushToken, criticalAlerts: session.criticalAlerts === 1 };
      const [ticket] = await pushService.send([testMessage(phone)]);
      const ticketId = ticket?.status === 'accepted' && ticket.ticketId;
      const receipt = ticketId ? await awaitReceipt(services, ticketId, sentAt) : undefined;
      const delivery = receipt ?? ticket ?? { status: 'accepted' };
      await noteDeliveries(services, [{ sessionId, sentAt, delivery }]);
      if (delivery.status === 'unregistered') {
        throw invalid({ pushToken: 'The push service no longer knows this device. Try again in a moment.' });
      }
      if (delivery.status !== 'accepted') throw unavailable(`The test was not delivered. ${delivery.reason}`);
      return reply.code(receipt ? 204 : 202).send();
    },
  );

  api.post(
    '/me/test-mail',
    { config: access('view'), schema: { summary: 'Mail a test to your alert address', response: NO_CONTENT } },
    async ({ member: { id, orgId } }, reply) => {
      if (!config.SMTP_URL) throw unavailable('This server sends no mail. Whoever runs it can set SMTP_URL.');
      const row = await db.read.selectFrom('members').select('alertEmail').where('id', '=', id).executeTakeFirst();
      if (!row?.alertEmail) throw invalid({ alertEmail: 'Save an alert address first' });
      countTest(id);
      const delivery = await alertMailer.mail({ address: row.alertEmail, memberId: id, orgId }, TEST_MAIL);
      if (delivery.status !== 'accepted') throw unavailable(`The test was not sent. ${delivery.reason}`);
      return reply.code(204).send();
    },
  );
}
