import { fileURLToPath } from 'node:url';

// `src` and `dist` are siblings, so these hold from source and from the bundle.
const fromServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const WEB_BUILD_DIR = fromServer('../app/dist');

/** A worker thread's bundle. Its source is `<name>.worker.ts`. */
export function workerPath(name: string): string {
  return fromServer(`dist/${name}.worker.js`);
}
