import { HOUR, LIMITS, MINUTE, SECOND } from '@biogas/core';
import { describe, expect, test } from 'vitest';
import { newPlant, until } from '../support';
import { CRITICAL, pushScene } from './scene';

test('a push goes out by itself, and names the plant, parameter, value and limit', async () => {
  const { admin, plant, ch4 } = await pushScene(CRITICAL);
  const tag = `critical-${plant.id}`;
  await plant.send({ CH4: 95.5 });
  expect(await until(() => admin.pushes()[0])).toEqual({
    to: admin.phone,
    title: `Critical: ${plant.name}`,
    body: `${ch4.name} below 96\u00a0%, reached 95.5\u00a0%`,
    data: { alertId: (await plant.alerts())[0].id, plantId: plant.id, count: 1, tag },
    tag,
    collapseId: tag,
    priority: 'high',
    sound: 'alarm.wav',
    channelId: 'critical-alarm',
    interruptionLevel: 'time-sensitive',
    ttl: 86_400,
  });
});

test('the longest names fit in 4 kB, in the fullest push', async () => {
  const { admin, server, push } = await pushScene();
  const longest = (letter) => '\u0001'.repeat(LIMITS.nameLength - 1) + letter;
  const tags = [...'ABCDE'];
  for (const plant of [await newPlant(admin, { name: longest('a') }), await newPlant(admin, { name: longest('b') })]) {
    for (const tag of tags) {
      const parameter = await plant.parameter(tag, { name: longest(tag), unit: '³'.repeat(20) });
      await plant.rule(parameter, { low: -1.2345678901234e10, severity: 'critical' });
    }
    await plant.send({ A: -1.7e12 }, server.now() - 1);
    await server.advance();
    await plant.send(Object.fromEntries(tags.map((tag) => [tag, -1.7e12])));
  }
  await server.advance(2 * MINUTE);
  expect(push.sent.map(({ data }) => data.count)).toEqual([1, 1, 5, 5]);
});

test('concurrent breaches, flapping and a restart with the alert open make one push', async () => {
  const { admin, plant, server, post } = await pushScene();
  await Promise.all([95.5, 95.4, 95.3].map((CH4, index) => plant.send({ CH4 }, server.now() - index)));
  for (let minute = 0; minute < 12; minute += 1) await post(minute % 2 ? 95.9 : 96.1, MINUTE);
  await server.restart();
  await post(95.5, SECOND);
  expect(admin.pushes()).toHaveLength(1);
});

test('an alert that a timer opens is pushed', async () => {
  const { admin, server, post } = await pushScene({ rule: { delayMin: 20 } });
  await post(95.5);
  expect(admin.pushes()).toEqual([]);
  await server.advance(20 * MINUTE);
  expect(admin.pushes()).toHaveLength(1);
});

test('data loss is pushed at once, as critical', async () => {
  const { admin, server, post } = await pushScene();
  await post(97);
  await server.advance(31 * MINUTE);
  expect(admin.pushes()).toMatchObject([
    { channelId: 'critical-alarm', body: 'Data loss: the plant stopped reporting' },
  ]);
});

test('a silent sensor is pushed', async () => {
  const { admin, plant, ch4, server, post } = await pushScene();
  await plant.parameter('PRESSURE');
  await post(97);
  for (let step = 0; step < 8; step += 1) {
    await server.advance(4 * MINUTE);
    await plant.send({ PRESSURE: 9 });
  }
  await server.advance();
  expect(admin.pushes()).toMatchObject([{ channelId: 'warning', body: `${ch4.name} has no usable readings` }]);
});

describe('a backlog', () => {
  /** Two hours at one a minute, ending a minute ago. */
  const backlog = (now, valueAt) =>
    Array.from({ length: 120 }, (_, minute) => [now - 2 * HOUR + minute * MINUTE, { CH4: valueAt(minute) }]);
  const dip = (minute) => (minute >= 50 && minute < 70 ? 93 : 97);

  test.each([
    ['before the live values', false, 2000],
    ['before the live values, in pieces', false, 10],
    ['after the live values', true, 2000],
  ])('with an excursion in the middle, sent %s, fills the log with no push', async (_order, liveFirst, size) => {
    const { push, plant, server, post } = await pushScene(CRITICAL);
    if (liveFirst) await post(97);
    const rows = backlog(server.now(), dip);
    for (let start = 0; start < rows.length; start += size) {
      await plant.sendAll(rows.slice(start, start + size));
      await server.advance(SECOND);
    }
    await post(97);
    await server.advance(15 * MINUTE);
    expect(await plant.alerts()).toMatchObject([{ state: 'resolved' }]);
    expect(push.requests).toEqual([]);
  });

  test('that ends out of range is pushed after 30 s, and a restart does not shorten the wait', async () => {
    const { admin, plant, server } = await pushScene();
    await plant.sendAll(backlog(server.now(), (minute) => (minute < 60 ? 97 : 93)));
    await server.restart(30 * SECOND - 1);
    expect(admin.pushes()).toEqual([]);
    await server.advance(1);
    expect(admin.pushes()).toHaveLength(1);
  });

  test.each([120, 60])(
    'whose critical alert ends during the wait still pushes its warning, %i to a request',
    async (size) => {
      const { admin, plant, ch4, server } = await pushScene();
      await plant.rule(ch4, { low: 94, severity: 'critical' });
      const rows = backlog(server.now(), (minute) => (minute < 50 ? 97 : Math.min(dip(minute), 95)));
      await plant.sendAll(rows, size);
      await server.advance(30 * SECOND);
      expect(admin.pushes()).toMatchObject([{ channelId: 'warning' }]);
    },
  );

  test('that opens thousands of alerts pushes only the one that is still open', async () => {
    const { admin, plant, server } = await pushScene();
    const rows = Array.from({ length: 4001 }, (_, step) => [
      server.now() - (4000 - step) * 6 * MINUTE,
      { CH4: step % 2 ? 97 : 93 },
    ]);
    await plant.sendAll(rows, rows.length);
    await server.advance(MINUTE);
    expect(admin.pushes()).toHaveLength(1);
  });
});
