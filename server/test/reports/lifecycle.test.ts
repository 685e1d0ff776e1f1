import { DAY, HOUR, LIMITS } from '@biogas/core';
import { expect, test } from 'vitest';
import { iso, newMember, newOrganisation, newPlant, ownServer, sharedServer, subscribe, until } from '../support';
import { at, DECEMBER, everyFiveMinutes, reportingPlant } from './helpers';

const server = sharedServer({ at: DECEMBER });
const JUNE_1 = at('2026-06-01T00:00:00Z');
const partsOf = ({ db }, report) =>
  db.read.selectFrom('reportParts').select('format').where('reportId', '=', report.id).execute();

test('a report is announced when asked for and when ready, and a viewer can fetch it', async () => {
  const { admin, plant, ask, download } = await reportingPlant(server());
  const viewer = await newMember(admin, 'viewer');
  await plant.send({ CH4: 97 }, JUNE_1);
  const live = await subscribe(viewer, [plant.id]);
  const report = await ask('compliance', '2026-06-01', '2026-06-30', { csv: undefined });
  expect(report).toMatchObject({ status: 'generating', fileUrl: null, summary: null, createdBy: admin.id });
  await server().advance();

  expect((await live.received('changed')).filter(({ topic }) => topic === 'reports')).toHaveLength(2);
  const [listed] = await viewer.get(`/reports?plantId=${plant.id}`);
  expect(listed).toMatchObject({ id: report.id, status: 'ready', error: null, csv: false, plantName: plant.name });
  expect(await viewer.get(listed.fileUrl)).toMatch(/^%PDF-/);
  expect((await download(report, 'csv')).body.error.code).toBe('no_csv');
  expect(await partsOf(server(), report)).toEqual([{ format: 'pdf' }]);
});

test('a period with no usable reading fails, and a retry works once there are some', async () => {
  const { admin, plant, make, download } = await reportingPlant(server());
  await plant.send({ CH4: 97 }, JUNE_1 - 1);
  await plant.send({ CH4: { value: 97, quality: 'bad' }, UNMAPPED: 1 }, JUNE_1 + HOUR);
  await plant.send({ CH4: 97 }, JUNE_1 + DAY);
  const report = await make('compliance', '2026-06-01');
  expect(report).toMatchObject({ status: 'failed', error: 'No data in this period', fileUrl: null, summary: null });
  expect((await download(report, 'pdf')).status).toBe(404);

  await plant.send({ CH4: 97 }, JUNE_1 + 2 * HOUR);
  await server().advance(HOUR);
  const retried = { id: report.id, createdAt: iso(Date.parse(report.createdAt) + HOUR), error: null };
  expect(await admin.post(`/reports/${report.id}/retry`)).toMatchObject({ ...retried, status: 'generating' });
  await server().advance();
  expect(await admin.get('/reports')).toMatchObject([{ ...retried, status: 'ready' }]);
});

test('a failed report can be removed, and one that was made cannot', async () => {
  const { admin, plant, make } = await reportingPlant(server());
  await plant.send({ CH4: 97 }, JUNE_1);
  const [made, failed] = [await make('compliance', '2026-06-01'), await make('compliance', '0001-01-01')];
  expect(failed.error).toBe('No data in this period');
  await admin.delete(`/reports/${failed.id}`);
  expect((await admin.try('DELETE', `/reports/${made.id}`)).status).toBe(409);
  expect(await admin.get('/reports')).toEqual([made]);
});

test('a period is refused until its first day has begun in the organisation’s zone', async () => {
  const tomorrowIn = async (timeZone) => (await reportingPlant(server(), { timeZone })).ask('alarms', '2026-12-02');
  await expect(tomorrowIn('Europe/Berlin')).rejects.toThrow(/422.*periodStart.*Must not be in the future/);
  expect((await tomorrowIn('Pacific/Kiritimati')).periodStart).toBe('2026-12-02');
  await expect((await reportingPlant(server())).ask('alarms', '9999-12-31')).rejects.toThrow(/422/);
});

test('a report never changes once made, and goes with its plant', async () => {
  const { admin, plant, make, download } = await reportingPlant(server(), { name: 'Before' });
  await plant.send({ CH4: 97 }, JUNE_1);
  const report = await make('compliance', '2026-06-01');
  const files = () => Promise.all(['pdf', 'csv'].map(async (format) => (await download(report, format)).bytes));
  const made = await files();

  await admin.patch(plant.base, { name: 'After', purityThresholdPct: 99 });
  await plant.send({ CH4: 90 }, JUNE_1 + HOUR);
  expect((await admin.try('POST', `/reports/${report.id}/retry`)).status).toBe(409);
  await server().advance();
  expect(await admin.get(`/reports/${report.id}`)).toEqual(report);
  expect(await files()).toEqual(made);

  await admin.delete(`${plant.base}?confirmName=After`);
  expect((await download(report, 'pdf')).status).toBe(404);
  await server().advance();
  expect(await partsOf(server(), report)).toEqual([]);
});

test('only those who operate a plant ask for its reports, and only those who see it list them', async () => {
  const { admin, plant, make } = await reportingPlant(server());
  const report = await make('alarms', '2026-06-01');
  const viewer = await newMember(admin, 'viewer');
  const elsewhere = await newMember(admin, 'operator', { plantIds: [(await newPlant(admin)).id] });
  const stranger = await newOrganisation(server());
  const request = { plantId: plant.id, type: 'alarms', periodStart: '2026-06-01', periodEnd: '2026-06-01' };
  const outcomes = async (member) => [
    (await member.try('POST', '/reports', request)).status,
    (await member.try('POST', `/reports/${report.id}/retry`)).status,
    (await member.get(`/reports?plantId=${plant.id}`)).length,
  ];
  expect(await Promise.all([viewer, elsewhere, stranger].map(outcomes))).toEqual([
    [403, 403, 1],
    [404, 404, 0],
    [404, 404, 0],
  ]);
  for (const periodEnd of ['2026-05-31', '2026-06-31', '2027-06-02']) {
    expect((await admin.try('POST', '/reports', { ...request, periodEnd })).status).toBe(422);
  }
});

test('an organisation past its limit of waiting reports is refused, and no other is', async () => {
  const own = await ownServer({ at: DECEMBER });
  const { admin, plant, make } = await reportingPlant(own);
  const failed = await make('alarms', '2026-06-01');
  await own.jobs.stop();
  const request = { plantId: plant.id, type: 'alarms', periodStart: '2026-06-01', periodEnd: '2026-06-01' };
  const answers = await Promise.all(
    Array.from({ length: LIMITS.reportsAtOnce + 2 }, () => admin.try('POST', '/reports', request)),
  );
  expect(answers.filter(({ status }) => status === 201)).toHaveLength(LIMITS.reportsAtOnce);

  const refused = await admin.try('POST', `/reports/${failed.id}/retry`);
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '5']);
  expect(refused.body.error.message).toContain('10 reports are already being made');
  expect((await (await reportingPlant(own)).ask('alarms', '2026-06-01')).status).toBe('generating');
});

test('a restart finishes a report that was being made, but not one that has been cut short three times', async () => {
  const own = await ownServer({ at: DECEMBER });
  const { admin, plant, ask, rowsOf } = await reportingPlant(own);
  await plant.sendAll(everyFiveMinutes(JUNE_1, JUNE_1 + DAY, { FLOW: 100 }));
  const begun = await ask('production', '2026-06-01');
  await until(() => own.db.read.selectFrom('reports').select('id').where('attempts', '>', 0).executeTakeFirst());
  await own.jobs.stop();
  const halfSaved = await ask('production', '2026-06-01');
  const doomed = await ask('production', '2026-06-01');
  await own.db.write(async (trx) => {
    const leftover = { reportId: halfSaved.id, format: 'csv', position: 7, data: Buffer.from('left over') };
    await trx.insertInto('reportParts').values(leftover).execute();
    await trx.updateTable('reports').set({ attempts: 3 }).where('id', '=', doomed.id).execute();
  });
  await own.restart();

  for (const report of [begun, halfSaved]) {
    expect((await rowsOf(report)).map((row) => row['Volume (Nm3)'])).toEqual(['2400', '2400', '', '']);
  }
  expect(await admin.get(`/reports/${doomed.id}`)).toMatchObject({
    status: 'failed',
    error: 'The server could not make this report',
  });
});
