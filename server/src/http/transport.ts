import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { isLoopback, isWithin, LOOPBACK } from '../addresses';
import { type Config, StartupError } from '../config';
import type { Api } from './api';
import { ApiError } from './errors';

export function refusePlainHttpBeyondLoopback({ HOST, TLS_CERT, TRUST_PROXY }: Config): void {
  if (isLoopback(HOST) || TLS_CERT || TRUST_PROXY) return;
  throw new StartupError(
    `HOST is ${HOST}, so passwords and readings would cross the network unencrypted.\n` +
      'Set TLS_CERT and TLS_KEY, or put a proxy that ends TLS in front and give its address in TRUST_PROXY.',
  );
}

/** Where only the proxy encrypts, a request that has gone round it is refused. */
export function refuseRequestsAroundProxy(api: Api, { HOST, TLS_CERT, TRUST_PROXY }: Config): void {
  if (!TRUST_PROXY || TLS_CERT || isLoopback(HOST)) return;
  const isTrusted = isWithin([...TRUST_PROXY, ...LOOPBACK]);
  api.addHook('onRequest', ({ url, socket }, _reply, done) => {
    if (url === '/health' || isTrusted(socket.remoteAddress ?? '')) return done();
    done(new ApiError(403, 'not_encrypted', `Use the https address. ${socket.remoteAddress} is not in TRUST_PROXY.`));
  });
}

export function readCertificate({ TLS_CERT, TLS_KEY }: Config): { cert: Buffer; key: Buffer } | null {
  if (!TLS_CERT || !TLS_KEY) return null;
  try {
    const pair = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new StartupError(
      `Cannot use TLS_CERT and TLS_KEY: ${(error as Error).message}\n` +
        'They must name PEM files that this user can read: the certificate chain, and its key with no passphrase.',
    );
  }
}
