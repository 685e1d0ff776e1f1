import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freePort } from '../../../scripts/postgresCluster.js';
import { TEST_SETTINGS } from './server';
import { until } from './socket';
import { newStorage } from './storage';

const CLI = join(import.meta.dirname, '../../dist/cli.js');

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'biogas-scratch-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings for an empty database that lasts as long as the test. */
export async function ownStorage(engine?) {
  const storage = await newStorage(engine);
  onTestFinished(storage.remove);
  return storage.settings;
}

/** The bundled command, in a process of its own that ends with the test. */
export function launch(env, args = []) {
  const child = spawn(process.execPath, [CLI, ...args], { env: { ...TEST_SETTINGS, ...env }, cwd: scratchFolder() });
  const command = {
    pid: child.pid,
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    signal: (name) => void child.kill(name),
    kill(name = 'SIGKILL') {
      child.kill(name);
      return command.exitCode;
    },
    async printed(pattern) {
      await until(() => pattern.test(command.output) || child.exitCode !== null, 30_000);
      return pattern.exec(command.output) ?? Promise.reject(new Error(`It ended with:\n${command.output}`));
    },
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (command.output += text));
  onTestFinished(async () => void (await command.kill()));
  return command;
}

/** Runs the command to its end. */
export async function run(env, ...args) {
  const command = launch(env, args);
  return { code: await command.exitCode, output: command.output };
}

/** Starts a server on a port of its own, without waiting for it. The builders take it as they do a test server. */
export async function launchServer(env) {
  const PORT = env.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const health = () =>
    fetch(`${url}/health`).then(
      ({ status }) => status,
      () => 'no answer',
    );
  const untilHealth = (status) => until(async () => (await health()) === status, 30_000);
  const settings = { ...env, PORT };
  return Object.assign(launch(settings), { url, settings, now: Date.now, health, untilHealth });
}

export async function startProcess(env) {
  const server = await launchServer(env);
  await server.printed(/^Open /m);
  return server;
}
