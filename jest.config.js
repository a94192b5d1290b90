const { availableParallelism } = require('node:os');

const { emulators } = require('./firebase.test.json');

// Workers inherit these. The Admin SDK finds the emulators through them.
Object.assign(process.env, {
  GCLOUD_PROJECT: 'demo-tendril-test',
  FIRESTORE_EMULATOR_HOST: `${emulators.firestore.host}:${emulators.firestore.port}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${emulators.auth.host}:${emulators.auth.port}`,
  METADATA_SERVER_DETECTION: 'none',
});

const SETUP_DIRECTORY = '<rootDir>/test/support/jest';
const ESM_PACKAGES = ['firebase/', '@firebase/', '@shopify/flash-list/', 'p-timeout/'];
const modulePathIgnorePatterns = ['<rootDir>/dist/'];

function createNodeProject(displayName, testMatch) {
  const babelOptions = {
    presets: ['@babel/preset-typescript'],
    plugins: ['@babel/plugin-transform-modules-commonjs'],
  };
  return {
    displayName,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/mobile/'],
    modulePathIgnorePatterns,
    transform: { '\\.ts$': ['babel-jest', babelOptions] },
    setupFilesAfterEnv: [`${SETUP_DIRECTORY}/setup-node.ts`],
    clearMocks: true,
  };
}

function createPhoneProject(platform, setupFileName) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const createTransformer = ({ isAppSource }) => [
    'babel-jest',
    {
      // Reanimated is mocked, and compiling its own worklets is slow.
      presets: [['babel-preset-expo', { worklets: isAppSource, reanimated: isAppSource }]],
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: {
        name: 'metro',
        bundler: 'jest',
        engine: 'hermes',
        platform,
        supportsReactCompiler: isAppSource,
      },
    },
  ];
  return {
    ...preset,
    modulePathIgnorePatterns,
    resolver: `${SETUP_DIRECTORY}/phone-resolver.js`,
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
    transform: {
      // The first matching pattern wins: app source is compiled as it is in a release.
      '/apps/mobile/src/.*(?<!\\.test)\\.tsx?$': createTransformer({ isAppSource: true }),
      // Firebase's large bundles are standard JavaScript, and need only their imports converted.
      '/node_modules/@?firebase/.*\\.m?js$': [
        'babel-jest',
        { plugins: ['@babel/plugin-transform-modules-commonjs'], compact: true },
      ],
      '\\.m?[jt]sx?$': createTransformer({ isAppSource: false }),
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
    setupFilesAfterEnv: [
      `${SETUP_DIRECTORY}/setup-phone.ts`,
      `${SETUP_DIRECTORY}/${setupFileName}`,
    ],
    clearMocks: true,
  };
}

function createAcceptanceProject(platform) {
  return {
    ...createPhoneProject(platform, 'setup-acceptance.ts'),
    displayName: `acceptance-${platform}`,
    testMatch: ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}'],
    testEnvironment: `${SETUP_DIRECTORY}/acceptance-environment.js`,
  };
}

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  // Jest's default leaves one of two cores idle, and more than four workers queue at the emulator.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker's heap grows with each suite. Above 1 GB, its exit can exceed Jest's 500 ms limit.
  workerIdleMemoryLimit: '800MB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{packages,services,dev,scripts,test/eval}/**/*.test.ts']),
    {
      ...createPhoneProject('ios', 'setup-components.ts'),
      displayName: 'app',
      testMatch: ['<rootDir>/{apps,dev}/mobile/**/*.test.{ts,tsx}'],
    },
    createNodeProject('rules', ['<rootDir>/test/rules/**/*.test.ts']),
    createNodeProject('integration', ['<rootDir>/test/integration/**/*.test.ts']),
    createAcceptanceProject('ios'),
    // The walk through every link is the slowest suite, and the routes are the same on Android.
    { ...createAcceptanceProject('android'), testPathIgnorePatterns: ['/deep-links.test.ts$'] },
  ],
};
