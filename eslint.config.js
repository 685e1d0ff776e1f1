import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];

/** Each may import only from those before it. */
const SERVER_FOLDERS = [
  'db',
  'http',
  'throttling',
  'mail',
  'health',
  'accounts',
  'readings',
  'alerts',
  'monitor',
  'notifications',
  'plants',
  'ingest',
  'live',
  'reports',
  'demo',
  'commands',
];

/** Holds the import directions: files under `folder` may not import from the layers `above`. */
function layer(folder, above) {
  const group = above.map((name) => `**/${name}/**`);
  return {
    files: [`${folder}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group, message: 'Imports point down the layers only.' }] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'data/']),
  { files: ['app/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  { ignores: ['app/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{core,server}/src/**/*.ts', 'app/lib/**/*.{ts,tsx}', 'bench/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['core/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(?!\\.|zod$)', message: 'Core is pure.' }] }] },
  },
  {
    files: ['{core,server}/src/**'],
    ignores: ['server/src/clock.ts'],
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Use the injected clock.' }],
    },
  },
  ...SERVER_FOLDERS.slice(0, -1).map((name, index) => layer(`server/src/${name}`, SERVER_FOLDERS.slice(index + 1))),
  layer('app/lib/components', ['pages', 'services', 'stores']),
  layer('app/lib/pages', ['services', 'stores']),
  layer('app/lib/hooks', ['pages', 'components']),
  layer('app/lib/stores', ['pages', 'components', 'hooks']),
  layer('app/lib/services', ['pages', 'components', 'hooks', 'stores']),
  layer('app/lib/utils', ['pages', 'components', 'hooks', 'stores', 'services']),
);
