import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { MINUTE, SECOND } from '@biogas/core';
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

  it('has its waiting push sent, and no other', async () => {
    const { push } = await upgraded();
    const { id } = V1.alerts.find(({ plantName, severity }) => plantName === 'Waiting' && severity === 'critical');
    expect(push.sent).toMatchObject([{ to: V1.phone, data: { alertId: id } }]);
  });

  it('has its live alerts go on from where they were', async () => {
    const { server, send, unanswered } = await upgraded();
    await send('Alerts', { ACKED: 14, OPEN: 0.4 });
    await server.advance(2 * MINUTE);
    await send('Alerts', { ACKED: 0.5, OPEN: 0.4 });
    expect(await unanswered()).toEqual(['ACKED critical', 'LATE critical', 'OPEN critical', 'P critical']);
  });
});
