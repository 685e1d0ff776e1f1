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

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type PlantResource = 'plant' | 'parameter' | 'equipment' | 'rule' | 'alert' | 'mute' | 'report';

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
}

/** A `serializerCompiler` for answers that would take as long to check against their schema as to make. */
export const unchecked = (): ((answer: unknown) => string) => JSON.stringify;
