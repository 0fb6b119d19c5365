const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [transformer, babelOptions] = expoPreset.transform[SOURCE_PATTERN];
const caller = { ...babelOptions.caller, engine: 'hermes' };

const DEPENDENCY_BABEL_OPTIONS = {
  caller,
  configFile: require.resolve('./test/support/dependencyBabelConfig'),
};

/** As in Metro, the React Compiler runs on the project's own code only. */
const PROJECT_BABEL_OPTIONS = {
  ...babelOptions,
  caller: { ...caller, supportsReactCompiler: true },
};

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
  // The first matching pattern applies.
  transform: {
    '\\.css$': '<rootDir>/test/support/cssTransformer.js',
    [`/node_modules/.+${SOURCE_PATTERN}`]: [transformer, DEPENDENCY_BABEL_OPTIONS],
    [SOURCE_PATTERN]: [transformer, PROJECT_BABEL_OPTIONS],
  },
  transformIgnorePatterns: [
    ...expoPreset.transformIgnorePatterns,
    // Large bundles that are already plain JavaScript.
    '/node_modules/react-native/Libraries/Renderer/implementations/',
    '/node_modules/expo/virtual/streams\\.js$',
  ],
  setupFiles: ['<rootDir>/test/support/mockNativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
  // Each read of a global through Jest's sandbox is slow.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object'],
  // Jest's default, except that two cores get two workers instead of one.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 60_000,
};
