const {availableParallelism} = require('node:os');

const nodeBabelOptions = require('./dev/nodeBabelOptions');

// Each worker's server opens up to 14 of PostgreSQL's default 100 connections.
const MAX_WORKERS = 4;

// Packages that are published only as ES modules or as untranspiled source.
const NODE_TRANSFORMED_PACKAGES = ['@noble', 'uuid', 'marked'];
const NATIVE_TRANSFORMED_PACKAGES = [
  ...NODE_TRANSFORMED_PACKAGES,
  '@?react-native[^/]*',
  '@react-navigation',
  '@flyerhq',
  '@reduxjs',
  'react-error-boundary',
  'immer',
  'react-redux',
];

const baseProject = {
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnConsole.js'],
};

const nodeProject = {
  ...baseProject,
  testEnvironment: 'node',
  // Looking these up through Jest's sandbox dominates the time of cryptographic code.
  sandboxInjectedGlobals: ['Math', 'Object', 'JSON', 'Uint8Array'],
  transform: {'\\.js$': ['babel-jest', nodeBabelOptions]},
  transformIgnorePatterns: [
    `node_modules/(?!(${NODE_TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

const serverProject = {
  ...nodeProject,
  globalSetup: '<rootDir>/__tests__/support/buildServer.js',
};

module.exports = {
  // The default leaves one core idle, which halves a 2-core machine.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['/__tests__/(views|native|integration|system)/'],
    },
    {
      ...baseProject,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/{views,native}/**/*.test.js'],
      resolver: 'react-native-reanimated/jest/resolver',
      // sodium-native's loader needs its Node build, and the preset omits the `node` export condition.
      moduleNameMapper: {'^require-addon$': require.resolve('require-addon')},
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${NATIVE_TRANSFORMED_PACKAGES.join('|')})/)`,
      ],
    },
    {
      ...serverProject,
      displayName: 'integration',
      testMatch: ['<rootDir>/__tests__/integration/**/*.test.js'],
    },
    {
      ...serverProject,
      displayName: 'system',
      testMatch: ['<rootDir>/__tests__/system/**/*.test.js'],
    },
  ],
};
