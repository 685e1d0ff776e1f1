import helmet from 'helmet';
import type { Config } from '../config';
import type { Api } from './api';

const SELF = "'self'";

export function addSecurityHeaders(api: Api, { TLS_CERT, TRUST_PROXY }: Config): void {
  const encrypted = Boolean(TLS_CERT ?? TRUST_PROXY);
  const addHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // React Native for the web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        // Reports are downloaded, then previewed from memory.
        connectSrc: [SELF, 'blob:'],
        frameSrc: ['blob:'],
        objectSrc: ['blob:'],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
    // Over plain HTTP, browsers ignore these and complain.
    strictTransportSecurity: encrypted && { includeSubDomains: false },
    crossOriginOpenerPolicy: encrypted,
    originAgentCluster: encrypted,
  });
  api.addHook('onRequest', (request, reply, done) => {
    // Collectors are not browsers, and some pay for each byte.
    if (request.url === '/ingest') return done();
    reply.raw.setHeader('cache-control', 'no-store');
    addHeaders(request.raw, reply.raw, () => done());
  });
}
