const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PRODUCTION_DIRECTORIES = ['apps', 'services', 'packages'];
const APP_SOURCE = 'apps/mobile/src';

const LAYER_ZONES = [
  { target: 'packages', from: ['apps', 'services'] },
  { target: 'apps', from: 'services' },
  { target: 'services', from: 'apps' },
  { target: `${APP_SOURCE}/features`, from: `${APP_SOURCE}/app` },
  {
    target: ['components', 'constants', 'data', 'lib'].map((name) => `${APP_SOURCE}/${name}`),
    from: [`${APP_SOURCE}/app`, `${APP_SOURCE}/features`],
  },
];
const SOURCE_ZONES = [
  ...LAYER_ZONES,
  { target: PRODUCTION_DIRECTORIES, from: ['dev', 'scripts', 'test'] },
  { target: ['dev', 'scripts'], from: 'test' },
];

// Node and browsers have all of these, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const HERMES_MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
  // Iterator helpers, such as `map.values().filter()`.
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const STAND_IN_MESSAGE = 'Pass a stand-in from the dev entry instead.';

module.exports = defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache}/',
    '*/mobile/{ios,android}/',
    '**/expo-env.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': { typescript: { project: 'test/tsconfig.json' } },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'max-lines': ['error', 300],
      'no-empty': 'error',
      // TypeScript checks this, and faster.
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@tendril/**', group: 'external' }],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: SOURCE_ZONES }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false, allowAny: false },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: TEST_FILES.map((pattern) => [pattern, ...TYPESCRIPT_FILES]),
    extends: [typescriptEslint.configs.strict],
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
  {
    files: ['{apps,dev}/mobile/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: STAND_IN_MESSAGE }],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX,
        {
          selector: 'BinaryExpression[left.property.name=/OS$/][right.value="web"]',
          message: STAND_IN_MESSAGE,
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import each function by its subpath.' },
        ...['zod', '@date-fns/tz', '@tendril/domain/time'].map((name) => ({
          name,
          message: 'This module is for the server only.',
        })),
      ],
    },
  },
  {
    files: PRODUCTION_DIRECTORIES.map((directory) => `${directory}/*/src/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    // A log line can quote the user's text.
    rules: { 'no-console': 'error' },
  },
  {
    ignores: ['{apps,dev}/mobile/**'],
    // Only Expo inlines `process.env`.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: [`${APP_SOURCE}/data/**/*.ts`], rules: { 'max-lines': 'off' } },
  prettierConfig,
);
