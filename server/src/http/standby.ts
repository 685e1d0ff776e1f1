import type { FastifyBaseLogger } from 'fastify';
import type { Config } from '../config';
import { createApi } from './app';
import { unavailable } from './errors';
import { drain, listen } from './listen';
import { serveWebApp } from './web';

export interface Standby {
  url: string;
  log: FastifyBaseLogger;
  stop(): Promise<void>;
}

/** Holds the port while this server has no database. The web app still loads, and shows what it has cached. */
export async function startStandby(config: Config): Promise<Standby> {
  const api = createApi(config);
  api.addHook('onRequest', async ({ url }) => {
    if (!/^\/($|app\b)/.test(url)) throw unavailable('This server is standing by, or cannot reach its database.');
  });
  await serveWebApp(api, config.WEB_DIR);
  await api.ready();
  return { url: await listen(api, config), log: api.log, stop: () => drain(api, 0) };
}
