import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { CLOSE_CODES, DAY, LIMITS } from '@biogas/core';
import { describe, expect, it, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { client, iso, newOrganisation, newPlant, newWatchedPlant, sharedServer, subscribe } from '../support';
import { lowerLimit } from './lowerLimit';
import { startUpload } from './upload';

// Readings a request and unmapped tags are tested with ingest, and the limits on reports and attempts with those.

const server = sharedServer();

async function scene() {
  const admin = await newOrganisation(server());
  return { admin, ...(await newWatchedPlant(admin)) };
}

describe('a body', () => {
  it('may be 5 MB at /ingest and 64 kB elsewhere, and not a byte more', async () => {
    const { admin, plant } = await scene();
    const ingest = (bytes) => plant.collector.try('POST', '/ingest', '[]'.padEnd(bytes));
    const patch = (bytes) => admin.try('PATCH', '/me', '{"name": "Ada"}'.padEnd(bytes));
    expect((await ingest(LIMITS.ingestBytes)).status).toBe(200);
    expect((await patch(LIMITS.bodyBytes)).status).toBe(200);
    const tooLarge = (limit) => ({ status: 413, body: { error: { message: expect.stringContaining(limit) } } });
    expect(await ingest(LIMITS.ingestBytes + 1)).toMatchObject(tooLarge('5120 kB'));
    expect(await patch(LIMITS.bodyBytes + 1)).toMatchObject(tooLarge('64 kB'));
  });

  it('that is too large is refused before its end, and its sender can finish writing and read why', async () => {
    const { plant } = await scene();
    const upload = startUpload(server(), '/ingest', { 'x-ingest-key': plant.ingestKey });
    const [error] = await Promise.all([
      new Promise((resolve) => upload.write(' '.repeat(4 * LIMITS.ingestBytes), resolve)),
      expect(upload.answer).resolves.toMatchObject({ status: 413, body: expect.stringContaining('too_large') }),
    ]);
    expect(error).toBeFalsy();
  });

  it('may hold only so many objects and lists', async () => {
    const { plant } = await scene();
    const post = (count) => plant.collector.try('POST', '/ingest', { readings: [], extra: Array(count - 3).fill({}) });
    expect((await post(LIMITS.jsonObjectsAndLists)).status).toBe(200);
    expect((await post(LIMITS.jsonObjectsAndLists + 1)).status).toBe(413);
  });

  it('may be nested 16 deep, and brackets in text do not count', async () => {
    const { plant } = await scene();
    const nested = (depth) => `{"readings": [], "extra": ${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;
    const post = (body) => plant.collector.try('POST', '/ingest', body);
    // Small bodies and large ones are measured in different ways.
    for (const bytes of [0, LIMITS.bodyBytes + 1]) {
      expect((await post(nested(LIMITS.jsonDepth).padEnd(bytes))).status).toBe(200);
      for (const depth of [LIMITS.jsonDepth + 1, 30_000, 2_000_000]) {
        const answer = await post(nested(depth).padEnd(bytes));
        expect(answer).toMatchObject({ status: 413, body: { error: { code: 'too_deep' } } });
      }
    }
    const tags = ['A\\', `"${'[{'.repeat(20)}`];
    expect((await post({ readings: tags.map((tag) => ({ tag, value: 1 })) })).body.unmapped).toEqual(tags);
  });
});

test('an answer lists the first 100 refusals, and a tag that is too long is refused alone', async () => {
  const { plant } = await scene();
  const tooLong = { tag: 'x'.repeat(LIMITS.tagLength + 1), value: 1 };
  const readings = [...Array(LIMITS.ingestListEntries + 1).fill(tooLong), { tag: 'CH4', value: 97 }];
  const { accepted, rejected } = await plant.collector.post('/ingest', { readings });
  expect([accepted, rejected.length]).toEqual([1, LIMITS.ingestListEntries]);
});

const signUp = (password) => client(server()).post('/auth/sign-up', { email: 'a@example.test', name: 'A', password });
async function acknowledge({ admin, plant }, note) {
  await plant.send({ CH4: 90 });
  return admin.post(`/alerts/${(await plant.alerts())[0].id}/acknowledge`, { note });
}

test.each([
  ['nameLength', ({ admin }, name) => newPlant(admin, { name })],
  ['tagLength', ({ plant }, tag) => plant.parameter(tag)],
  ['noteLength', acknowledge],
  ['passwordLength', (_, password) => signUp(password)],
])('text is taken up to its %s', async (limit, send) => {
  const given = await scene();
  await expect(send(given, 'x'.repeat(LIMITS[limit] + 1))).rejects.toThrow(new RegExp(`422 .*${LIMITS[limit]}`));
  await expect(send(given, 'x'.repeat(LIMITS[limit]))).resolves.toBeDefined();
});

test.each([
  ['plantsPerOrganisation', 1, ({ admin }) => newPlant(admin)],
  ['parametersPerPlant', 1, ({ plant }, n) => plant.parameter(`TAG${n}`)],
  ['rulesPerParameter', 1, ({ plant, ch4 }, n) => plant.rule(ch4, { low: n })],
  [
    'equipmentPerPlant',
    0,
    ({ admin, plant }, n) => admin.post(`${plant.base}/equipment`, { name: `E${n}`, type: 'dryer' }),
  ],
])('one more than %s is refused, with the limit', async (limit, existing, add) => {
  const given = await scene();
  lowerLimit(limit, 3);
  for (let n = existing; n < 3; n++) await add(given, n);
  await expect(add(given, 3)).rejects.toThrow(/422 .*at most 3 /);
});

test('pages, periods and charts are bounded', async () => {
  const { admin, plant, ch4 } = await scene();
  const now = server().now();
  expect((await admin.try('GET', `/alerts?limit=${LIMITS.alertsPerPage + 1}`)).status).toBe(422);
  await expect(plant.history(ch4, now - LIMITS.periodDays * DAY - 1, now)).rejects.toThrow('422');
  const { bucketSec } = await plant.history(ch4, now - LIMITS.periodDays * DAY, now, '&bucket=1');
  expect((LIMITS.periodDays * DAY) / 1000 / bucketSec).toBeLessThanOrEqual(LIMITS.chartPoints);
});

describe('a socket', () => {
  it('can subscribe to as many plants as there can be, and a frame past the limit closes it, with no log', async () => {
    const { admin, plant } = await scene();
    const live = await subscribe(admin, Array(LIMITS.plantsPerOrganisation).fill(plant.id));
    const logged = vi.spyOn(process.stdout, 'write');
    live.socket.send(' '.repeat(LIMITS.socketFrameBytes + 1));
    expect(await live.closed).toBe(1009);
    expect(logged).not.toHaveBeenCalled();
    logged.mockRestore();
  });

  it('past an account’s limit is closed, and the earlier ones stay', async () => {
    const { admin, plant } = await scene();
    lowerLimit('socketsPerAccount', 1);
    const first = await subscribe(admin, [plant.id]);
    const second = new WebSocket(`${server().url.replace('http', 'ws')}/live`, ['bearer', admin.token]);
    expect((await once(second, 'close'))[0]).toBe(CLOSE_CODES.tooManySockets);
    await plant.send({ CH4: 97 });
    expect(await first.received('reading')).toMatchObject([{ ts: iso(server().now()) }]);
  });
});

test.each(Object.entries(LIMITS))('the manual states %s', (name, value) => {
  const manual = readFileSync(new URL('../../../docs/limits.md', import.meta.url), 'utf8');
  const [, figure, unit] = new RegExp(`\\| ([\\d,]+) ?(kB|MB|s\\b)?[^|]*\\| \`${name}\``).exec(manual) ?? [];
  expect(Number(figure?.replaceAll(',', '')) * ({ kB: 1024, MB: 1024 ** 2, s: 1000 }[unit] ?? 1)).toBe(value);
});
