import { can, type Member, seesPlant } from '@biogas/core';
import type { FastifyRequest } from 'fastify';
import type { Queries } from '../db/tables';
import type { Api, PlantResource } from '../http/api';
import { ApiError, forbidden, notFound, unauthorised } from '../http/errors';
import { hashSecret } from '../secrets';
import type { Services } from '../services';
import { type Caller, findCaller, readCaller } from './sessions';

export type Membership = Pick<Member, 'id' | 'orgId' | 'role' | 'plantIds'>;

const PLANT_TABLES = {
  parameter: 'parameters',
  equipment: 'equipment',
  rule: 'rules',
  alert: 'alerts',
  mute: 'mutes',
  report: 'reports',
} as const;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set unless the route is for `anyone`. */
    caller: Caller;
    /** Set where the route needs a permission. */
    member: Membership;
    /** Set where the route is `on` something of a plant. */
    plantId: string;
    /** A caller's writes go through these two, which first check their access again and bring `member` up to date. */
    write: Services['db']['write'];
    change: Services['monitor']['change'];
  }
}

export async function visiblePlantIds(db: Queries, member: Omit<Membership, 'id'>): Promise<string[]> {
  const plants = await db
    .selectFrom('plants')
    .select('id')
    .where('orgId', '=', member.orgId)
    .where('deletedAt', 'is', null)
    .execute();
  return plants.map(({ id }) => id).filter((id) => seesPlant(member, id));
}

async function visiblePlantOf(db: Queries, member: Membership, resource: PlantResource, id: string): Promise<string> {
  if (!/^[\da-f-]{36}$/.test(id)) throw notFound();
  const plantId =
    resource === 'plant' ? id : db.selectFrom(PLANT_TABLES[resource]).select('plantId').where('id', '=', id);
  const plant = await db
    .selectFrom('plants')
    .select('id')
    .where('id', '=', plantId)
    .where('orgId', '=', member.orgId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!plant || !seesPlant(member, plant.id)) throw notFound();
  return plant.id;
}

// A browser cannot set a header on a socket, so it offers the token as a subprotocol.
function tokenOf({ headers }: FastifyRequest): string | undefined {
  const match =
    /^bearer +(\S+)$/i.exec(headers.authorization ?? '') ??
    /^bearer, *(\S+)$/.exec(headers['sec-websocket-protocol'] ?? '');
  return match?.[1];
}

/** Refuses the request unless `caller` may make it, and sets what they are and may reach on it. */
async function admit(db: Queries, request: FastifyRequest, caller: Caller | undefined): Promise<void> {
  const { needs = 'administer', on } = request.routeOptions.config.access ?? {};
  if (!caller) throw unauthorised();
  request.caller = caller;
  if (needs === 'anyone' || needs === 'account') return;

  const { member } = caller;
  if (!member) throw on ? notFound() : new ApiError(403, 'no_organisation', 'Create or join an organisation first');
  if (request.member && request.member.orgId !== member.orgId) throw forbidden();
  // In place, since by the time of its write a handler already holds this object.
  request.member = Object.assign(request.member ?? {}, member);
  // What the caller may not see does not exist for them, whatever their role.
  if (on) request.plantId = await visiblePlantOf(db, member, on, (request.params as { id: string }).id);
  if (!can(member.role, needs)) throw forbidden();
}

/**
 * The one place that decides who may call a route. It does so before the body is read, and again inside
 * the request's `write` or `change`, since the caller may have lost their access in between.
 */
export function enforceAccess(api: Api, { db, clock, monitor }: Services): void {
  for (const property of ['caller', 'member', 'plantId', 'write', 'change']) api.decorateRequest(property);

  api.addHook('onRoute', ({ url, config }) => {
    if (!config?.access) throw new Error(`${url} does not say who may call it`);
  });

  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.access?.needs === 'anyone') return;
    const token = tokenOf(request);
    if (!token) throw unauthorised();
    const sessionId = hashSecret(token);
    await admit(db.read, request, await findCaller(db, sessionId, clock.now()));

    const admitAgain = async (trx: Queries): Promise<void> =>
      admit(trx, request, await readCaller(trx, sessionId, clock.now()));
    request.write = (work) => db.write((trx, outcome) => admitAgain(trx).then(() => work(trx, outcome)));
    request.change = (plantIds, edit) =>
      monitor.change(plantIds, (commit) => admitAgain(commit.trx).then(() => edit(commit)));
  });
}
