const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@maplibre|'),
  ),
  moduleNameMapper: { '\\.(pbf|mp3|m4a|wav)$': '<rootDir>/__tests__/asset.ts' },
  testTimeout: 120_000,
};
