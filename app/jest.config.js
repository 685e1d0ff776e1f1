const path = require('node:path');

const lucideIcons = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons');

/** Every test runs once as each phone. */
function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js` },
    // d3 ships only as ES modules, so it joins the packages that the preset compiles.
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(d3-|internmap|'),
    ),
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/nativeMocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.ts'],
  };
}

// With a cold cache, the first test to render the whole app also compiles it.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
