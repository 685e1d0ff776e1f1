import fastifyStatic from '@fastify/static';
import type { Api } from './api';
import { notFound, sendError } from './errors';

/** Serves the web build of the app under /app/. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  await api.register(fastifyStatic, { root, prefix: '/app/', preCompressed: true });
  for (const path of ['/', '/app']) api.get(path, (_request, reply) => reply.redirect('/app/'));
  api.setNotFoundHandler((request, reply) => {
    // The app's own screens have addresses, which must survive a reload.
    const isScreen = request.method === 'GET' && /^\/app\/[^.?]+(\?|$)/.test(request.url);
    return isScreen ? reply.sendFile('index.html') : sendError(reply, notFound());
  });
}
