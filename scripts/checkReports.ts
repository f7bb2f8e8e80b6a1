import { relative } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';

export interface Outcome {
  passed: number;
  /** One text for each failure: its name, and the start of its message. */
  failures: string[];
}

export type ReportReader = (json: string) => Outcome;

interface JestReport {
  numPassedTests: number;
  testResults: {
    name: string;
    status: string;
    message: string;
    assertionResults: { fullName: string; status: string; failureMessages: string[] }[];
  }[];
}

const MESSAGE_LINES = 8;

function failure(name: string, message = ''): string {
  const lines = stripVTControlCharacters(message)
    .split('\n')
    .filter((line) => line.trim());
  return [name, ...lines.slice(0, MESSAGE_LINES)].join('\n    ');
}

/** A suite that could not load counts as one failure. A skipped test has not passed, so it counts too. */
export const readJestReport: ReportReader = (json) => {
  const { numPassedTests, testResults }: JestReport = JSON.parse(json);
  const failures = testResults.flatMap(({ name, status, message, assertionResults }) => {
    const file = relative('.', name);
    const own = assertionResults
      .filter((result) => result.status !== 'passed')
      .map((result) => failure(`${file} › ${result.fullName}`, result.failureMessages[0] ?? result.status));
    return own.length === 0 && status === 'failed' ? [failure(file, message)] : own;
  });
  return { passed: numPassedTests, failures };
};

function failuresIn({ specs, suites = [] }: JSONReportSuite): string[] {
  const own = specs.flatMap(({ file, line, title, tests }) =>
    tests
      .filter(({ status }) => status !== 'expected')
      .map(({ status, results }) => {
        const error = results[0]?.errors.at(-1);
        const { file: source = file, line: sourceLine = line } = error?.location ?? {};
        return failure(`${title} (${relative('.', source)}:${sourceLine})`, error?.message ?? status);
      }),
  );
  return own.concat(suites.flatMap(failuresIn));
}

export const readPlaywrightReport: ReportReader = (json) => {
  const { stats, suites, errors }: JSONReport = JSON.parse(json);
  const outside = errors.map(({ message }) => failure('Outside any test', message));
  return { passed: stats.expected, failures: suites.flatMap(failuresIn).concat(outside) };
};

/** A step without a report is one check. A step that failed never counts as having no failure. */
export function outcomeOf(succeeded: boolean, reported?: Outcome): Outcome {
  const { passed, failures } = reported ?? { passed: Number(succeeded), failures: [] };
  return { passed, failures: succeeded || failures.length > 0 ? failures : ['See its output above.'] };
}
