import { HOUR, MINUTE } from '@biogas/core';
import { describe, expect, it } from 'vitest';
import { iso, newMember, newOrganisation, newPlant, newWatchedPlant, sharedServer } from '../support';

const server = sharedServer();
async function setUp() {
  const admin = await newOrganisation(server());
  return { admin, plant: await newPlant(admin), now: server().now() };
}
const refusalAt = (field) => new RegExp(`422.*"fields":\\{"${field}"`);

describe('plants', () => {
  it('shows the ingest key on creation only', async () => {
    const { admin, plant } = await setUp();
    expect(plant.ingestKey).toMatch(/^[\w-]{43}$/);
    expect(JSON.stringify([await plant.read(), await admin.get('/plants')])).not.toMatch(/ingestKey|hash/i);
  });

  it('changes only the fields given, and reads a decimal comma', async () => {
    const { admin, plant } = await setUp();
    await admin.patch(plant.base, { lat: '52,5', lng: '−3.25', standardName: 'EN 16723-1' });
    expect(await admin.patch(plant.base, { name: 'New' })).toMatchObject({
      name: 'New',
      lat: 52.5,
      lng: -3.25,
      standardName: 'EN 16723-1',
    });
  });

  it('refuses a site code in use, half a location and an ambiguous number', async () => {
    const { admin, plant } = await setUp();
    await expect(newPlant(admin, { siteCode: plant.siteCode.toLowerCase() })).rejects.toThrow(refusalAt('siteCode'));
    await expect(admin.patch(plant.base, { lat: 50 })).rejects.toThrow(refusalAt('lng'));
    await expect(newPlant(admin, { capacityNm3h: '1,234' })).rejects.toThrow(/ambiguous/);
  });

  it('deletes a plant by its typed name, with all its data and none of its neighbour’s', async () => {
    const admin = await newOrganisation(server());
    const [gone, kept] = [await newWatchedPlant(admin), await newWatchedPlant(admin)];
    const now = server().now();
    const rows = Array.from({ length: 4500 }, (_, i) => [now - i * 2000, { CH4: 95 }]).reverse();
    for (const { plant } of [gone, kept]) await plant.sendAll(rows);
    await server().advance();
    const { read } = server().db;
    const { seq } = await read.selectFrom('plants').select('seq').where('id', '=', gone.plant.id).executeTakeFirst();

    await expect(admin.delete(`${gone.plant.base}?confirmName=other`)).rejects.toThrow(refusalAt('confirmName'));
    await admin.delete(`${gone.plant.base}?confirmName=${gone.plant.name}`);
    expect((await admin.try('GET', gone.plant.base)).status).toBe(404);
    expect((await gone.plant.collector.try('POST', '/ingest', {})).status).toBe(401);
    expect((await admin.get('/alerts')).items).toMatchObject([{ plantId: kept.plant.id }]);

    await server().advance();
    for (const table of ['readings', 'readingHours', 'summaries', 'channels', 'plantStates']) {
      expect(await read.selectFrom(table).select('plantSeq').where('plantSeq', '=', seq).execute()).toEqual([]);
    }
    expect((await kept.plant.history(kept.ch4, now - 3 * HOUR, now + 1)).stats.count).toBe(4500);
  });
});

describe('parameters', () => {
  it('refuses an optimal min below the alarm min, on creation and on change', async () => {
    const { admin, plant } = await setUp();
    await expect(plant.parameter('A', { optMin: 93, alarmMin: 94 })).rejects.toThrow(refusalAt('optMin'));
    const { id } = await plant.parameter('A', { optMin: 96, alarmMin: 94 });
    await expect(admin.patch(`/parameters/${id}`, { optMin: 93 })).rejects.toThrow(refusalAt('optMin'));
  });

  it('has unique tags, and one of each kind that the figures use, in its unit', async () => {
    const { plant } = await setUp();
    expect((await plant.parameter('A', { kind: 'ch4' })).name).toBe('Methane (CH₄)');
    await expect(plant.parameter(' a ')).rejects.toThrow(refusalAt('tag'));
    await expect(plant.parameter('B', { kind: 'ch4' })).rejects.toThrow(/custom/);
    await expect(plant.parameter('B', { kind: 'raw_flow', unit: 'kg/h' })).rejects.toThrow(refusalAt('unit'));
    expect((await plant.parameter('B', { kind: 'raw_flow', unit: 'Nm3/h' })).kind).toBe('raw_flow');
  });

  it('adopts an unmapped tag’s history and current value', async () => {
    const { admin, plant, now } = await setUp();
    await plant.sendAll([
      [now - 3 * HOUR, { CH4: 97 }],
      [now, { CH4: 95 }],
    ]);
    await server().advance();
    expect(await admin.get(`${plant.base}/unmapped-tags`)).toEqual([
      { tag: 'CH4', lastValue: 95, lastSeenAt: iso(now) },
    ]);

    const ch4 = await plant.parameter('ch4', { rangeAlerts: true });
    expect(ch4.latest.value).toBe(95);
    expect((await plant.history(ch4, now - 24 * HOUR, now + 1, '&bucket=3600')).stats.count).toBe(2);
    expect(await plant.read()).toMatchObject({ status: 'online', openAlerts: 1 });
    expect(await admin.get(`${plant.base}/unmapped-tags`)).toEqual([]);
  });

  it('keeps the history of both tags when its tag changes, and frees the old one', async () => {
    const { admin, plant, now } = await setUp();
    const parameter = await plant.parameter('OLD', { rangeAlerts: true });
    await plant.sendAll([
      [now - 3 * HOUR, { OLD: 97 }],
      [now - 2 * HOUR, { OLD: 98, NEW: 50 }],
      [now - MINUTE, { NEW: 95 }],
    ]);
    await server().advance();

    expect((await admin.patch(`/parameters/${parameter.id}`, { tag: 'NEW' })).latest.value).toBe(95);
    expect(await plant.alerts()).toMatchObject([{ peakValue: 95 }]);
    expect(await plant.send({ NEW: 1 }, now - 3 * HOUR)).toMatchObject({ duplicates: 1 });
    expect(await plant.send({ OLD: 1 })).toMatchObject({ accepted: 0, unmapped: ['OLD'] });
    await server().advance();
    expect((await plant.history(parameter, now - 24 * HOUR, now + 1, '&bucket=3600')).stats).toMatchObject({
      count: 3,
      min: 95,
      max: 98,
    });
  });

  it('takes its name from its tag or kind until it is given one', async () => {
    const { admin, plant } = await setUp();
    const { id } = await plant.parameter('MISTYPED');
    const nameAfter = async (change) => (await admin.patch(`/parameters/${id}`, change)).name;
    expect(await nameAfter({ tag: 'PT201' })).toBe('PT201');
    expect(await nameAfter({ kind: 'ch4' })).toBe('Methane (CH₄)');
    await nameAfter({ name: 'Outlet' });
    expect(await nameAfter({ kind: 'custom', tag: 'PT202' })).toBe('Outlet');
  });

  it('keeps its last value when its tag changes to one that has not reported', async () => {
    const { admin, plant } = await setUp();
    const parameter = await plant.parameter('OLD');
    await plant.send({ OLD: 97 });
    expect((await admin.patch(`/parameters/${parameter.id}`, { tag: 'NEW' })).latest.value).toBe(97);
  });
});

describe('equipment', () => {
  it('follows the collector, except for late messages and while overridden', async () => {
    const { admin, plant, now } = await setUp();
    const operator = await newMember(admin, 'operator');
    const { id } = await admin.post(`${plant.base}/equipment`, { name: 'Flare', type: 'flare' });
    const report = (status, ts) => plant.collector.post('/ingest', { ts, equipment: [{ name: 'Flare', status }] });
    const read = async () => (await admin.get(`${plant.base}/equipment`))[0];

    await report('running', now - MINUTE);
    await report('fault', now - 2 * MINUTE);
    expect((await read()).status).toBe('running');

    await operator.patch(`/equipment/${id}`, { status: 'maintenance', note: 'New igniter' });
    await report('standby', now);
    expect(await read()).toMatchObject({
      status: 'maintenance',
      statusSource: 'manual',
      collectorStatus: 'standby',
      note: 'New igniter',
    });
    expect(await operator.patch(`/equipment/${id}`, { status: null })).toMatchObject({
      status: 'standby',
      statusSource: 'collector',
      note: null,
    });
    expect((await operator.try('PATCH', `/equipment/${id}`, { name: 'Mine' })).status).toBe(403);
  });

  it('keeps a note for as long as the override that it explains', async () => {
    const { admin, plant } = await setUp();
    const { id } = await admin.post(`${plant.base}/equipment`, { name: 'Dryer', type: 'dryer' });
    const noteAfter = async (change) => (await admin.patch(`/equipment/${id}`, change)).note;
    await noteAfter({ status: 'maintenance', note: 'Oil change' });
    expect([await noteAfter({ name: 'Dryer 1' }), await noteAfter({ status: 'fault' })]).toEqual(['Oil change', null]);
  });

  it('can be linked from its own plant’s parameters, until it is deleted', async () => {
    const { admin, plant } = await setUp();
    const { id: equipmentId } = await admin.post(`${plant.base}/equipment`, { name: 'Dryer', type: 'dryer' });
    await expect((await newPlant(admin)).parameter('A', { equipmentId })).rejects.toThrow(refusalAt('equipmentId'));
    expect((await plant.parameter('A', { equipmentId })).equipmentId).toBe(equipmentId);
    await admin.delete(`/equipment/${equipmentId}`);
    expect(await admin.get(`${plant.base}/parameters`)).toMatchObject([{ equipmentId: null }]);
  });
});
