import { countOf, readJestReport, readPlaywrightReport } from './checkReports';

test('Jest’s failed tests, skipped tests and broken suites all count as failures', () => {
  const report = { numTotalTests: 10, numPassedTests: 7, numFailedTests: 2, numRuntimeErrorTestSuites: 1 };
  expect(readJestReport(JSON.stringify(report))).toEqual({ passed: 7, failed: 4 });
});

test('Playwright’s errors outside any test count as failures', () => {
  const report = {
    stats: { expected: 5, unexpected: 1, flaky: 1, skipped: 0 },
    errors: [{ message: 'no build' }],
  };
  expect(readPlaywrightReport(JSON.stringify(report))).toEqual({ passed: 5, failed: 3 });
});

test.each([
  [true, undefined, { passed: 1, failed: 0 }],
  [false, undefined, { passed: 0, failed: 1 }],
  [false, { passed: 9, failed: 0 }, { passed: 9, failed: 1 }],
  [false, { passed: 9, failed: 4 }, { passed: 9, failed: 4 }],
])('a step whose success is %s and whose report is %j counts as %j', (succeeded, report, count) => {
  expect(countOf(succeeded, report)).toEqual(count);
});
