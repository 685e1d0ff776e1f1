// Runs the server and Expo, each reloading as its source changes.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { ROOT, run } from './lib.js';

console.log('The app that reloads is at Expo’s address, below. The server’s own /app/ is the last build, if any.');
const server = spawn('npx tsx watch --clear-screen=false server/src/cli.ts', {
  cwd: ROOT,
  shell: true,
  stdio: ['ignore', 'inherit', 'inherit'],
});
run('npx expo start', {
  cwd: join(ROOT, 'app'),
  env: { ...process.env, EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${process.env.PORT ?? 8080}` },
});
server.kill();
