import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@biogas/core';
import { expect, test } from 'vitest';
import { iso, newOrganisation, newPlant, newWatchedPlant } from '../support';
import { pushScene } from './scene';

/** A plant "North" whose parameters are critical above 10 and warn above 5. */
async function trip() {
  const scene = await pushScene();
  const { admin, server } = scene;
  const plant = await newPlant(admin, { name: 'North' });
  const values = {};
  for (const name of ['Oil', 'Flow', 'Heat', 'Shaft', 'Dew', 'Gas']) {
    const ranges = { optMin: null, optMax: 5, alarmMax: 10, rangeAlerts: true };
    const { id } = await plant.parameter(name, { name, unit: '', ...ranges, alwaysNotify: name === 'Gas' });
    for (const rule of await admin.get(`${plant.base}/rules`)) {
      if (rule.parameterId === id && rule.delayMin > 0) await admin.patch(`/rules/${rule.id}`, { delayMin: 0 });
    }
    values[name] = 0;
  }
  let step = 0;
  /** Lets `ms` pass, and sends every value with these changes. */
  async function send(changes, ms = SECOND) {
    await server.advance(ms);
    await plant.send({ ...Object.assign(values, changes), Noise: (step += 1) });
    await server.advance();
  }
  return {
    ...scene,
    plant,
    send,
    words: () => admin.pushes().map(({ title, body }) => `${title} | ${body}`),
    async acknowledgeAll() {
      const ids = (await plant.alerts()).map(({ id }) => id);
      await admin.post('/alerts/acknowledge', { ids, actionId: randomUUID() });
      await server.advance();
    },
  };
}

test('a push names the site code of a plant that has a namesake in its organisation, and of no other', async () => {
  const { admin, plant, server, send, acknowledgeAll } = await trip();
  await newPlant(await newOrganisation(server), { name: 'North' });
  await send({ Oil: 11 });
  await acknowledgeAll();
  const namesake = await newPlant(admin, { name: 'north' });
  await send({ Flow: 11 });
  await acknowledgeAll();
  await admin.delete(`${namesake.base}?confirmName=north`);
  await send({ Heat: 11 });
  const names = ['North', `North (${plant.siteCode})`, 'North'];
  expect(admin.pushes().map(({ title }) => title)).toEqual(names.map((name) => `Critical: ${name}`));
});

test('a trip is one push at once, one for what follows, and one reminder, each in the place of the last', async () => {
  const { admin, plant, server, send, words, acknowledgeAll } = await trip();
  await send({ Oil: 11 });
  for (const name of ['Flow', 'Heat', 'Shaft', 'Dew']) await send({ [name]: 12 });
  await server.restart(2 * MINUTE - 4 * SECOND - 1);
  expect(admin.pushes()).toHaveLength(1);
  await server.advance(1);
  await send({}, 10 * MINUTE);
  expect(words()).toEqual([
    'Critical: North | Oil above 10, reached 11',
    '5 critical alerts: North | New: Flow above 10, reached 12; Heat above 10; Shaft above 10 and 1 more. First: Oil above 10.',
    '5 critical alerts, not yet acknowledged: North | First: Oil above 10, reached 11. Then: Flow above 10; Heat above 10 and 2 more.',
  ]);
  const flow = (await plant.alerts()).find(({ parameterName, coveredBy }) => parameterName === 'Flow' && !coveredBy);
  expect(admin.pushes()[1].data).toMatchObject({ alertId: flow.id, plantId: plant.id, count: 5 });
  expect(new Set(admin.pushes().flatMap(({ tag, collapseId }) => [tag, collapseId])).size).toBe(1);

  await acknowledgeAll();
  await send({}, 20 * MINUTE);
  expect(admin.pushes()).toHaveLength(3);
});

test('the next alert after all are answered goes at once', async () => {
  const { admin, send, acknowledgeAll } = await trip();
  await send({ Oil: 11 });
  await send({ Flow: 11, Heat: 6 });
  await acknowledgeAll();
  await send({ Shaft: 11 });
  expect(admin.pushes()).toMatchObject([{ body: 'Oil above 10, reached 11' }, { body: 'Shaft above 10, reached 11' }]);
});

test('a gas detector goes at once under a tag of its own, and names what it might hide', async () => {
  const { admin, send, words } = await trip();
  await send({ Oil: 11 });
  await send({ Gas: 6 });
  await send({ Gas: 35 });
  expect(words().slice(1)).toEqual([
    'Warning: North | Gas above 5, reached 6\nCritical and still unanswered at North',
    'Critical: North | Gas above 10, reached 35\nCritical and still unanswered at North',
  ]);
  expect(new Set(admin.pushes().map(({ tag }) => tag)).size).toBe(3);
});

test('a later push from another plant names an unanswered critical alert, for those who see it, and is kept as long', async () => {
  const { admin, server, join, send } = await trip();
  const { plant: other } = await newWatchedPlant(admin);
  const local = await join('operator', { plantIds: [other.id] });
  await send({ Oil: 11 });
  await other.send({ CH4: 95 });
  await server.advance();
  expect(admin.pushes()[1]).toMatchObject({ body: expect.stringMatching(/unanswered at North$/), ttl: 86_400 });
  expect(local.pushes()).toMatchObject([{ body: expect.not.stringContaining('North'), ttl: 3600 }]);
});

test('an acknowledged critical alert that is still out after 12 hours goes again with its current value', async () => {
  const { send, words, acknowledgeAll } = await trip();
  await send({ Oil: 30 });
  await acknowledgeAll();
  for (let step = 0; step < 28; step += 1) await send({ Oil: 11 + step }, 25 * MINUTE);
  await send({ Oil: 17 }, 19 * MINUTE);
  expect(words()).toHaveLength(1);
  await send({}, MINUTE);
  expect(words().slice(1)).toEqual(['Critical, acknowledged but not over: North | Oil above 10, now 17']);
});

test.each(['runs out', 'is ended'])(
  'when a mute %s, what is still open and unacknowledged makes one push',
  async (how) => {
    const { admin, plant, server, send, words, acknowledgeAll } = await trip();
    await send({ Oil: 11 });
    const until = iso(server.now() + (how === 'runs out' ? 20 * MINUTE : HOUR));
    const mute = await admin.post(`${plant.base}/mutes`, { until, reason: 'Service' });
    await send({ Flow: 11, Heat: 11, Shaft: 11, Dew: 6 });
    const heat = (await plant.alerts()).find(({ parameterName, coveredBy }) => parameterName === 'Heat' && !coveredBy);
    await admin.post(`/alerts/${heat.id}/acknowledge`);
    await send({ Shaft: 0 });
    await send({}, 19 * MINUTE);
    expect(words()).toHaveLength(1);
    if (how === 'is ended') await admin.delete(`/mutes/${mute.id}`);
    await send({}, MINUTE);
    expect(words().slice(1)).toEqual([
      '2 critical alerts: North | First: Oil above 10, reached 11. Then: Flow above 10.',
    ]);

    await acknowledgeAll();
    await admin.delete(
      `/mutes/${(await admin.post(`${plant.base}/mutes`, { until: iso(server.now() + HOUR), reason: 'More' })).id}`,
    );
    await server.advance();
    expect(words()).toHaveLength(2);
  },
);

test('the log of a plant is emptied a day after its last alert', async () => {
  const { admin, plant, server, send, acknowledgeAll } = await trip();
  await send({ Oil: 11 });
  await acknowledgeAll();
  const logs = () => server.db.read.selectFrom('sentLogs').selectAll().execute();
  expect(await logs()).toHaveLength(1);
  await admin.post(`${plant.base}/mutes`, { until: iso(server.now() + 48 * HOUR), reason: 'Service' });
  await send({ Oil: 0 });
  await server.advance(25 * HOUR);
  expect(await logs()).toEqual([]);
});
