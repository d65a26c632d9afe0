// `*.test.ts` runs in Node. `*.test.tsx` runs under jest-expo, once as iOS and once as Android.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const MOCKS_DIRECTORY = path.join(__dirname, 'test/phone/mocks');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'uuid',
  'zustand',
  'ical.js',
  'fflate',
];

const sharedConfig = {
  roots: ['<rootDir>/apps', '<rootDir>/packages', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    // Jest matches chrono-node's "./*/*" export before "./*", and resolves to a missing file.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
  },
  modulePathIgnorePatterns: ['<rootDir>/(apps|dev)/[^/]+/dist'],
  // Looking up a global through Jest's sandbox is slow, and Drizzle and React do it constantly.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object'],
};

const SOURCE_PATTERN = '\\.[jt]sx?$';
const DYNAMIC_IMPORT_PLUGIN = '@babel/plugin-transform-dynamic-import';

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  transform: {
    [SOURCE_PATTERN]: [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs', DYNAMIC_IMPORT_PLUGIN],
      },
    ],
  },
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: {
      [SOURCE_PATTERN]: [
        'babel-jest',
        {
          // Compiling worklets is slow, and Reanimated's mock runs none.
          presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
          plugins: [DYNAMIC_IMPORT_PLUGIN],
          caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
          inputSourceMap: false,
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/phone/unmount-after-each.ts',
      ...fs.readdirSync(MOCKS_DIRECTORY).map((name) => path.join(MOCKS_DIRECTORY, name)),
    ],
  };
}

module.exports = {
  // Each worker holds PostgreSQL connections, which a default server limits to 100.
  maxWorkers: Math.min(os.availableParallelism(), 4),
  testTimeout: 60_000,
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
};
