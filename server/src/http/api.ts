import type { Permission } from '@biogas/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Membership, PlantResource } from '../accounts/access';
import type { Caller } from '../accounts/sessions';
import type { Database } from '../db/database';
import type { Monitor } from '../monitor/monitor';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** `anyone` needs no token, and `account` no organisation. `on` is what the route's `:id` names. */
export interface RouteAccess {
  needs: 'anyone' | 'account' | Permission;
  on?: PlantResource;
}

/** Every API route must state this as its `config`. `accounts/access.ts` enforces it. */
export function access(needs: RouteAccess['needs'], on?: PlantResource): { access: RouteAccess } {
  return { access: { needs, on } };
}

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  interface FastifyRequest {
    /** Set unless the route is for `anyone`. */
    caller: Caller;
    /** Set where the route needs a permission. */
    member: Membership;
    /** Set where the route is `on` something of a plant. */
    plantId: string;
    /** A caller's writes go through these two, which first check their access again and bring `member` up to date. */
    write: Database['write'];
    change: Monitor['change'];
  }
}
