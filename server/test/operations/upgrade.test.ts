import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY, HOUR, MINUTE, SECOND } from '@biogas/core';
import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { restore } from '../../src/commands/restore';
import { copyFileToPostgres } from '../../src/db/copy';
import { migrate } from '../../src/db/migrate';
import { connectPostgres } from '../../src/db/postgres';
import { sqliteFile } from '../../src/db/sqliteFolder';
import { client, iso, ownServer, startPushService } from '../support';
import { scratchFolder } from '../support/command';

// What the first release stored, and what it answered about that. released/makeVersion1.ts made both.
const released = (name) => readFileSync(join(import.meta.dirname, 'released', name));
const V1 = JSON.parse(released('version1.json'));

function unpack(file = join(scratchFolder(), 'version1.db')) {
  writeFileSync(file, gunzipSync(released('version1.db.gz')));
  return file;
}

/** Leaves the database as the first release had it, so that the server itself must migrate it. */
async function inPlace({ DATABASE_URL, DATA_DIR }) {
  if (!DATABASE_URL) return unpack(sqliteFile(DATA_DIR));
  const db = connectPostgres(DATABASE_URL, 1);
  await migrate(db, 'postgres', '006-reports');
  await db.transaction().execute((trx) => copyFileToPostgres(unpack(), trx, false));
  await db.destroy();
}

async function upgraded(prepare = inPlace) {
  const push = await startPushService();
  onTestFinished(() => push.stop());
  const server = await ownServer({ at: V1.now + SECOND, env: { PUSH_URL: push.url }, prepare });
  await server.advance();
  const operator = client(server, { authorization: `Bearer ${V1.tokens.operator}` });
  const send = (plant, values) =>
    client(server, { 'x-ingest-key': V1.plants[plant].ingestKey }).post('/ingest', {
      ts: iso(server.now()),
      readings: Object.entries(values).map(([tag, value]) => ({ tag, value })),
    });
  const unanswered = async () =>
    (await operator.get('/alerts?needsAttention=true')).items
      .map(({ parameterName, severity }) => `${parameterName} ${severity}`)
      .sort();
  return { push, server, operator, send, unanswered };
}

describe('what the first release stored', () => {
  it.each([
    ['in place', inPlace],
    ['as a backup', (settings) => restore(settings, unpack(), { replace: false })],
  ])('opens whole %s', async (_, prepare) => {
    const { operator, unanswered } = await upgraded(prepare);
    for (const { needsAttention, ...alert } of V1.alerts) {
      const isAnsweredWithItsCritical = alert.parameterName === 'ACKED' && alert.severity === 'warning';
      const now = await operator.get(`/alerts/${alert.id}`);
      expect(now).toMatchObject(isAnsweredWithItsCritical ? { state: 'acknowledged', ackNote: 'On my way' } : alert);
      expect(now.ownerName).toBe(alert.ownerId && 'Olu');
    }
    // Not the covered warnings, nor the late alert of a month ago.
    expect(await unanswered()).toEqual(['LATE critical', 'OPEN critical', 'P critical']);
    expect(await operator.get(`/reports/${V1.report.id}`)).toMatchObject(V1.report);
    expect((await operator.get(`/reports/${V1.report.id}/file`)).slice(0, 5)).toBe('%PDF-');
  });

  it('gives a mended parameter its present tag’s readings, on its tile and in its figures', async () => {
    const { server, operator, send } = await upgraded();
    const base = `/plants/${V1.plants.Figures.id}`;
    const [methane] = await operator.get(`${base}/parameters`);
    expect(methane).toMatchObject({ tag: 'AT101', latest: { value: 97.4 } });
    const span = `from=${iso(V1.now - 3 * DAY)}&to=${iso(V1.now)}`;
    const { stats } = await operator.get(`${base}/readings?parameterId=${methane.id}&${span}&bucket=3600`);
    expect(stats).toMatchObject({ count: 289, min: 97.4, max: 97.4 });

    const day = { periodStart: '2026-02-02', periodEnd: '2026-02-02' };
    const { id } = await operator.post('/reports', { plantId: V1.plants.Figures.id, type: 'compliance', ...day });
    await server.advance();
    expect((await operator.get(`/reports/${id}`)).summary.aboveThresholdPct).toBe(100);
    expect(await send('Figures', { AT001: 55, AT101: 97.4 })).toMatchObject({ accepted: 1, unmapped: ['AT001'] });
  });

  it('has its waiting push sent, and no other', async () => {
    const { push } = await upgraded();
    const { id } = V1.alerts.find(({ plantName, severity }) => plantName === 'Waiting' && severity === 'critical');
    expect(push.sent).toMatchObject([{ to: V1.phone, data: { alertId: id } }]);
  });

  it('goes on reminding of the critical alert that it had pushed', async () => {
    const { push, server } = await upgraded();
    await server.advance(10 * MINUTE);
    const titles = push.sent.slice(1).map(({ title }) => title);
    expect(titles.sort()).toEqual(['Alerts', 'Waiting'].map((plant) => `Critical, not yet acknowledged: ${plant}`));
  });

  it('leaves a failed read of the flow out of the day’s volume, though it was in the summaries', async () => {
    const { operator } = await upgraded();
    const day = `from=2026-02-01T23:00:00Z&to=2026-02-02T23:00:00Z&parameterId=${V1.parameters.flow}`;
    const { stats } = await operator.get(`/plants/${V1.plants.Figures.id}/readings?${day}`);
    expect(stats).toMatchObject({ count: 287, max: 500 });
    const { producedPeriodNm3 } = await operator.get(`/plants/${V1.plants.Figures.id}/dashboard?period=7d`);
    expect(producedPeriodNm3).toBeCloseTo(24 * 500);
  });

  it('holds a slow sensor’s last value for longer than its summaries had it', async () => {
    // The first release made the same summaries whatever the interval was.
    const file = unpack();
    new Sqlite(file).exec(`update parameters set "intervalMin" = 180 where tag = 'FT1'`).close();
    const { operator } = await upgraded((settings) => restore(settings, file, { replace: false }));
    const lastReading = Date.parse('2026-02-02T23:00:00Z');
    const span = `from=${iso(lastReading)}&to=${iso(lastReading + 12 * HOUR)}&bucket=3600`;
    const history = `/plants/${V1.plants.Figures.id}/readings?parameterId=${V1.parameters.flow}&${span}`;
    expect((await operator.get(history)).stats.coveragePct).toBe(50);
  });

  it('keeps the latest value of each tag of a large plant', async () => {
    const file = unpack();
    const db = new Sqlite(file);
    const seq = db.prepare('select seq from plants where id = ?').pluck().get(V1.plants.Alerts.id);
    let signals = db.prepare('select signals from plantStates where plantSeq = ?').pluck().get(seq);
    const tags = Array.from({ length: 70 }, (_, index) => ({ tag: `X${index}`, value: index / 2, ts: V1.now - index }));
    for (const { tag, value, ts } of tags) {
      db.prepare('insert into channels values (?, ?, ?, null)').run(seq, signals.length / 56, tag);
      signals = Buffer.concat([signals, Buffer.from(Float64Array.of(ts, value, 0, ts, value, ts, ts).buffer)]);
    }
    db.prepare('update plantStates set signals = ? where plantSeq = ?').run(signals, seq);
    db.close();

    const { operator, send } = await upgraded((settings) => restore(settings, file, { replace: false }));
    const expected = tags.map(({ tag, value, ts }) => ({ tag, lastValue: value, lastSeenAt: iso(ts) }));
    const listed = () => operator.get(`/plants/${V1.plants.Alerts.id}/unmapped-tags`);
    expect(await listed()).toEqual(expected);
    await send('Alerts', { OPEN: 0.4 });
    expect(await listed()).toEqual(expected);
  });

  it('has its live alerts go on from where they were', async () => {
    const { server, send, unanswered } = await upgraded();
    await send('Alerts', { ACKED: 14, OPEN: 0.4 });
    await server.advance(2 * MINUTE);
    await send('Alerts', { ACKED: 0.5, OPEN: 0.4 });
    expect(await unanswered()).toEqual(['ACKED critical', 'LATE critical', 'OPEN critical', 'P critical']);
  });
});
