const expo = require('jest-expo/jest-preset');

// These resolve to ES modules under React Native's export conditions.
const ALSO_TRANSFORMED = 'immer|@reduxjs/toolkit|react-redux|@sentry|';

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts?(x)'],
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(.expo|ios|android|tile-bundle)/'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
  transformIgnorePatterns: expo.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ALSO_TRANSFORMED}`),
  ),
  // A file's first test also pays for loading React Native.
  testTimeout: 60_000,
};
