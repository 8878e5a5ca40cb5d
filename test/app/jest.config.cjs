const { join } = require('node:path');

/** Every screen test runs once as each phone. */
function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [librariesToCompile, ...neverCompiled] = preset.transformIgnorePatterns;
  const babel = {
    // Modules load at first use, so a test pays only for the screens that it opens.
    presets: [['babel-preset-expo', { lazyImports: true }]],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: join(__dirname, '../..'),
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    clearMocks: true,
    // React's many reads of these are slow through the sandbox's global object.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babel], '\\.mjs$': ['babel-jest', babel] },
    transformIgnorePatterns: [librariesToCompile.replace('(?!(', '(?!(d3-|'), ...neverCompiled],
    moduleNameMapper: {
      // The built copy lacks the worklets that Babel makes from the source.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  rootDir: '../..',
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
  // The default leaves a core free, which on two cores means one phone at a time.
  maxWorkers: 2,
  globalSetup: '<rootDir>/test/app/start-host.cjs',
};
