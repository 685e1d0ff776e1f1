import { type Config, StartupError } from '../config';
import type { Api } from './api';

const REMEDIES: Record<string, string> = {
  EADDRINUSE: 'Another program is using that port. Stop it, or set PORT to a free one.',
  EACCES: 'This user may not open that port. Set PORT to one above 1023.',
};
const SWEEP_MS = 50;

/** Returns the address of `api`, which must be ready, so that any fault here is the port's. */
export async function listen(api: Api, { HOST, PORT }: Config): Promise<string> {
  try {
    return await api.listen({ host: HOST, port: PORT });
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    const remedy = REMEDIES[code] ?? 'Set HOST to an address of this machine.';
    throw new StartupError(`Cannot listen on ${HOST}, port ${PORT} (${code}).\n${remedy}`);
  }
}

/** Takes no more connections, gives the requests under way `graceMs` to finish, then cuts whatever is left. */
export async function drain(api: Api, graceMs: number): Promise<void> {
  // A connection that was busy when closing began would otherwise be kept alive for its next request.
  const sweep = setInterval(() => api.server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => {
    api.server.closeAllConnections();
    if (api.hasDecorator('websocketServer')) for (const socket of api.websocketServer.clients) socket.terminate();
  }, graceMs);
  try {
    await api.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
