import { DAY, MINUTE, SECOND } from '@biogas/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newEmail, refusedField } from '../accounts/helpers';
import { lowerLimit } from '../operations/lowerLimit';
import { newMember, newPlant, subscribe } from '../support';
import { startMailServer } from '../support/mailServer';
import { counts, CRITICAL, pushScene } from './scene';

const PAGER = '4915112345678@sms.example.test';

/** The administrator has a phone, and the operator only an alert address. */
async function mailScene() {
  const mail = await startMailServer();
  onTestFinished(() => mail.stop());
  const scene = await pushScene({ ...CRITICAL, env: { SMTP_URL: mail.url } });
  const operator = await newMember(scene.admin, 'operator');
  await operator.patch('/me', { alertEmail: ` ${PAGER.toUpperCase()} ` });
  const paged = () => mail.received.filter(({ recipients }) => recipients[0] === PAGER);
  return { ...scene, mail, operator, paged };
}

describe('on call', () => {
  test.each([
    ['is removed', (admin, operator) => admin.delete(`/members/${operator.id}`)],
    ['signs out', (_, operator) => operator.post('/auth/sign-out')],
  ])('nobody off call is woken for an alert that is over, when the one who heard of it %s', async (_, leave) => {
    const { server, admin, join, post } = await pushScene(CRITICAL);
    const operator = await join('operator');
    await admin.patch('/me', { onCall: false });
    await post(90);
    for (const minutes of [1, 6]) await post(97, minutes * MINUTE);
    await leave(admin, operator);
    await server.advance(3 * SECOND);
    expect(counts(operator, admin)).toEqual([1, 0]);
  });

  test('is on at first, and is the member’s or an administrator’s to set', async () => {
    const { admin, join } = await pushScene();
    const operator = await join('operator');
    expect((await operator.get('/me')).member).toMatchObject({ onCall: true, reachable: true });
    expect((await operator.patch('/me', { onCall: false })).member.onCall).toBe(false);
    expect((await operator.patch('/me', { notifyLevel: 'critical' })).member.onCall).toBe(false);
    expect((await operator.try('PATCH', `/members/${admin.id}`, { onCall: false })).status).toBe(403);
    expect(await admin.patch(`/members/${operator.id}`, { onCall: true })).toMatchObject({
      onCall: true,
      role: 'operator',
    });
  });

  test('whoever is off call is told after 15 minutes with no answer', async () => {
    const { admin, server, join, post } = await pushScene(CRITICAL);
    const resting = await join('operator');
    await resting.patch('/me', { onCall: false });
    await post(95.5);
    await server.advance(15 * MINUTE - 1);
    expect(counts(admin, resting)).toEqual([2, 0]);
    await server.advance(1);
    expect(counts(admin, resting)).toEqual([2, 1]);
  });

  test.each([
    ['signs out', ({ admin }) => admin.post('/auth/sign-out')],
    ['goes off call', ({ admin }) => admin.patch('/me', { onCall: false })],
  ])('whoever is off call is told as soon as the last one on call %s', async (_how, leave) => {
    const scene = await pushScene(CRITICAL);
    const resting = await scene.join('operator');
    await resting.patch('/me', { onCall: false });
    await scene.post(95.5);
    await leave(scene);
    await scene.server.advance();
    expect(counts(resting)).toEqual([1]);
  });

  test('a plant’s responders are the administrators and operators on call for it who can be reached', async () => {
    const { admin, plant, push, join, post } = await pushScene();
    const elsewhere = await newPlant(admin);
    const [operator, resting] = [await join('operator', { plantIds: [plant.id] }), await join('operator')];
    await resting.patch('/me', { onCall: false });
    await join('viewer');
    const noPhone = await newMember(admin, 'operator');
    const responders = async () => (await admin.get('/plants')).map((one) => [one.id, one.responders]);
    expect(await responders()).toEqual([
      [plant.id, 2],
      [elsewhere.id, 1],
    ]);
    expect((await admin.get('/members')).filter(({ reachable }) => !reachable)).toMatchObject([{ id: noPhone.id }]);

    const live = await subscribe(admin, []);
    push.ticketErrors.set(admin.phone, 'DeviceNotRegistered');
    await post(95.5);
    expect(await live.received('changed')).toMatchObject([{ topic: 'organisation' }]);
    await operator.post('/auth/sign-out');
    expect(await responders()).toEqual([
      [plant.id, 0],
      [elsewhere.id, 0],
    ]);
  });
});

describe('an alert address', () => {
  test('gets the critical pushes as short mails, and no warnings', async () => {
    const { plant, ch4, server, operator, paged, post } = await mailScene();
    await plant.rule(ch4, { low: 98 });
    expect([(await plant.read()).responders, (await operator.get('/me')).member.reachable]).toEqual([2, true]);
    await post(97);
    await post(95.5, SECOND);
    await server.restart(10 * MINUTE);
    expect(paged().map(({ subject, text }) => [subject, text.trim()])).toEqual(
      ['Critical', 'Critical, not yet acknowledged'].map((heading) => [
        `${heading}: ${plant.name}`,
        `${heading}: ${plant.name}\n${ch4.name} below 96 %, reached 95.5 %`,
      ]),
    );
  });

  test('is retried like a push, holds up no push, and has those off call told after a minute', async () => {
    const { admin, mail, server, paged, post } = await mailScene();
    await admin.patch('/me', { onCall: false });
    mail.refusing = 451;
    await post(95.5);
    await server.advance(MINUTE - 1);
    expect(admin.pushes()).toEqual([]);
    await server.advance(1);
    expect([admin.pushes().length, paged().length]).toEqual([1, 0]);
    mail.refusing = false;
    await server.advance(2 * SECOND);
    expect(paged()).toHaveLength(1);
  });

  test('has a daily cap of its own', async () => {
    const { admin, server, paged, post } = await mailScene();
    lowerLimit('mailsPerOrganisation', 2);
    lowerLimit('alertMailsPerMember', 3);
    const invite = () => admin.try('POST', '/invites', { email: newEmail(), role: 'viewer' });
    await post(95.5);
    expect([(await invite()).status, (await invite()).status]).toEqual([201, 429]);
    for (let reminder = 0; reminder < 4; reminder += 1) await post(95.5, 10 * MINUTE);
    expect([paged().length, admin.pushes().length]).toEqual([3, 5]);
    await server.advance(DAY);
    expect(paged()).toHaveLength(4);
  });

  test('can be tested, which says why it fails', async () => {
    const { admin, mail, operator, paged } = await mailScene();
    await operator.post('/me/test-mail');
    expect(paged()).toMatchObject([{ subject: 'Test alert' }]);
    mail.refusing = true;
    expect((await operator.try('POST', '/me/test-mail')).body.error.message).toContain('550 Mailbox unavailable');
    expect(refusedField(await admin.try('POST', '/me/test-mail'))).toBe('alertEmail');
  });

  test('is one address or none, and counts for nothing on a server without mail', async () => {
    const { server, plant, operator } = await mailScene();
    for (const alertEmail of ['pager', 'a@example.test, b@example.test', 'a@example.test\r\nBcc: b@example.test']) {
      expect(refusedField(await operator.try('PATCH', '/me', { alertEmail }))).toBe('alertEmail');
    }
    delete server.settings.SMTP_URL;
    await server.restart();
    expect(await operator.get('/me')).toMatchObject({ serverSendsMail: false, member: { reachable: false } });
    expect((await plant.read()).responders).toBe(1);
    expect(refusedField(await operator.try('PATCH', '/me', { alertEmail: PAGER }))).toBe('alertEmail');
    expect((await operator.patch('/me', { alertEmail: ' ' })).member.alertEmail).toBeNull();
  });
});

test('a push service that has asked for a pause does not put off the mail to those off call', async () => {
  const { server, admin, operator, push, post, paged } = await mailScene();
  await operator.patch('/me', { onCall: false });
  Object.assign(push, { outage: 429, retryAfter: '600' });
  await admin.try('POST', '/me/test-notification');
  await post(90);
  await server.advance(MINUTE);
  expect([paged().length, push.requests.length]).toEqual([1, 1]);
});
