import { HOUR, MINUTE, SECOND } from '@biogas/core';
import { describe, expect, test } from 'vitest';
import { signInAgain } from '../accounts/helpers';
import { newOrganisation, newPlant, newWatchedPlant } from '../support';
import { counts, CRITICAL, pushScene } from './scene';

test('a plant-wide alert reaches every device of everyone who sees the plant, and nobody else', async () => {
  const { server, admin, plant, join, withPhone, post } = await pushScene();
  const tablet = await withPhone(await signInAgain(admin));
  const operator = await join('operator', { plantIds: [plant.id] });
  const viewer = await join('viewer');
  const elsewhere = await join('operator', { plantIds: [(await newPlant(admin)).id] });
  const neighbour = await withPhone(await newOrganisation(server));
  await post(95.5);
  expect(counts(admin, tablet, operator, viewer, elsewhere, neighbour)).toEqual([1, 1, 1, 1, 0, 0]);
});

test('where two organisations alert in one commit, each hears only of its own plant', async () => {
  const { server, admin, plant, withPhone } = await pushScene(CRITICAL);
  const neighbour = await withPhone(await newOrganisation(server));
  const other = (await newWatchedPlant(neighbour, CRITICAL.rule)).plant;
  await server.advance();
  await Promise.all([plant.send({ CH4: 97 }), other.send({ CH4: 97 })]);
  // Both fall silent together, and one run of the timers is one commit.
  await server.advance(31 * MINUTE);
  const body = 'Data loss: the plant stopped reporting';
  expect(admin.pushes()).toMatchObject([{ body, data: { plantId: plant.id } }]);
  expect(neighbour.pushes()).toMatchObject([{ body, data: { plantId: other.id } }]);
});

test('a phone that signs in, or an operator who takes over the plant, during a critical alert is told', async () => {
  const { server, admin, plant, join, withPhone, post } = await pushScene(CRITICAL);
  const relief = await join('operator', { plantIds: [(await newPlant(admin)).id] });
  await post(95.5);
  const tablet = await withPhone(await signInAgain(admin));
  await admin.patch(`/members/${relief.id}`, { plantIds: [plant.id] });
  await server.advance();
  expect(counts(admin, tablet, relief)).toEqual([1, 1, 1]);
});

test('a personal rule notifies only its owner', async () => {
  const { admin, plant, ch4, join, post } = await pushScene();
  const [owner, colleague] = [await join('operator'), await join('operator')];
  await plant.rule(ch4, { low: 97, plantWide: false }, owner);
  await post(96.5);
  expect(counts(owner, colleague, admin)).toEqual([1, 0, 0]);
});

test('alerts that one reading opens together make one push a device, at the highest severity for its member', async () => {
  const { admin, plant, ch4, join, post } = await pushScene();
  const owner = await join('operator');
  await plant.rule(ch4, { low: 95 });
  const critical = await plant.rule(ch4, { low: 94, severity: 'critical', plantWide: false }, owner);
  await post(93);
  const { id: alertId } = (await plant.alerts()).find(({ ruleId }) => ruleId === critical.id);
  expect(owner.pushes()).toMatchObject([{ channelId: 'critical-alarm', data: { alertId } }]);
  expect(admin.pushes()).toMatchObject([{ channelId: 'warning' }]);
});

test('a warning that turns critical is pushed in its own right', async () => {
  const { admin, plant, ch4, server, post } = await pushScene();
  await plant.rule(ch4, { low: 94, severity: 'critical' });
  await plant.rule(await plant.parameter('P'));
  await plant.send({ CH4: 95, P: 1 });
  await server.advance();
  await post(93, SECOND);
  expect(admin.pushes().map(({ channelId }) => channelId)).toEqual(['warning', 'critical-alarm']);
});

test('"critical only" leaves warnings out', async () => {
  const { admin, plant, ch4, post } = await pushScene();
  await plant.rule(ch4, { low: 94, severity: 'critical' });
  await admin.patch('/me', { notifyLevel: 'critical' });
  await post(95);
  await post(93, SECOND);
  expect(admin.pushes()).toMatchObject([{ channelId: 'critical-alarm' }]);
});

describe('quiet hours', () => {
  const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

  test('at 23:59:30 a warning is silent and is not sent later, and a critical is sent', async () => {
    const { admin, plant, ch4, server, post } = await pushScene({ at: Date.parse('2026-02-03T23:59:30+01:00') });
    await plant.rule(ch4, { low: 94, severity: 'critical' });
    await admin.patch('/me', NIGHT);
    await post(95.5);
    expect([admin.pushes(), (await plant.alerts()).length]).toEqual([[], 1]);
    await post(93, SECOND);
    await server.advance(8 * HOUR);
    expect(new Set(admin.pushes().map(({ channelId }) => channelId))).toEqual(new Set(['critical-alarm']));
  });

  test.each([
    ['Europe/Berlin', '2026-02-03T21:59:59+01:00', NIGHT, 1],
    ['Europe/Berlin', '2026-02-03T22:00:00+01:00', NIGHT, 0],
    ['Europe/Berlin', '2026-03-29T06:59:59+02:00', NIGHT, 0],
    ['Europe/Berlin', '2026-03-29T07:00:00+02:00', NIGHT, 1],
    ['Asia/Kolkata', '2026-02-03T09:00:00+05:30', { quietStart: '09:00', quietEnd: '15:00' }, 0],
    ['Asia/Kolkata', '2026-02-03T15:00:00+05:30', { quietStart: '09:00', quietEnd: '15:00' }, 1],
  ])('in %s at %s, %j lets %i warning through', async (timeZone, time, quietHours, sent) => {
    const { admin, post } = await pushScene({ timeZone, at: Date.parse(time) });
    await admin.patch('/me', quietHours);
    await post(95.5);
    expect(admin.pushes()).toHaveLength(sent);
  });

  test('a warning that an outage delays into them stays silent', async () => {
    const { admin, push, server, post } = await pushScene({ at: Date.parse('2026-02-03T21:59:00+01:00') });
    await admin.patch('/me', NIGHT);
    push.outage = 503;
    await post(95.5);
    push.outage = null;
    await server.advance(2 * MINUTE);
    await admin.patch('/me', { quietStart: null, quietEnd: null });
    await server.advance(MINUTE);
    expect(admin.pushes()).toEqual([]);
  });
});

test('a queued push is dropped for whoever loses access before it is sent', async () => {
  const { admin, push, server, join, post } = await pushScene(CRITICAL);
  const [removed, moved, signedOut] = [await join('operator'), await join('operator'), await join('operator')];
  push.outage = 503;
  await post(95.5);
  await admin.delete(`/members/${removed.id}`);
  await admin.patch(`/members/${moved.id}`, { plantIds: [(await newPlant(admin)).id] });
  await signedOut.post('/auth/sign-out');
  push.outage = null;
  await server.advance(MINUTE);
  expect(counts(admin, removed, moved, signedOut)).toEqual([1, 0, 0, 0]);
});

test('a deleted plant’s queued pushes and reminders are dropped', async () => {
  const { admin, plant, push, server, post } = await pushScene(CRITICAL);
  push.outage = 503;
  await post(95.5);
  await admin.delete(`${plant.base}?confirmName=${plant.name}`);
  push.outage = null;
  await server.advance(15 * MINUTE);
  expect(push.sent).toEqual([]);
});

describe('reminders', () => {
  test('repeat every 10 minutes to the administrators and operators', async () => {
    const { admin, server, join, post } = await pushScene(CRITICAL);
    const [operator, viewer, demoted] = [await join('operator'), await join('viewer'), await join('operator')];
    await post(95.5);
    const newcomer = await join('operator');
    await admin.patch(`/members/${demoted.id}`, { role: 'viewer' });
    await server.advance();
    await post(95, 10 * MINUTE - 1);
    expect(counts(admin, operator)).toEqual([1, 1]);
    await server.advance(1);
    await server.restart();
    await server.advance(10 * MINUTE);
    expect(counts(admin, operator, viewer, demoted, newcomer)).toEqual([3, 3, 1, 1, 3]);
    const [first, reminder] = admin.pushes();
    expect(reminder).toMatchObject({ title: expect.stringContaining('not yet acknowledged'), data: first.data });
  });

  test.each(['acknowledge', 'resolve'])('stop for everyone when someone chooses %s', async (action) => {
    const { admin, plant, server, join, post } = await pushScene(CRITICAL);
    const operator = await join('operator');
    await post(95.5);
    await operator.post(`/alerts/${(await plant.alerts())[0].id}/${action}`);
    await server.advance(25 * MINUTE);
    expect(counts(admin, operator)).toEqual([1, 1]);
  });

  test('are not sent for a warning', async () => {
    const { admin, server, post } = await pushScene();
    await post(95.5);
    await server.advance(25 * MINUTE);
    expect(admin.pushes()).toHaveLength(1);
  });

  test('come as one for alerts that opened together, and go on while any of them is unacknowledged', async () => {
    const { admin, plant, ch4, server, post } = await pushScene(CRITICAL);
    await plant.rule(ch4, { low: 94, severity: 'critical' });
    await post(93);
    await server.advance(10 * MINUTE);
    const { alertId } = admin.pushes()[1].data;
    await admin.post(`/alerts/${alertId}/acknowledge`);
    await server.advance(10 * MINUTE);
    expect(admin.pushes().map(({ data }) => data.alertId === alertId)).toEqual([true, true, false]);
  });

  test('follow a member who signs in again', async () => {
    const { admin, server, withPhone, post } = await pushScene(CRITICAL);
    await post(95.5);
    await admin.post('/auth/sign-out');
    const again = await withPhone(await signInAgain(admin));
    await server.advance();
    await server.advance(10 * MINUTE);
    expect(counts(admin, again)).toEqual([1, 2]);
  });

  test('do not pile up during an outage', async () => {
    const { admin, push, server, post } = await pushScene(CRITICAL);
    push.outage = 503;
    await post(95.5);
    for (let reminder = 0; reminder < 4; reminder += 1) await post(95.5, 10 * MINUTE);
    push.outage = null;
    await server.advance(MINUTE);
    expect(admin.pushes()).toHaveLength(1);
  });
});
