const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/scripts/'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/react-native-skia|'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: [
    '<rootDir>/utils/testing/seedProperties.ts',
    '<rootDir>/utils/testing/failOnWarnings.ts',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    phone('ios', ['**/*.test.ts?(x)']),
    phone('android', ['**/*.phones.test.ts?(x)']),
    {
      displayName: 'node',
      testMatch: ['<rootDir>/scripts/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/utils/testing/seedProperties.ts'],
    },
  ],
};
