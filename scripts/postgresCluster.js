// A throwaway PostgreSQL cluster on loopback, for the tests and the benchmark.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findPostgres, GET_POSTGRES } from './programs.js';

const NOBODY = 65534;

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = /** @type {import('node:net').AddressInfo} */ (probe.address());
  await once(probe.close(), 'close');
  return port;
}

/** @param {import('node:child_process').ChildProcess} postgres */
function whenReady(postgres) {
  return new Promise((resolve, reject) => {
    let log = '';
    postgres.stderr?.on('data', (text) => {
      log = (log + text).slice(-4000);
      if (log.includes('ready to accept connections')) resolve(undefined);
    });
    postgres.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
  });
}

/**
 * `url` names the cluster's own database, as its superuser. `settings` are PostgreSQL's, by name.
 * @param {{ fsync: boolean, settings?: Record<string, string | number> }} options
 */
export async function startPostgresCluster({ fsync, settings = {} }) {
  const programs = findPostgres();
  if (!programs) throw new Error(`This needs ${GET_POSTGRES}.`);
  const folder = mkdtempSync(join(tmpdir(), 'biogas-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder };
  const setUp = ['-D', folder, '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync'];
  execFileSync(join(programs, 'initdb'), setUp, options);

  const port = await freePort();
  const flags = Object.entries({
    port,
    fsync,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 200,
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);
  const launch = () =>
    spawn(join(programs, 'postgres'), ['-D', folder, ...flags], { ...options, stdio: ['ignore', 'ignore', 'pipe'] });

  let postgres = launch();
  const abandon = () => void postgres.kill('SIGQUIT');
  process.once('exit', abandon);
  await whenReady(postgres);

  /** Ends it with no checkpoint, as a crash would. */
  async function crash() {
    if (postgres.kill('SIGQUIT')) await once(postgres, 'exit');
  }

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    folder,
    crash,
    /** Starts it again after `crash`. */
    async resume() {
      postgres = launch();
      await whenReady(postgres);
    },
    /** Ends it and removes its files. */
    async stop() {
      process.off('exit', abandon);
      await crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
