// Builds the Android and iOS bundles, which catches imports that only the web accepts.
import { join } from 'node:path';
import { EXPO_ENV, ROOT, runOrExit } from './lib.js';

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
runOrExit(`npx expo export --platform android --platform ios --output-dir .cache/native ${bytecode}`, {
  cwd: join(ROOT, 'app'),
  env: EXPO_ENV,
});
