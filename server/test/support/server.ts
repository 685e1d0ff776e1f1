import { watchedClock } from '../../src/clock';
import { readConfig } from '../../src/config';
import { startServer } from '../../src/server';
import { newStorage } from './storage';

const NOON = Date.parse('2026-02-03T12:00:00Z');

export const TEST_SETTINGS = {
  PORT: '0',
  SIGN_UP: 'open',
  LOG_LEVEL: 'error',
  // Nothing listens here, so a test that has no stand-in cannot reach the real service.
  PUSH_URL: 'http://127.0.0.1:1',
  WEB_DIR: process.env.WEB_DIR,
};

/**
 * The real server in this process, on a new database. Its clock stands still at `at` until it is moved.
 * With `at: 'now'` it also runs with real time, as a browser's does. `prepare` is given the settings first.
 * A move of the clock is time passing, unless the server `noticesJumps` as it does with the system's clock.
 */
export async function startTestServer({
  at = NOON as number | 'now',
  env = {},
  prepare = undefined,
  noticesJumps = false,
} = {}) {
  const storage = await newStorage();
  const settings = { ...TEST_SETTINGS, ...storage.settings, ...env };
  await prepare?.(settings);
  let moved = 0;
  const now = () => (at === 'now' ? Date.now() : at) + moved;
  const clock = noticesJumps ? watchedClock(now) : { now };
  let running = await startServer(readConfig(settings), clock);
  const { url } = running;

  return {
    url,
    settings,
    now: clock.now,
    get services() {
      return running.services;
    },
    get jobs() {
      return running.jobs;
    },
    get db() {
      return running.services.db;
    },
    /** Moves the clock on, and waits for all that has come due. */
    async advance(ms = 0) {
      moved += ms;
      await running.jobs.runAll();
    },
    /** Quicker than `advance`, for a test that reads only alerts. */
    async settleAlerts(ms = 0) {
      moved += ms;
      await running.jobs.runAll(['alert timers', 'late alerts']);
    },
    /** Stops the server, lets `downMs` pass, and starts it on the same port and database. */
    async restart(downMs = 0) {
      await running.stop();
      moved += downMs;
      running = await startServer(readConfig({ ...settings, PORT: new URL(url).port }), clock);
      await running.jobs.runAll();
    },
    async stop() {
      await running.stop();
      await storage.remove();
    },
  };
}
