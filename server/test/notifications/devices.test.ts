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

describe('a test notification', () => {
  const sendTest = (member) => member.try('POST', '/me/test-notification');

  test('goes to this device alone, as a critical alert would', async () => {
    const { admin, push, withPhone } = await pushScene();
    await withPhone(await signInAgain(admin));
    expect((await sendTest(admin)).status).toBe(204);
    expect(push.sent).toMatchObject([{ to: admin.phone, channelId: 'critical', sound: 'default', data: {} }]);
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

  test('cannot use up the service’s rate', async () => {
    const { admin, push } = await pushScene();
    const answers = await Promise.all(Array.from({ length: 22 }, () => sendTest(admin)));
    expect([answers.filter(({ status }) => status === 429).length, push.sent.length]).toEqual([2, 20]);
  });
});
