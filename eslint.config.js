const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const MOBILE_SOURCE = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function listDirectories(parent) {
  return fs
    .readdirSync(path.join(__dirname, MOBILE_SOURCE, parent))
    .map((name) => `${parent}/${name}`);
}

function forbidImports(target, sources) {
  return {
    target: `${MOBILE_SOURCE}/${target}`,
    from: sources.map((source) => `${MOBILE_SOURCE}/${source}`),
    message: 'Imports run one way: app, screens, components, lib/<topic>, lib/{db,api,platform}.',
  };
}

const screens = listDirectories('screens');
const baseLibraries = ['lib/db', 'lib/api', 'lib/platform'];
const topicLibraries = listDirectories('lib').filter((name) => !baseLibraries.includes(name));

const IMPORT_ZONES = [
  { target: ['./apps', './packages'], from: ['./dev', './test', './bench'] },
  { target: './packages', from: './apps' },
  { target: './apps/api', from: './apps/mobile' },
  { target: './apps/mobile', from: './apps/api' },
  ...screens.map((name) =>
    forbidImports(name, ['app', ...screens.filter((other) => other !== name)]),
  ),
  forbidImports('components', ['app', 'screens']),
  forbidImports('lib', ['app', 'screens', 'components']),
  ...baseLibraries.map((name) => forbidImports(name, ['theme', 'widgets', ...topicLibraries])),
];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.data/',
      'test-results/',
      'apps/mobile/{android,ios}/',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@fernday/**', group: 'external' },
            { pattern: '{@,@test,@dev}/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      // Error messages and arguments can contain task text.
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { name: '@fernday/core', message: 'Import a subpath, such as @fernday/core/dates.' },
        { name: 'dayjs/plugin/timezone', message: HERMES_MESSAGE },
        { name: 'react-native', importNames: ['Alert'], message: 'Use showDialog.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'Iterator', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])`,
          message: 'React Native renders a string only inside a Text.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']`,
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
]);
