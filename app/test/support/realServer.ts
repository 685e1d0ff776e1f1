import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { getAdapter } from 'axios/dist/node/axios.cjs';
import { fetch } from 'undici';
import WebSocket from 'ws';
import { startPushService } from '../../../server/test/support/pushService';
import { http } from '../../lib/services/apiClient';

const CLI = join(dirname(require.resolve('../../../package.json')), 'server/dist/cli.js');

/** A phone names no content type for a request that has no body. */
function sendAsPhone(config) {
  if (config.data === undefined) config.headers.setContentType(false, true);
  return getAdapter('http')({ ...config, proxy: false });
}

/**
 * Runs this file's tests against the built server, in real time, with Expo's push service stood in for.
 * The server's own builders take the result.
 */
export function withRealServer() {
  const server = { url: '', now: Date.now, pushService: null };
  let child;
  let folder;

  beforeAll(async () => {
    server.pushService = await startPushService();
    folder = mkdtempSync(join(tmpdir(), 'biogas-app-'));
    const env = { PORT: '0', SIGN_UP: 'open', LOG_LEVEL: 'error', PUSH_URL: server.pushService.url };
    child = spawn(process.execPath, [CLI], { cwd: folder, env, stdio: ['ignore', 'pipe', 'inherit'] });
    const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), once(child, 'exit')]);
    server.url = /^Open (\S+)\/app\/$/.exec(line)?.[1];
    if (!server.url) throw new Error('The server did not start. Build it with "node scripts/build.js server".');
  });

  beforeEach(() => {
    jest.useRealTimers();
    http.defaults.adapter = sendAsPhone;
    Object.assign(global, { fetch, WebSocket });
    // Answers come when they come, and not inside an `act`.
    global.IS_REACT_ACT_ENVIRONMENT = false;
  });

  afterAll(async () => {
    child.kill();
    await Promise.all([once(child, 'close'), server.pushService.stop()]);
    rmSync(folder, { recursive: true, force: true });
  });
  return server;
}
