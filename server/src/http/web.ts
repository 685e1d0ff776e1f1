import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from './api';
import { notFound, sendError } from './errors';

const NAMED_BY_CONTENT = /[\da-f]{32}/;
const FOR_A_YEAR = 'public, max-age=31536000, immutable';

/** Serves the web build of the app under /app/. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  await api.register(fastifyStatic, {
    root,
    prefix: '/app/',
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('cache-control', NAMED_BY_CONTENT.test(basename(path)) ? FOR_A_YEAR : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  for (const path of ['/', '/app']) api.get(path, (_request, reply) => reply.redirect('/app/'));
  api.setNotFoundHandler((request, reply) => {
    // The app's own screens have addresses, which must survive a reload.
    const isScreen = request.method === 'GET' && /^\/app\/[^.?]+(\?|$)/.test(request.url);
    return isScreen ? reply.sendFile('index.html') : sendError(reply, notFound());
  });
}
