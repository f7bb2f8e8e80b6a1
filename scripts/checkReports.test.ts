import { resolve } from 'node:path';

import { outcomeOf, readJestReport, readPlaywrightReport } from './checkReports';

test('Jest’s failed tests, skipped tests and broken suites are each named as a failure', () => {
  const assertionResults = [
    { fullName: 'adds', status: 'passed', failureMessages: [] },
    { fullName: 'divides', status: 'failed', failureMessages: ['\u001b[31mExpected: 2\u001b[39m\n\nGot: 3'] },
    { fullName: 'rounds', status: 'pending', failureMessages: [] },
  ];
  const testResults = [
    { name: resolve('a.test.ts'), status: 'failed', message: 'all of the above', assertionResults },
    { name: resolve('b.test.ts'), status: 'failed', message: 'Cannot find module', assertionResults: [] },
    { name: resolve('c.test.ts'), status: 'passed', assertionResults: assertionResults.slice(0, 1) },
  ];
  expect(readJestReport(JSON.stringify({ numPassedTests: 2, testResults }))).toEqual({
    passed: 2,
    failures: [
      'a.test.ts › divides\n    Expected: 2\n    Got: 3',
      'a.test.ts › rounds\n    pending',
      'b.test.ts\n    Cannot find module',
    ],
  });
});

test('Playwright’s failures are named with their line, in nested groups and outside any test too', () => {
  const spec = (title, status, ...errors) => ({
    title,
    file: 'a.spec.ts',
    line: 3,
    tests: [{ status, results: [{ errors }] }],
  });
  const late = { message: 'Timeout', location: { file: resolve('e2e/a.spec.ts'), line: 9 } };
  const suites = [
    {
      specs: [spec('opens', 'expected'), spec('pans', 'skipped')],
      suites: [{ specs: [spec('zooms', 'unexpected', late)] }],
    },
  ];
  const report = { stats: { expected: 1 }, suites, errors: [{ message: 'no build' }] };
  expect(readPlaywrightReport(JSON.stringify(report))).toEqual({
    passed: 1,
    failures: [
      'pans (a.spec.ts:3)\n    skipped',
      'zooms (e2e/a.spec.ts:9)\n    Timeout',
      'Outside any test\n    no build',
    ],
  });
});

test.each([
  [true, undefined, 1, 0],
  [false, undefined, 0, 1],
  [false, { passed: 9, failures: [] }, 9, 1],
  [false, { passed: 9, failures: ['a', 'b'] }, 9, 2],
])(
  'a step whose success is %s and whose report is %j has %i passed and %i failed',
  (succeeded, report, passed, failed) => {
    const outcome = outcomeOf(succeeded, report);
    expect([outcome.passed, outcome.failures.length]).toEqual([passed, failed]);
  },
);
