const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const testing = (...names) => names.map((name) => `<rootDir>/utils/testing/${name}.ts`);

const COMMON = {
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dist/'],
  // A global is slow to reach from Jest's sandbox, and the maths reaches these millions of times.
  sandboxInjectedGlobals: ['Math', 'Number', 'BigInt', 'Object', 'Array'],
};

const transformFor = (platform) => ({
  '\\.[jt]sx?$': ['<rootDir>/scripts/jest/transformer.js', { platform }],
});

const phone = (platform, testMatch) => ({
  ...COMMON,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  transform: transformFor(platform),
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/react-native-skia|'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: testing('seedProperties', 'failOnWarnings'),
});

const ON_BOTH_PHONES = '**/*.phones.test.ts?(x)';

// A test's name says where it runs: x.test.ts in plain Node, x.test.tsx as iOS, x.phones.test.ts(x) as both phones.
module.exports = {
  testTimeout: 120_000,
  testSequencer: '<rootDir>/scripts/jest/androidLast.js',
  projects: [
    {
      ...COMMON,
      displayName: 'node',
      transform: transformFor('ios'),
      testMatch: ['**/*.test.ts', `!${ON_BOTH_PHONES}`],
      moduleNameMapper: { '^expo-localization$': testing('englishDevice') },
      setupFilesAfterEnv: testing('seedProperties', 'failOnWarnings', 'withoutPhone'),
    },
    phone('ios', ['**/*.test.tsx', ON_BOTH_PHONES]),
    phone('android', [ON_BOTH_PHONES]),
  ],
};
