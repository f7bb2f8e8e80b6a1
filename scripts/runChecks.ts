import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { findChromium } from './browser/chromium';
import {
  type Outcome,
  outcomeOf,
  readJestReport,
  readPlaywrightReport,
  type ReportReader,
} from './checkReports';

interface Step {
  name: string;
  command: string;
  readReport?: ReportReader;
}

const REPORT = '.cache/report.json';
const NO_REPORT: Outcome = { passed: 0, failures: ['It wrote no report.'] };

const STEPS: Step[] = [
  { name: 'content', command: 'npm run --silent content' },
  { name: 'lint', command: 'npm run --silent lint' },
  { name: 'types', command: 'npm run --silent types' },
  { name: 'unused', command: 'knip' },
  {
    name: 'jest',
    command: `jest --ci --maxWorkers=100% --json --outputFile=${REPORT}`,
    readReport: readJestReport,
  },
  { name: 'web', command: 'npm run --silent build:web' },
  {
    name: 'browser',
    command: 'playwright test --forbid-only --reporter=list,json',
    readReport: readPlaywrightReport,
  },
  { name: 'phones', command: 'npm run --silent build:phones' },
];

function succeeds(command: string): boolean {
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
  return spawnSync(command, { shell: true, stdio: 'inherit', env }).status === 0;
}

function installChromium(): void {
  console.log('\nNo Chrome or Chromium is on PATH or in CHROME_PATH: installing Chromium with apt.');
  const apt = `${process.getuid?.() === 0 ? '' : 'sudo '}env DEBIAN_FRONTEND=noninteractive apt-get -q`;
  if (succeeds(`${apt} update && ${apt} install -y --no-install-recommends chromium fonts-noto-cjk`)) return;
  console.error(
    'Could not install it. Install Chrome or Chromium yourself, and set CHROME_PATH to its program.',
  );
}

function run({ name, command, readReport }: Step): Outcome & { name: string; seconds: number } {
  console.log(`\n== ${name}: ${command}`);
  const start = Date.now();
  rmSync(REPORT, { force: true });
  // A failed build must not leave the browser tests an older one to pass on.
  if (name === 'web') rmSync('dist', { recursive: true, force: true });
  const succeeded = succeeds(command);
  const reported = readReport && (existsSync(REPORT) ? readReport(readFileSync(REPORT, 'utf8')) : NO_REPORT);
  return { name, seconds: Math.round((Date.now() - start) / 1000), ...outcomeOf(succeeded, reported) };
}

const wanted: string[] = process.argv.slice(2);
const names: string[] = STEPS.map(({ name }) => name);
if (wanted.some((name) => !names.includes(name))) {
  console.error(`Usage: npm test [-- STEP…], where the steps are ${names.join(', ')}.`);
  process.exit(2);
}

const steps: Step[] = STEPS.filter(({ name }) => !wanted.length || wanted.includes(name));
mkdirSync('.cache', { recursive: true });
if (steps.some(({ name }) => name === 'browser') && !findChromium()) installChromium();
const results = steps.map(run);
const passed: number = results.reduce((sum, result) => sum + result.passed, 0);
const failed: string[] = results.flatMap(({ name, failures }) => failures.map((text) => `${name}: ${text}`));

console.log();
for (const { name, seconds, failures } of results) {
  console.log(`${failures.length ? 'FAIL' : 'ok  '} ${name.padEnd(8)} ${String(seconds).padStart(4)} s`);
}
// Named again here, since the end of a long log may be all that is kept.
for (const text of failed) console.log(text);
console.log(`${passed} passed, ${failed.length} failed`);
process.exitCode = failed.length ? 1 : 0;
