const expoPreset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [transformer, transformerOptions] = expoPreset.transform[SOURCE_PATTERN];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  transform: {
    [SOURCE_PATTERN]: [
      transformer,
      {
        ...transformerOptions,
        caller: { ...transformerOptions.caller, supportsReactCompiler: true },
      },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
  testTimeout: 60_000,
};
