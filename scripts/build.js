// Builds what is out of date. With the argument "server", it leaves the web app alone.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { bundleServer } from './bundleServer.js';
import { EXPO_ENV, filesIn, ROOT, runOrExit, whenOutOfDate } from './lib.js';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'core/src', 'scripts'];
const APP_INPUTS = [
  'index.ts',
  'App.tsx',
  'app.config.ts',
  'babel.config.js',
  'tailwind.config.js',
  'lib',
  'assets',
  'public',
];

function exportWebApp() {
  runOrExit('npx expo export --platform web --output-dir dist', {
    cwd: join(ROOT, 'app'),
    env: EXPO_ENV,
    stdio: ['ignore', 2, 2],
  });
  for (const file of filesIn('app/dist').filter((name) => /\.(js|css|ttf|json)$/.test(name))) {
    writeFileSync(join(ROOT, `${file}.gz`), gzipSync(readFileSync(join(ROOT, file)), { level: 9 }));
  }
}

if (!process.env.SKIP_BUILD) {
  await whenOutOfDate(
    { stamp: 'server/dist/.built', inputs: [...SHARED_INPUTS, 'server/src'], message: 'Building the server…' },
    bundleServer,
  );
  if (process.argv[2] !== 'server') {
    const inputs = [...SHARED_INPUTS, ...APP_INPUTS.map((path) => `app/${path}`)];
    await whenOutOfDate({ stamp: 'app/dist/.built', inputs, message: 'Building the web app…' }, exportWebApp);
  }
}
