const expoPreset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [transformer, transformerOptions] = expoPreset.transform[SOURCE_PATTERN];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
  transform: {
    '\\.css$': '<rootDir>/test/support/cssTransformer.js',
    [SOURCE_PATTERN]: [
      transformer,
      {
        ...transformerOptions,
        caller: { ...transformerOptions.caller, supportsReactCompiler: true },
      },
    ],
  },
  setupFiles: ['<rootDir>/test/support/mockNativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
  testTimeout: 60_000,
};
