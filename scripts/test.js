// Runs every suite, and names any whose program is missing.
import { join } from 'node:path';
import { ROOT, run } from './lib.js';
import { findChromium, findPostgres, GET_POSTGRES } from './programs.js';

const NO_POSTGRES = !findPostgres() && GET_POSTGRES;
const NO_CHROMIUM = !findChromium() && 'Chromium: run "apt-get install chromium", or set CHROMIUM to its path';

/** @type {{ name: string, command: string, cwd?: string, env?: Record<string, string>, missing?: string | false }[]} */
const SUITES = [
  { name: 'Core and server on SQLite', command: 'npx vitest run', env: { TEST_ENGINE: 'sqlite' } },
  {
    name: 'Server on PostgreSQL',
    command: 'npx vitest run server/',
    env: { TEST_ENGINE: 'postgres' },
    missing: NO_POSTGRES,
  },
  { name: 'App under the iOS and Android presets', command: 'npx jest', cwd: 'app' },
  { name: 'Browser on SQLite', command: 'npx playwright test', env: { TEST_ENGINE: 'sqlite' }, missing: NO_CHROMIUM },
  {
    name: 'Browser on PostgreSQL: the core job and offline use',
    // The tagged tests are about the app's own timers, and ask nothing more of the database.
    command: 'npx playwright test coreJob offline poorSignal --grep-invert @appOnly',
    env: { TEST_ENGINE: 'postgres' },
    missing: NO_CHROMIUM || NO_POSTGRES,
  },
];

const results = SUITES.map(({ name, command, cwd = '.', env, missing }) => {
  if (missing) return { ok: process.env.CI !== 'true', line: `not run  ${name}. It needs ${missing}.` };
  console.log(`\n${name}`);
  const ok = run(command, { cwd: join(ROOT, cwd), env: { ...process.env, ...env } });
  return { ok, line: `${ok ? 'passed ' : 'FAILED '}  ${name}` };
});

console.log(`\n${results.map(({ line }) => line).join('\n')}`);
process.exitCode = results.every(({ ok }) => ok) ? 0 : 1;
