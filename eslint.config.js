const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SHARED_UI = ['components', 'providers', 'hooks', 'stores'].map((name) => `./src/${name}`);
const SCREENS = ['./src/features', './src/navigation'];

/** Imports point down: navigation, features, shared UI and hooks, database and device, domain. */
const LAYER_ZONES = [
  { target: './src', from: ['./dev', './test', './e2e', './scripts'] },
  { target: './src/features', from: './src/navigation', except: ['./routes.ts'] },
  { target: [...SHARED_UI, './src/lib', './src/constants'], from: SCREENS },
  { target: ['./src/database', './src/device'], from: [...SCREENS, ...SHARED_UI] },
  { target: './src/domain', from: './src', except: ['./domain'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  '[object.callee.object.name!="Object"]' +
  '[property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/]';

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', 'screenshots', 'test-results', '**/.expo'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    // dev/ is a package of its own, in which `@/` imports would count as external.
    files: ['dev/**'],
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,dev,scripts,plugins}/**/*.{ts,tsx}', '*.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Worker', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'fromAsync', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks this." },
        { property: 'toLocaleString', message: 'Builds a formatter per call; use lib/formatter.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        { selector: 'CatchClause[param=null]', message: 'Handle, log or rethrow the error.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
]);
