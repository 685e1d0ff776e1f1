import { MINUTE, pushTokenSchema } from '@biogas/core';
import { Tally } from '../throttling/tally';
import { access, type Api, NO_CONTENT } from '../http/api';
import { invalid, unavailable } from '../http/errors';
import type { Services } from '../services';
import { testMessage } from './messages';
import { sendMessages } from './pushService';
import { noteDelivery } from './receipts';

const NO_TOKEN = { pushToken: null, pushTokenAt: null };
const TESTS_PER_ACCOUNT = 20;
const TESTS_WINDOW_MS = 15 * MINUTE;

export function notificationRoutes(api: Api, { db, clock, config }: Services): void {
  const tests = new Tally(clock, TESTS_WINDOW_MS);

  api.put(
    '/me/push-token',
    {
      config: access('account'),
      schema: { summary: 'Have alerts pushed to this device', body: pushTokenSchema, response: NO_CONTENT },
    },
    async ({ caller, body: { pushToken }, write }, reply) => {
      await write(async (trx) => {
        // A phone that changes hands must stop getting its last user's alerts.
        await trx.updateTable('sessions').set(NO_TOKEN).where('pushToken', '=', pushToken).execute();
        await trx
          .updateTable('sessions')
          .set({ pushToken, pushTokenAt: clock.now() })
          .where('id', '=', caller.sessionId)
          .execute();
      });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me/push-token',
    { config: access('account'), schema: { summary: 'Stop pushes to this device', response: NO_CONTENT } },
    async ({ caller, write }, reply) => {
      await write((trx) => trx.updateTable('sessions').set(NO_TOKEN).where('id', '=', caller.sessionId).execute());
      return reply.code(204).send();
    },
  );

  api.post(
    '/me/test-notification',
    { config: access('account'), schema: { summary: 'Push a test to this device', response: NO_CONTENT } },
    async ({ caller: { sessionId, user }, write }, reply) => {
      const session = await db.read
        .selectFrom('sessions')
        .select('pushToken')
        .where('id', '=', sessionId)
        .executeTakeFirst();
      if (!session?.pushToken) throw invalid({ pushToken: 'This device is not registered for notifications' });
      tests.refuseAt(TESTS_PER_ACCOUNT, user.id, 'Too many test notifications');
      tests.add(user.id);

      // Not through the outbox: whoever asked wants to know now whether it works.
      const sentAt = clock.now();
      for (const delivery of await sendMessages(config, [testMessage(session.pushToken)])) {
        await write((trx) => noteDelivery(trx, { sessionId, sentAt }, delivery));
        if (delivery.status === 'unregistered') {
          throw invalid({
            pushToken: 'The push service no longer knows this device. Try again in a moment.',
          });
        }
        if ('reason' in delivery) throw unavailable(`The test was not sent. ${delivery.reason}`);
      }
      return reply.code(204).send();
    },
  );
}
