import { LIMITS } from '@biogas/core';
import type { FastifyContextConfig, FastifyRequest, RouteOptions } from 'fastify';
import type { Api } from './api';
import { type ApiError, unavailable } from './errors';

// What a request counts for at least. A body this small is bounded by the limit on connections while it arrives.
const SMALL_BYTES = 8 * 1024;
// Large bodies may fill only this part of a budget, so that backlogs cannot shut out live readings.
const LARGE_SHARE = 0.75;

const overloaded = (): ApiError => unavailable('The server is busy. Try again shortly.');

class Budget {
  private held = 0;

  constructor(private readonly bytes: number) {}

  take(bytes: number, ofBodyBytes: number): boolean {
    const ceiling = ofBodyBytes > LIMITS.bodyBytes ? this.bytes * LARGE_SHARE : this.bytes;
    if (this.held + bytes > ceiling) return false;
    this.held += bytes;
    return true;
  }

  give(bytes: number): void {
    this.held -= bytes;
  }
}

const receivedBytes = new WeakMap<FastifyRequest, number>();

const declaredBytes = ({ headers }: FastifyRequest): number =>
  headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);

/** Counts bytes as they come, not as they are declared, so that a sender that stalls holds only what it has sent. */
function countWhileArriving(request: FastifyRequest, budget: Budget): void {
  const { raw } = request;
  let held = 0;
  const release = (): void => {
    raw.off('data', count).off('end', release).off('close', release);
    receivedBytes.set(request, held);
    budget.give(held);
  };
  const count = ({ length }: Buffer): void => {
    if (budget.take(length, held + length)) return void (held += length);
    release();
    // Fastify's body reader then lets go of what it has, and answers.
    if (raw.listenerCount('error') > 0) raw.emit('error', overloaded());
  };
  raw.on('data', count).on('end', release).on('close', release);
}

/** Counts until the work is done, which may be after the sender has hung up. */
function countWhileHandled(handler: RouteOptions['handler'], budget: Budget): RouteOptions['handler'] {
  return async function (request, reply) {
    const bytes = Math.max(SMALL_BYTES, receivedBytes.get(request) ?? 0);
    if (!budget.take(bytes, bytes)) throw overloaded();
    try {
      return await handler.call(this, request, reply);
    } finally {
      budget.give(bytes);
    }
  };
}

/** Bounds the memory that requests hold. Collectors, people signed in and strangers cannot use up each other's share. */
export function shedOverload(api: Api): void {
  const ingest = new Budget(LIMITS.ingestBytesInFlight);
  const signedIn = new Budget(LIMITS.otherBytesInFlight);
  const strangers = new Budget(LIMITS.otherBytesInFlight);
  function budgetOf({ url, config }: { url?: string; config?: FastifyContextConfig }): Budget {
    if (url === '/ingest') return ingest;
    return (config?.access?.needs ?? 'anyone') === 'anyone' ? strangers : signedIn;
  }

  api.addHook('preParsing', (request, _reply, _payload, done) => {
    if (declaredBytes(request) > SMALL_BYTES) countWhileArriving(request, budgetOf(request.routeOptions));
    done();
  });
  api.addHook('onRoute', (route) => {
    // A busy server is still the one to send requests to, so /health is never shed.
    if (!route.config?.access || route.websocket || route.url === '/health') return;
    route.handler = countWhileHandled(route.handler, budgetOf(route));
  });
}
