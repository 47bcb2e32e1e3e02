const os = require('node:os');

const preset = require('@react-native/jest-preset/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@native-html',
  'standard-navigation',
  'stringify-entities',
  'character-entities[^/]*',
];

const createProject = ({ displayName, platform, testMatch }) => ({
  displayName,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch,
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupTests.js'],
});

const ACCEPTANCE_TESTS = '**/__tests__/acceptance/**/*.test.{js,jsx}';

module.exports = {
  // An acceptance test file starts a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(4, os.availableParallelism()),
  // The first render in a worker transpiles React Native, which is slow on a busy machine.
  testTimeout: 120_000,
  projects: [
    createProject({
      displayName: 'app',
      platform: 'ios',
      testMatch: ['**/__tests__/**/*.test.{js,jsx}', `!${ACCEPTANCE_TESTS}`],
    }),
    ...['ios', 'android'].map(platform =>
      createProject({
        displayName: platform,
        platform,
        testMatch: [ACCEPTANCE_TESTS],
      }),
    ),
  ],
};
