import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { TEST_SETTINGS } from '../../server/test/support/server';

const CLI = join(import.meta.dirname, '../../server/dist/cli.js');

/** The built command in an empty folder, with the default settings but for its port and the push service. */
export async function startBundledServer(settings = {}) {
  const { PORT, PUSH_URL, WEB_DIR } = TEST_SETTINGS;
  const folder = await mkdtemp(join(tmpdir(), 'biogas-walk-'));
  const child = spawn(process.execPath, [CLI], { cwd: folder, env: { PORT, PUSH_URL, WEB_DIR, ...settings } });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  async function stop() {
    child.kill();
    await closed;
    await rm(folder, { recursive: true, force: true });
  }

  try {
    await expect.poll(() => output, { timeout: 30_000 }).toContain('There are no accounts yet');
  } catch (error) {
    await stop();
    throw error;
  }
  return { url: /^Open (\S+)\/app\/$/m.exec(output)?.[1], output, now: Date.now, stop };
}
