import { findChromium } from './browser/chromium';
import { readJestReport, readPlaywrightReport, type ReportReader } from './checkReports';

export interface Step {
  name: string;
  command: string;
  /** Steps higher in the list, which make what this one reads or would only fight it for a core. */
  after: string[];
  /** What it writes, which is removed before it starts. */
  output?: string;
  readReport?: ReportReader;
}

export const reportFile = (step: string): string => `.cache/${step}-report.json`;

const npmRun = (script: string): string => `npm run --silent ${script}`;

const jest = (after: string[], choice = ''): Step => ({
  name: 'jest',
  command: `jest ${choice} --ci --maxWorkers=100% --json --outputFile=${reportFile('jest')}`,
  after,
  readReport: readJestReport,
});

/** The content's build fills one core, so the linters run beside it. Jest fills the browser's waits. */
export const EVERY_CHECK: Step[] = [
  { name: 'font', command: npmRun('content:font'), after: [] },
  { name: 'content', command: 'tsx scripts/content/build.ts', after: ['font'] },
  // Afresh, since a file that has not changed may import one that has moved.
  { name: 'lint', command: npmRun('lint'), after: ['font'], output: '.cache/eslint' },
  { name: 'types', command: npmRun('types'), after: ['lint'] },
  { name: 'unused', command: 'knip', after: ['content', 'types'] },
  { name: 'web', command: npmRun('export:web'), after: ['content'], output: 'dist' },
  { name: 'phones', command: npmRun('export:phones'), after: ['unused'] },
  jest(['phones']),
  {
    name: 'browser',
    command: `${findChromium() ? '' : `${npmRun('install:browser')} && `}playwright test --forbid-only --reporter=list,json`,
    after: ['web'],
    readReport: readPlaywrightReport,
  },
];

/** For the edit loop, once the content has been built. Jest runs what uncommitted changes can reach. */
export const QUICK_CHECKS: Step[] = [
  { name: 'types', command: npmRun('types'), after: [] },
  { name: 'lint', command: npmRun('lint'), after: ['types'] },
  jest([], '--selectProjects=node --onlyChanged --testPathIgnorePatterns=/scripts/'),
];
