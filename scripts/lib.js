// These scripts run before anything is installed, so they are JavaScript, typed by JSDoc.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a command line from the project's root, and says whether it succeeded.
 * @param {string} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function run(command, options) {
  return spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit', ...options }).status === 0;
}

/** @type {(...args: Parameters<typeof run>) => void} */
export function runOrExit(command, options) {
  if (run(command, options)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}

/**
 * Every file at or under a path, relative to the project's root.
 * @param {string} path
 * @returns {string[]}
 */
export function filesIn(path) {
  const stats = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [path] : [];
  return readdirSync(join(ROOT, path)).flatMap((name) => filesIn(`${path}/${name}`));
}

/**
 * Runs `make` unless the stamp says that it has been run on these very inputs.
 * @param {{ stamp: string, inputs: string[], salt?: string, message: string }} step
 * @param {() => void | Promise<void>} make
 */
export async function whenOutOfDate({ stamp, inputs, salt = '', message }, make) {
  const hash = createHash('sha256').update(salt);
  for (const file of inputs.flatMap(filesIn).sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  const digest = hash.digest('hex');
  const stampFile = join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  console.error(message);
  await make();
  mkdirSync(dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, digest);
}
