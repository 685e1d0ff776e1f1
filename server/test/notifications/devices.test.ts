import { SECOND } from '@biogas/core';
import { describe, expect, test } from 'vitest';
import { refusedField, signInAgain } from '../accounts/helpers';
import { newOrganisation } from '../support';
import { pushScene } from './scene';

test('a member’s pushToken is their newest, and only they are shown it', async () => {
  const { admin, server, join, withPhone } = await pushScene();
  const operator = await join('operator');
  await server.advance(SECOND);
  const tablet = await withPhone(await signInAgain(admin));
  const tokens = async () =>
    Object.fromEntries((await admin.get('/members')).map(({ id, pushToken }) => [id, pushToken]));
  expect(await tokens()).toEqual({ [admin.id]: tablet.phone, [operator.id]: null });
  await tablet.post('/auth/sign-out');
  expect((await admin.get('/me')).member.pushToken).toBe(admin.phone);
});

test('with no device registered, the push service is never called', async () => {
  const { admin, push, join, post } = await pushScene();
  await (await join('operator')).post('/auth/sign-out');
  await admin.delete('/me/push-token');
  await post(95.5);
  expect(push.requests).toEqual([]);
});

test('a phone that changes hands stops getting its last user’s alerts', async () => {
  const { admin, push, server, withPhone, post } = await pushScene();
  await withPhone(await newOrganisation(server), admin.phone);
  await post(95.5);
  expect([push.sent, (await admin.get('/me')).member.pushToken]).toEqual([[], null]);
});

test('an iPhone that allows critical alerts gets them for what is critical, and only for that', async () => {
  const { admin, plant, ch4, post } = await pushScene();
  await plant.rule(ch4, { low: 94, severity: 'critical' });
  await admin.put('/me/push-token', { pushToken: admin.phone, criticalAlerts: true });
  await post(95);
  await post(93, SECOND);
  expect(admin.pushes()).toMatchObject([
    { interruptionLevel: 'active', sound: 'default' },
    { interruptionLevel: 'critical', sound: { critical: true, name: 'alarm.wav', volume: 1 } },
  ]);
});

describe('a test notification', () => {
  const sendTest = (member) => member.try('POST', '/me/test-notification');

  test('goes to this device alone, as a critical alert would', async () => {
    const { admin, push, withPhone } = await pushScene();
    await withPhone(await signInAgain(admin));
    expect((await sendTest(admin)).status).toBe(204);
    expect(push.sent).toMatchObject([{ to: admin.phone, channelId: 'critical-alarm', sound: 'alarm.wav', data: {} }]);
  });

  test('says why it was not sent', async () => {
    const { admin, push } = await pushScene();
    expect(refusedField(await sendTest(await signInAgain(admin)))).toBe('pushToken');
    push.ticketErrors.set(admin.phone, 'InvalidCredentials');
    expect(await sendTest(admin)).toMatchObject({
      status: 503,
      body: { error: { message: expect.stringContaining('InvalidCredentials') } },
    });
    push.ticketErrors.set(admin.phone, 'DeviceNotRegistered');
    expect(refusedField(await sendTest(admin))).toBe('pushToken');
    expect((await admin.get('/me')).member.pushToken).toBeNull();
  });

  test('reads its receipt before it claims success', async () => {
    const { admin, push, server } = await pushScene();
    push.receiptErrors.set(admin.phone, 'InvalidCredentials');
    expect((await sendTest(admin)).body.error.message).toBe(
      'The test was not delivered. InvalidCredentials: "[token]" was not reached',
    );
    push.receiptErrors.set(admin.phone, 'DeviceNotRegistered');
    push.receiptsReady = false;
    push.onRequest = ({ ids }) => ids && server.advance(10 * SECOND);
    expect((await sendTest(admin)).status).toBe(202);
    Object.assign(push, { receiptsReady: true, onRequest: () => undefined });
    expect(refusedField(await sendTest(admin))).toBe('pushToken');
  });

  test('cannot use up the service’s rate', async () => {
    const { admin, push } = await pushScene();
    const answers = await Promise.all(Array.from({ length: 22 }, () => sendTest(admin)));
    expect([answers.filter(({ status }) => status === 429).length, push.sent.length]).toEqual([2, 20]);
  });
});
