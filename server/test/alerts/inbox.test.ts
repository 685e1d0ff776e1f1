import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@biogas/core';
import { describe, expect, it } from 'vitest';
import { iso, newMember, newOrganisation, newWatchedPlant, sharedServer } from '../support';

const server = sharedServer();
async function withOpenAlert(rule?) {
  const admin = await newOrganisation(server());
  const operator = await newMember(admin, 'operator', { name: 'Olu' });
  const { plant } = await newWatchedPlant(admin, rule);
  await plant.send({ CH4: 95.5 });
  await server().advance(SECOND);
  return { admin, operator, plant, path: `/alerts/${(await plant.alerts())[0].id}` };
}

describe('acknowledging', () => {
  it('records who, when and the note', async () => {
    const { operator, plant, path } = await withOpenAlert();
    expect(await operator.post(`${path}/acknowledge`, { note: ' Membrane check ' })).toMatchObject({
      state: 'acknowledged',
      ackBy: operator.id,
      ackByName: 'Olu',
      ackAt: iso(server().now()),
      ackNote: 'Membrane check',
      needsAttention: false,
    });
    expect((await plant.read()).openAlerts).toBe(1);
  });

  it('lets the first stand, and keeps a later note in the timeline', async () => {
    const { admin, operator, path } = await withOpenAlert();
    await operator.post(`${path}/acknowledge`, { note: 'On my way' });
    expect(await admin.post(`${path}/acknowledge`, { note: 'Me too' })).toMatchObject({
      ackByName: 'Olu',
      ackNote: 'On my way',
    });
    expect((await admin.post(`${path}/resolve`)).timeline).toMatchObject([
      { type: 'opened', byName: null },
      { type: 'acknowledged', byName: 'Olu', note: 'On my way' },
      { type: 'acknowledged', byName: admin.name, note: 'Me too' },
      { type: 'resolved', byName: admin.name },
    ]);
  });

  it('changes nothing when the same action comes again', async () => {
    const { operator, path } = await withOpenAlert();
    const action = { note: 'Once', actionId: randomUUID() };
    await Promise.all([1, 2, 3].map(() => operator.post(`${path}/acknowledge`, action)));
    expect((await operator.get(path)).timeline).toHaveLength(2);
  });

  it('keeps a critical that resolved unseen under "needs attention" until someone does', async () => {
    const { operator, plant, path } = await withOpenAlert({ severity: 'critical' });
    await plant.send({ CH4: 97 });
    await server().advance(5 * MINUTE);
    expect((await plant.read()).openAlerts).toBe(0);
    expect((await operator.get('/alerts?needsAttention=true')).items).toMatchObject([{ state: 'resolved' }]);
    expect(await operator.get('/alerts/counts')).toEqual({ needsAttention: 1, critical: 1, acknowledged: 0, muted: 0 });

    expect(await operator.post(`${path}/acknowledge`)).toMatchObject({ state: 'resolved', ackByName: 'Olu' });
    expect(await operator.get('/alerts/counts')).toEqual({ needsAttention: 0, critical: 0, acknowledged: 0, muted: 0 });
  });

  it('is refused to a viewer', async () => {
    const { admin, path } = await withOpenAlert();
    const viewer = await newMember(admin, 'viewer');
    expect(await viewer.try('POST', `${path}/acknowledge`)).toMatchObject({
      status: 403,
      body: { error: { message: 'Not permitted' } },
    });
    expect((await viewer.get(path)).state).toBe('open');
  });
});

it('keeps the first resolution when someone resolves an alert again', async () => {
  const { admin, operator, path } = await withOpenAlert();
  const first = await operator.post(`${path}/resolve`);
  await server().advance(MINUTE);
  expect(await admin.post(`${path}/resolve`)).toEqual(first);
});

describe('the inbox', () => {
  it('filters, and pages newest first without losing alerts that started together', async () => {
    const admin = await newOrganisation(server());
    const { plant, ch4 } = await newWatchedPlant(admin);
    const other = await newWatchedPlant(admin);
    await plant.rule(ch4, { low: 94, severity: 'critical' });
    const start = server().now() - 80 * MINUTE;
    await plant.sendAll(Array.from({ length: 9 }, (_, i) => [start + i * 10 * MINUTE, { CH4: i % 2 ? 97 : 90 }]));
    await other.plant.send({ CH4: 95 });

    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await admin.get(`/alerts?limit=3${cursor && `&cursor=${cursor}`}`);
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(new Set(paged.map(({ id }) => id)).size).toBe(11);
    expect(paged.map(({ startedAt }) => startedAt)).toEqual(
      paged
        .map(({ startedAt }) => startedAt)
        .sort()
        .reverse(),
    );

    const count = async (query, member = admin) => (await member.get(`/alerts?${query}`)).items.length;
    expect(await count(`plantId=${other.plant.id}`)).toBe(1);
    expect(await count('state=open')).toBe(3);
    expect(await count('state=resolved&severity=critical')).toBe(4);
    expect(await count('needsAttention=false')).toBe(5);
    const assigned = await newMember(admin, 'operator', { plantIds: [other.plant.id] });
    expect(await count('', assigned)).toBe(1);
    expect(await count(`plantId=${plant.id}`, assigned)).toBe(0);
  });
});
