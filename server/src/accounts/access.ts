import { can, type Member, seesPlant } from '@biogas/core';
import type { FastifyRequest } from 'fastify';
import type { Queries } from '../db/tables';
import type { Api } from '../http/api';
import { ApiError, forbidden, notFound, unauthorised } from '../http/errors';
import { hashSecret } from '../secrets';
import type { Services } from '../services';
import { findCaller } from './sessions';

export type Membership = Pick<Member, 'id' | 'orgId' | 'role' | 'plantIds'>;

const PLANT_TABLES = {
  parameter: 'parameters',
  equipment: 'equipment',
  rule: 'rules',
  alert: 'alerts',
  report: 'reports',
} as const;
export type PlantResource = 'plant' | keyof typeof PLANT_TABLES;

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

/** The one place that decides who may call a route. It runs before the body is read. */
export function enforceAccess(api: Api, { db, clock }: Services): void {
  for (const property of ['caller', 'member', 'plantId']) api.decorateRequest(property);

  api.addHook('onRoute', ({ url, config }) => {
    if (!config?.access) throw new Error(`${url} does not say who may call it`);
  });

  api.addHook('onRequest', async (request) => {
    const { needs = 'administer', on } = request.routeOptions.config.access ?? {};
    if (needs === 'anyone') return;
    const token = tokenOf(request);
    const caller = token && (await findCaller(db, hashSecret(token), clock.now()));
    if (!caller) throw unauthorised();
    request.caller = caller;
    if (needs === 'account') return;

    const { member } = caller;
    if (!member) throw on ? notFound() : new ApiError(403, 'no_organisation', 'Create or join an organisation first');
    request.member = member;
    // What the caller may not see does not exist for them, whatever their role.
    if (on) request.plantId = await visiblePlantOf(db.read, member, on, (request.params as { id: string }).id);
    if (!can(member.role, needs)) throw forbidden();
  });
}
