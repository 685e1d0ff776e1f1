import { can, currentValue, floorTo, HOUR, MINUTE, seesPlant, toIso } from '@biogas/core';
import { newId } from './builders';
import { PASSWORD, USERS } from './users';

/** Throw it from a route's handler. */
export function refusal(status: number, message = 'Refused', fields?: Record<string, string>) {
  return { status, data: { error: { code: 'refused', message, fields } } };
}

function found(list, id) {
  const item = list.find((other) => other.id === id);
  if (!item) throw refusal(404, 'Not found');
  return item;
}

function allowed(permission, handler) {
  return (call) => {
    if (!can(call.me.member.role, permission)) throw refusal(403, 'Your role does not allow this');
    return handler(call);
  };
}

function addAccountRoutes(server) {
  server.on('GET /auth/sign-up', () => ({ signUp: 'invite', hasAccounts: true }));
  server.on('POST /auth/sign-in', ({ body }) => {
    const user = Object.keys(USERS).find((name) => USERS[name].user.email === body.email.toLowerCase());
    if (!user || body.password !== PASSWORD) throw refusal(401, 'Wrong e-mail or password');
    return { token: server.issueToken(user) };
  });
  server.on('POST /auth/sign-out', ({ token }) => void server.tokens.set(token, null));
  server.on('GET /me', ({ me }) => me);
  server.on('PATCH /me', ({ me, body }) => {
    Object.assign(me.member, body);
    me.user.name = me.member.name;
    return me;
  });
  server.on('PUT /me/push-token', ({ me, body }) => void (me.member.pushToken = body.pushToken));
  server.on('DELETE /me/push-token', ({ me }) => void (me.member.pushToken = null));
  server.on('POST /me/test-notification', () => {});
  server.on('POST /orgs', ({ me, body }) => {
    me.organisation = { ...USERS.admin.organisation, ...body };
    me.member = { ...USERS.admin.member, ...me.user, userId: me.user.id };
    return me.organisation;
  });
  server.on('GET /members', () => Object.values(server.users).flatMap(({ member }) => member ?? []));
  server.on('GET /invites', () => server.invites);
}

function addPlantRoutes(server) {
  const ofPlant = (list, plantId) => list.filter((item) => item.plantId === plantId);
  function view(plant) {
    const purityParameter = ofPlant(server.parameters, plant.id).find(({ kind }) => kind === 'ch4') ?? null;
    const openAlerts = ofPlant(server.alerts, plant.id).filter(({ state }) => state !== 'resolved').length;
    const purity = currentValue(purityParameter?.latest ?? null, null, server.now());
    return { ...plant, purityParameter, purity, openAlerts };
  }
  const key = { ingestKey: 'test-ingest-key', ingestUrl: null };

  server.on('GET /plants', ({ me }) => server.plants.filter(({ id }) => seesPlant(me.member, id)).map(view));
  server.on(
    'POST /plants',
    allowed('administer', ({ body }) => ({ ...server.addPlant(body), ...key })),
  );
  server.on(
    'POST /plants/:id/ingest-key',
    allowed('administer', () => key),
  );
  for (const list of ['parameters', 'rules', 'equipment']) {
    server.on(`GET /plants/:id/${list}`, ({ id }) => ofPlant(server[list], found(server.plants, id).id));
  }
  for (const list of ['plants', 'parameters', 'rules', 'equipment']) {
    const remove = ({ id }) => void (server[list] = server[list].filter((item) => item.id !== id));
    server.on(
      `PATCH /${list}/:id`,
      allowed('operate', ({ id, body }) => Object.assign(found(server[list], id), body)),
    );
    server.on(`DELETE /${list}/:id`, allowed('operate', remove));
  }
  server.on(
    'POST /plants/:id/parameters',
    allowed('administer', ({ id, body }) => server.addParameter({ id }, { ...body, name: body.name ?? body.tag })),
  );
  server.on(
    'POST /plants/:id/rules',
    allowed('operate', ({ id, body, me }) => {
      const rule = { ...body, id: newId(), plantId: id, ownerId: body.plantWide ? null : me.user.id, fromRange: null };
      server.rules.push(rule);
      return rule;
    }),
  );
  server.on('GET /plants/:id/unmapped-tags', () => server.unmappedTags);
  server.on('GET /plants/:id/sparklines', () => ({ from: toIso(floorTo(server.now() - HOUR, MINUTE)), series: [] }));
  server.on('GET /plants/:id/dashboard', ({ id }) => {
    const { purity, lastReadingAt } = view(found(server.plants, id));
    const equipment = ofPlant(server.equipment, id);
    return { purity, lastReadingAt, equipment, computedAt: toIso(server.now()), ...server.dashboard };
  });
  server.on('GET /plants/:id/readings', ({ params }) => {
    const { latest } = found(server.parameters, params.parameterId);
    const value = latest?.value ?? null;
    const figures = { min: value, max: value, mean: value };
    const points = value === null ? [] : [{ ts: latest.ts, ...figures }];
    return { bucketSec: 60, points, stats: { ...figures, count: points.length, inOptimalPct: null, coveragePct: 0 } };
  });
  server.on('GET /reports', () => server.reports);
}

function addAlertRoutes(server) {
  const visible = (me) => server.alerts.filter(({ plantId }) => seesPlant(me.member, plantId));
  server.on('GET /alerts/:id', ({ id, me }) => found(visible(me), id));
  server.on('GET /alerts', ({ me, params: { cursor, limit = 50, ...filter } }) => {
    const all = visible(me).filter((alert) =>
      Object.entries(filter).every(([field, value]) => value === undefined || alert[field] === value),
    );
    all.sort((a, b) => b.startedAt.localeCompare(a.startedAt));
    const start = all.findIndex(({ id }) => id === cursor) + 1;
    const items = all.slice(start, start + limit);
    return { items, nextCursor: start + limit < all.length ? items.at(-1).id : null };
  });
  server.on(
    'POST /alerts/acknowledge',
    allowed('operate', ({ me, body }) => ({
      items: visible(me)
        .filter(({ id }) => body.ids.includes(id))
        .map((alert) => server.acknowledge(alert, me, body)),
    })),
  );
  server.on(
    'POST /alerts/:id/notes',
    allowed('operate', ({ id, me, body }) => server.addNote(found(visible(me), id), me, body)),
  );
  server.on(
    'POST /alerts/:id/resolve',
    allowed('operate', ({ id, me, body }) => server.resolve(found(visible(me), id), me, body)),
  );
}

export function addRoutes(server) {
  addAccountRoutes(server);
  addPlantRoutes(server);
  addAlertRoutes(server);
}
