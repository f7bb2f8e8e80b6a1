const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const { bans } = require('./scripts/lint/bans');
const layers = require('./scripts/lint/layers');

const SOURCE = ['**/*.ts', '**/*.tsx'];
const TESTS = ['**/*.test.ts', '**/*.test.tsx', '**/testing/**', 'e2e/**'];
const NOT_THE_APP = [...TESTS, 'scripts/**', '*.config.ts'];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // fast-check is written as fc.assert(fc.property(…)).
  { files: TESTS, rules: { 'import/no-named-as-default-member': 'off' } },
  // These files exist once `npm run content` has run.
  {
    files: SOURCE,
    rules: { 'import/no-unresolved': ['error', { ignore: ['/assets/content[\\w-]*\\.json$'] }] },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', layers],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: SOURCE, ignores: NOT_THE_APP, rules: bans({ onPhones: true }) },
  { files: ['**/*.web.ts', '**/*.web.tsx'], ignores: NOT_THE_APP, rules: bans({ onPhones: false }) },
  { files: ['utils/storage/sqlite/expoConnection.ts'], rules: bans({ onPhones: true, opensDatabase: true }) },
]);
