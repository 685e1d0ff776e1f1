import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { HOUR } from '@biogas/core';
import { expect, test, vi } from 'vitest';
import { hashSecret } from '../../src/secrets';
import {
  client,
  iso,
  newMember,
  newOrganisation,
  newPlant,
  newWatchedPlant,
  sharedServer,
  signUp,
  until,
} from '../support';
import { readEveryTable } from './everyTable';
import { newEmail, PASSWORD } from './helpers';

const server = sharedServer();

// `unassigned` is an operator of another plant.
const CALLERS = ['noToken', 'noOrganisation', 'otherAdmin', 'unassigned', 'viewer', 'operator', 'admin'];
const anyone = (ok) => [ok, ok, ok, ok, ok, ok, ok];
const account = (ok) => [401, ok, ok, ok, ok, ok, ok];
const members = (ok) => [401, 403, ok, ok, ok, ok, ok];
const admins = (ok) => [401, 403, ok, 403, 403, 403, ok];
const ownAdmin = (ok) => [401, 403, 404, 403, 403, 403, ok];
const plantViewers = (ok) => [401, 404, 404, 404, ok, ok, ok];
const plantOperators = (ok) => [401, 404, 404, 404, 403, ok, ok];
const plantAdmin = (ok) => [401, 404, 404, 404, 403, 403, ok];

const TODAY = { periodStart: '2026-02-03', periodEnd: '2026-02-03' };
const NO_DATA = { periodStart: '2026-01-03', periodEnd: '2026-01-03' };
const MUTE = { until: '2026-02-04T12:00:00Z', reason: 'Service' };
const RULE = { condition: 'above', high: 99, delayMin: 0, severity: 'warning' };

async function newReport({ admin, plant }, period) {
  const { id } = await admin.post('/reports', { plantId: plant.id, type: 'compliance', ...period });
  await server().advance();
  await until(async () => (await admin.get(`/reports/${id}`)).status !== 'generating');
  return { id };
}

const plant = ({ plant }) => ({ id: plant.id });
const alert = ({ alert }) => ({ id: alert.id });
const spareMember = ({ spare }) => ({ id: spare.id });
const organisation = ({ admin }) => ({ id: admin.organisation.id });
const withBody = (target, body) => (world) => ({ ...target(world), body });
const body = (fields) => () => ({ body: fields });

/** Each route's status for each of CALLERS, and a function that gives its `id`, `query` and `body`. */
const ROUTES = {
  'GET /health': [anyone(200)],
  'GET /openapi.json': [anyone(200)],
  'POST /ingest': [anyone(401), body({ readings: [] })],
  'GET /live': [members(101)],

  'GET /auth/sign-up': [anyone(200)],
  'POST /auth/sign-up': [anyone(201), () => ({ body: { email: newEmail(), name: 'New', password: PASSWORD } })],
  'POST /auth/sign-in': [anyone(200), ({ admin: { email, password } }) => ({ body: { email, password } })],
  'POST /auth/reset': [anyone(422), ({ admin: { email } }) => ({ body: { email, code: 'A', password: PASSWORD } })],
  'POST /auth/sign-out': [account(204)],
  'GET /me': [account(200)],
  'PATCH /me': [account(200), body({ name: 'Renamed' })],
  'DELETE /me': [[401, 204, 204, 204, 204, 204, 409]],
  'POST /me/password': [account(204), (_, me) => ({ body: { currentPassword: me.password, password: PASSWORD } })],
  'PUT /me/push-token': [account(204), body({ pushToken: 'ExponentPushToken[x]' })],
  'DELETE /me/push-token': [account(204)],
  'POST /me/test-notification': [account(422)],
  'POST /me/test-mail': [members(503)],

  'POST /orgs': [[401, 201, 422, 422, 422, 422, 422], body({ name: 'New Gas', timeZone: 'UTC' })],
  'PATCH /orgs/{id}': [ownAdmin(200), withBody(organisation, { name: 'Renamed' })],
  'POST /orgs/{id}/deletion-request': [ownAdmin(201), withBody(organisation, { confirmName: 'Test Gas' })],
  'DELETE /orgs/{id}/deletion-request': [ownAdmin(204), organisation],
  'GET /invites': [admins(200)],
  'POST /invites': [admins(201), body({ email: newEmail(), role: 'admin' })],
  'DELETE /invites/{id}': [ownAdmin(204), ({ admin }) => admin.post('/invites', { email: newEmail(), role: 'viewer' })],
  'POST /invites/accept': [account(422), body({ code: 'A' })],
  'GET /members': [admins(200)],
  'PATCH /members/{id}': [ownAdmin(200), withBody(spareMember, { role: 'admin' })],
  'DELETE /members/{id}': [ownAdmin(204), spareMember],
  'POST /members/{id}/reset-code': [ownAdmin(201), spareMember],
  'DELETE /members/{id}/reset-code': [ownAdmin(204), spareMember],

  'GET /plants': [members(200)],
  'POST /plants': [admins(201), body({ name: 'New', siteCode: 'NEW', capacityNm3h: 1, purityThresholdPct: 96 })],
  'GET /plants/{id}': [plantViewers(200), plant],
  'PATCH /plants/{id}': [plantAdmin(200), withBody(plant, { name: 'Renamed' })],
  'DELETE /plants/{id}': [plantAdmin(204), ({ plant: { id, name } }) => ({ id, query: { confirmName: name } })],
  'POST /plants/{id}/ingest-key': [plantAdmin(201), plant],
  'GET /plants/{id}/parameters': [plantViewers(200), plant],
  'POST /plants/{id}/parameters': [
    plantAdmin(201),
    withBody(plant, { kind: 'custom', tag: 'N', unit: '%', optMin: 1 }),
  ],
  'PATCH /parameters/{id}': [plantAdmin(200), ({ ch4 }) => ({ id: ch4.id, body: { name: 'Renamed' } })],
  'DELETE /parameters/{id}': [plantAdmin(204), ({ ch4 }) => ch4],
  'GET /plants/{id}/unmapped-tags': [plantViewers(200), plant],
  'DELETE /plants/{id}/unmapped-tags': [plantAdmin(404), ({ plant: { id } }) => ({ id, query: { tag: 'NONE' } })],
  'GET /plants/{id}/equipment': [plantViewers(200), plant],
  'GET /plants/{id}/unmatched-equipment': [plantViewers(200), plant],
  'POST /plants/{id}/equipment': [plantAdmin(201), withBody(plant, { name: 'Flare', type: 'flare' })],
  'PATCH /equipment/{id}': [plantOperators(200), ({ dryer }) => ({ id: dryer.id, body: { status: 'fault' } })],
  'DELETE /equipment/{id}': [plantAdmin(204), ({ dryer }) => dryer],
  'GET /plants/{id}/dashboard': [plantViewers(200), plant],
  'GET /plants/{id}/sparklines': [plantViewers(200), plant],
  'GET /plants/{id}/readings': [
    plantViewers(200),
    ({ plant: { id }, ch4 }) => ({
      id,
      query: { parameterId: ch4.id, from: iso(server().now() - HOUR), to: iso(server().now()) },
    }),
  ],

  'GET /plants/{id}/rules': [plantViewers(200), plant],
  'POST /plants/{id}/rules': [
    plantOperators(201),
    ({ plant: { id }, ch4 }) => ({ id, body: { ...RULE, parameterId: ch4.id } }),
  ],
  'PATCH /rules/{id}': [plantAdmin(200), ({ rule }) => ({ id: rule.id, body: { delayMin: 5 } })],
  'DELETE /rules/{id}': [plantAdmin(204), ({ rule }) => rule],
  'GET /alerts': [members(200)],
  'GET /alerts/counts': [members(200)],
  'GET /alerts/{id}': [plantViewers(200), alert],
  'POST /alerts/{id}/acknowledge': [plantOperators(200), alert],
  'POST /alerts/acknowledge': [[401, 403, 200, 200, 403, 200, 200], ({ alert }) => ({ body: { ids: [alert.id] } })],
  'POST /alerts/{id}/notes': [plantOperators(200), withBody(alert, { note: 'Seen' })],
  'POST /plants/{id}/mutes': [plantOperators(201), withBody(plant, MUTE)],
  'DELETE /mutes/{id}': [plantOperators(204), ({ admin, plant }) => admin.post(`${plant.base}/mutes`, MUTE)],
  'POST /alerts/{id}/resolve': [plantOperators(200), alert],

  'GET /reports': [members(200)],
  'POST /reports': [
    [401, 403, 404, 404, 403, 201, 201],
    ({ plant: { id } }) => ({ body: { plantId: id, type: 'alarms', ...NO_DATA } }),
  ],
  'GET /reports/{id}': [plantViewers(200), ({ report }) => report],
  'GET /reports/{id}/file': [plantViewers(200), ({ report }) => ({ id: report.id, query: { format: 'pdf' } })],
  'DELETE /reports/{id}': [plantOperators(204), (world) => newReport(world, NO_DATA)],
  'POST /reports/{id}/retry': [plantOperators(200), (world) => newReport(world, NO_DATA)],
};

async function newWorld() {
  const admin = await newOrganisation(server());
  const watched = await newWatchedPlant(admin);
  await watched.plant.send({ CH4: 95 }, server().now() - 1000);
  const people = {
    noOrganisation: signUp(server()),
    otherAdmin: newOrganisation(server()),
    unassigned: newPlant(admin).then(({ id }) => newMember(admin, 'operator', { plantIds: [id] })),
    viewer: newMember(admin, 'viewer'),
    operator: newMember(admin, 'operator', { plantIds: [watched.plant.id] }),
    spare: newMember(admin, 'viewer'),
  };
  return {
    ...watched,
    ...Object.fromEntries(await Promise.all(Object.entries(people).map(async ([name, one]) => [name, await one]))),
    admin,
    noToken: client(server()),
    alert: (await watched.plant.alerts())[0],
    dryer: await admin.post(`${watched.plant.base}/equipment`, { name: 'Dryer', type: 'dryer' }),
  };
}

let readOnlyWorld;
function worldFor(method) {
  if (method !== 'GET') return newWorld();
  return (readOnlyWorld ??= newWorld().then(async (world) => ({ ...world, report: await newReport(world, TODAY) })));
}

function tryHandshake({ token }) {
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.from(randomUUID().slice(0, 16)).toString('base64'),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  return new Promise((resolve, reject) => {
    const answered = ({ statusCode, socket }) => {
      resolve({ status: statusCode, bytes: '' });
      socket.destroy();
    };
    request(`${server().url}/live`, { headers, agent: false }, answered)
      .on('upgrade', answered)
      .on('error', reject)
      .end();
  });
}

/** Sorted, since a table has no order of its own. */
async function everyRow() {
  const tables = Object.entries(await readEveryTable(server()));
  return tables.flatMap(([name, rows]) => rows.map((row) => name + JSON.stringify(row))).sort();
}

/** Makes the call as one whose session ends while it waits for its turn to write. */
async function withSessionEnding({ id, token }, call) {
  const { db } = server();
  const write = db.write.bind(db);
  const renameSession = (name) =>
    write((trx) => trx.updateTable('sessions').set({ id: name }).where('userId', '=', id).execute());
  const overtaken = vi.spyOn(db, 'write').mockImplementation((work) => {
    void renameSession('ended');
    return write(work);
  });
  const answer = await call().finally(() => overtaken.mockRestore());
  await renameSession(hashSecret(token));
  return answer;
}

test('the table has every route of the API description', async () => {
  const { paths } = await client(server()).get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(ROUTES).sort()).toEqual(described.sort());
});

test.each(Object.entries(ROUTES))('%s', async (route, [statuses, prepare = () => ({})]) => {
  const [method, template] = route.split(' ');
  const world = await worldFor(method);
  const expected = Object.fromEntries(CALLERS.map((name, index) => [name, statuses[index]]));
  const actual = {};
  const send = (caller, { id, query, body }) =>
    caller.try(method, `${template.replace('{id}', id)}?${new URLSearchParams(query)}`, body);
  async function callAs(name, call) {
    const answer = await (route === 'GET /live' ? tryHandshake(world[name]) : send(world[name], call));
    actual[name] = answer.status;
    if (name === 'otherAdmin') expect(String(answer.bytes)).not.toContain(world.admin.id);
    if (name === 'otherAdmin' || name === 'unassigned') expect(String(answer.bytes)).not.toContain(world.plant.id);
  }
  const stored = () => method !== 'GET' && everyRow();

  const refusedCall = await prepare(world, world.admin);
  await server().advance();
  const before = await stored();
  for (const name of CALLERS) if (expected[name] >= 400) await callAs(name, refusedCall);
  const writer = world[CALLERS.findLast((name) => expected[name] < 400)];
  if (method !== 'GET' && expected.noToken === 401 && writer) {
    const { status } = await withSessionEnding(writer, () => send(writer, refusedCall));
    expect(status, 'Access is checked again inside the write').toBe(401);
  }
  const after = await stored();
  for (const name of CALLERS) if (expected[name] < 400) await callAs(name, await prepare(world, world[name]));

  expect(actual).toEqual(expected);
  expect(after, 'A refusal changes nothing').toEqual(before);
});
