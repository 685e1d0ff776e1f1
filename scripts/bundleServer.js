import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { filesIn, ROOT } from './lib.js';

/** Bundles the command and each worker thread into server/dist, with core inlined. */
export async function bundleServer() {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  const entries = ['server/src/cli.ts', ...filesIn('server/src').filter((file) => file.endsWith('.worker.ts'))];
  const outdir = join(ROOT, 'server/dist');
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: entries.map((file) => ({ in: file, out: basename(file, '.ts') })),
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // Kysely is hundreds of files, and loading them one by one was nearly half of a report thread's start-up.
    external: Object.keys(dependencies).filter((name) => name !== 'kysely'),
    write: false,
  });
  mkdirSync(outdir, { recursive: true });
  for (const { path, contents } of outputFiles) {
    // Swapped in whole, since a running server may be starting a worker from it.
    writeFileSync(`${path}.${process.pid}`, contents, { mode: 0o755 });
    renameSync(`${path}.${process.pid}`, path);
  }
}
