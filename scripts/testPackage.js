// Installs the committed project with the manual's own commands, from a tarball and from git, and tries each install.
// It uses the npm on the PATH, so run it under each that the manual names.
// It needs the npm registry and takes some minutes, so it is not part of `npm test`.
import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { ROOT, runOrExit } from './lib.js';

const BUILD_TOOLS = ['expo', 'react-native', 'esbuild', 'typescript'];
const scratch = mkdtempSync(join(tmpdir(), 'biogas-package-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

// A global install goes here, and so needs no sudo.
const prefix = join(scratch, 'global');
const PATH = join(prefix, 'bin') + delimiter + process.env.PATH;

/** Each block of commands under "Install", as its lines. */
function manualsCommands() {
  const manual = readFileSync(join(ROOT, 'docs/running-a-server.md'), 'utf8');
  const section = (manual.split('\n## Install\n')[1] ?? '').split('\n## ')[0] ?? '';
  const text = section.replaceAll('sudo ', '').replace('<repository>', String(pathToFileURL(ROOT)));
  return [...text.matchAll(/```sh\n([^`]+)\n```/g)].map(([, lines = '']) => lines.split('\n'));
}

/** @type {(cwd: string, commands: string[]) => void} */
function type(cwd, commands) {
  for (const command of commands) runOrExit(command, { cwd, env: { ...process.env, npm_config_prefix: prefix } });
}

/** @param {string} url */
async function takeReadingAndOpenAlert(url) {
  const headers = { 'content-type': 'application/json', authorization: '', 'x-ingest-key': '' };
  /** @type {(path: string, body?: object) => Promise<any>} */
  const call = async (path, body) => {
    const response = await fetch(url + path, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) });
    assert.ok(response.ok, `${path} answered ${response.status}`);
    return response.json();
  };
  const { token } = await call('/auth/sign-up', { email: 'ada@example.test', name: 'Ada', password: 'long enough' });
  headers.authorization = `Bearer ${token}`;
  await call('/orgs', { name: 'Test Gas', timeZone: 'UTC' });
  const plant = await call('/plants', { name: 'One', siteCode: 'BM-01', capacityNm3h: 700, purityThresholdPct: 96 });
  headers['x-ingest-key'] = plant.ingestKey;
  await call(`/plants/${plant.id}/parameters`, { kind: 'ch4', tag: 'CH4', unit: '%', optMin: 96 });
  assert.equal((await call('/ingest', { readings: [{ tag: 'CH4', value: 95.5 }] })).accepted, 1);
  assert.equal((await call('/alerts?state=open')).items.length, 1);

  // Reports have a thread and fonts of their own, which the package must bring.
  const today = new Date().toISOString().slice(0, 10);
  let report = await call('/reports', { plantId: plant.id, type: 'alarms', periodStart: today, periodEnd: today });
  for (; report.status === 'generating'; await sleep(200)) report = await call(`/reports/${report.id}`);
  assert.equal(report.status, 'ready');
}

/** @param {string} url */
async function loadWebApp(url) {
  const page = await (await fetch(`${url}/app/`)).text();
  const scriptPath = /<script src="([^"]+)"/.exec(page)?.[1];
  const script = await (await fetch(url + scriptPath)).text();
  const fontPath = /"([^"]+\.ttf)"/.exec(script)?.[1];
  assert.equal((await fetch(url + fontPath)).status, 200, `The web app lacks ${scriptPath} or ${fontPath}`);
}

/** @type {(cwd: string, command: string, modules: string) => Promise<void>} */
async function tryServer(cwd, command, modules) {
  assert.ok(existsSync(join(modules, 'fastify')), `Nothing is installed in ${modules}`);
  assert.deepEqual(
    BUILD_TOOLS.filter((tool) => existsSync(join(modules, tool))),
    [],
  );

  const env = { PATH, PORT: '0', LOG_LEVEL: 'warn' };
  const server = spawn(command, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  try {
    const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), exited]);
    const url = /^Open (\S+)\/app\/$/.exec(line)?.[1];
    assert.ok(url, `The server did not start: ${line}`);
    await loadWebApp(url);
    await takeReadingAndOpenAlert(url);
  } finally {
    server.kill();
  }
  assert.deepEqual(await exited, [0, null]);
}

const [fromTarball = [], fromGit = [], rebuild = []] = manualsCommands();

async function installTarball() {
  const cwd = join(scratch, 'clone');
  const modules = join(prefix, 'lib/node_modules/biogas-monitor/node_modules');
  const command = fromTarball.at(-1) ?? '';
  execFileSync('git', ['clone', '--quiet', ROOT, cwd]);
  type(cwd, fromTarball.slice(0, -1));
  await tryServer(cwd, command, modules);

  // As a blocked install script leaves it. The server must name the cure, and the cure must work.
  rmSync(join(modules, 'better-sqlite3/build'), { recursive: true });
  const { stderr } = spawnSync(command, { cwd, env: { PATH }, encoding: 'utf8', timeout: 30_000 });
  assert.ok(stderr.includes(rebuild.join('\n')) && !stderr.includes('DATA_DIR'), stderr);
  type(cwd, rebuild);
  rmSync(join(cwd, 'data'), { recursive: true });
  await tryServer(cwd, command, modules);
}

async function installFromGit() {
  const cwd = join(scratch, 'folder');
  mkdirSync(cwd);
  type(cwd, fromGit.slice(0, -1));
  await tryServer(cwd, fromGit.at(-1) ?? '', join(cwd, 'node_modules'));
}

for (const [name, install] of Object.entries({ tarball: installTarball, git: installFromGit })) {
  if ((process.argv[2] ?? name) !== name) continue;
  await install();
  console.log(
    `passed   Install from ${name}, with npm ${execFileSync('npm', ['--version'], { encoding: 'utf8' }).trim()}`,
  );
}
