import { spawn } from 'node:child_process';
import { once } from 'node:events';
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

type Result = Outcome & { name: string; seconds: number };

const REPORT = '.cache/report.json';
const NO_REPORT: Outcome = { passed: 0, failures: ['It wrote no report.'] };

const script = (name: string, npmName = name): Step => ({ name, command: `npm run --silent ${npmName}` });
const JEST: Step = {
  name: 'jest',
  command: `jest --ci --maxWorkers=100% --json --outputFile=${REPORT}`,
  readReport: readJestReport,
};
const BROWSER: Step = {
  name: 'browser',
  command: 'playwright test --forbid-only --reporter=list,json',
  readReport: readPlaywrightReport,
};

/** Stages run in turn, and a stage's lanes side by side: on a small machine a build or a linter fills one core. */
const STAGES: Step[][][] = [
  [[script('content')]],
  [
    [script('web', 'build:web'), script('lint'), script('types'), { name: 'unused', command: 'knip' }],
    [script('phones', 'build:phones')],
  ],
  [[JEST, BROWSER]],
];

async function succeeds(command: string): Promise<boolean> {
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
  const [status] = await once(spawn(command, { shell: true, stdio: 'inherit', env }), 'close');
  return status === 0;
}

async function installChromium(): Promise<void> {
  console.log('\nNo Chrome or Chromium is on PATH or in CHROME_PATH: installing Chromium with apt.');
  const apt = `${process.getuid?.() === 0 ? '' : 'sudo '}env DEBIAN_FRONTEND=noninteractive apt-get -q`;
  if (await succeeds(`${apt} update && ${apt} install -y --no-install-recommends chromium fonts-noto-cjk`))
    return;
  console.error(
    'Could not install it. Install Chrome or Chromium yourself, and set CHROME_PATH to its program.',
  );
}

async function run({ name, command, readReport }: Step): Promise<Result> {
  console.log(`\n== ${name}: ${command}`);
  const start = Date.now();
  rmSync(REPORT, { force: true });
  // A failed build must not leave the browser tests an older one to pass on.
  if (name === 'web') rmSync('dist', { recursive: true, force: true });
  const succeeded = await succeeds(command);
  const reported = readReport && (existsSync(REPORT) ? readReport(readFileSync(REPORT, 'utf8')) : NO_REPORT);
  return { name, seconds: Math.round((Date.now() - start) / 1000), ...outcomeOf(succeeded, reported) };
}

function summarise(results: Result[]): void {
  const passed = results.reduce((sum, result) => sum + result.passed, 0);
  const failed = results.flatMap(({ name, failures }) => failures.map((text) => `${name}: ${text}`));
  console.log();
  for (const { name, seconds, failures } of results) {
    console.log(`${failures.length ? 'FAIL' : 'ok  '} ${name.padEnd(8)} ${String(seconds).padStart(4)} s`);
  }
  // Named again here, since the end of a long log may be all that is kept.
  for (const text of failed) console.log(text);
  console.log(`${passed} passed, ${failed.length} failed`);
  process.exitCode = failed.length ? 1 : 0;
}

async function main(asked: string[]): Promise<void> {
  const names = STAGES.flat(2).map(({ name }) => name);
  if (asked.some((name) => !names.includes(name))) {
    console.error(`Usage: npm test [-- STEP…], where the steps are ${names.join(', ')}.`);
    process.exit(2);
  }
  const wanted = asked.length > 0 ? asked : names;
  mkdirSync('.cache', { recursive: true });
  if (wanted.includes('browser') && !findChromium()) await installChromium();

  const results: Result[] = [];
  const runLane = async (lane: Step[]): Promise<void> => {
    for (const step of lane) if (wanted.includes(step.name)) results.push(await run(step));
  };
  for (const lanes of STAGES) await Promise.all(lanes.map(runLane));
  summarise(results);
}

void main(process.argv.slice(2));
