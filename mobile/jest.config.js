const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  setupFilesAfterEnv: ['<rootDir>/__tests__/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@maplibre|p-limit|yocto-queue|flatbush|flatqueue|'),
  ),
  moduleNameMapper: { '\\.(pbf|mp3|m4a|wav)$': '<rootDir>/__tests__/asset.ts' },
};
const { watchPlugins: _onlyForTheRoot, ...android } = require('jest-expo/android/jest-preset');

module.exports = {
  projects: [
    { ...shared, displayName: 'iOS', preset: 'jest-expo', testMatch: ['**/__tests__/**/*.test.ts?(x)'] },
    // Libraries have their own files for Android, so the screens are mounted on those too.
    {
      ...android,
      ...shared,
      moduleNameMapper: { ...shared.moduleNameMapper, ...android.moduleNameMapper },
      testMatch: ['<rootDir>/__tests__/screens.test.tsx'],
    },
  ],
  testTimeout: 120_000,
};
