import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { type Outcome, outcomeOf } from './checkReports';
import { EVERY_CHECK, QUICK_CHECKS, reportFile, type Step } from './checkSteps';

type Result = Outcome & { name: string; seconds: number };

const NO_REPORT: Outcome = { passed: 0, failures: ['It wrote no report.'] };
/** Babel and the linters make much short-lived garbage. */
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

async function run({ name, command, output, readReport }: Step): Promise<Result> {
  console.log(`\n== ${name}: ${command}`);
  const start = Date.now();
  const report = reportFile(name);
  // A step that fails must not leave an older report or build to pass on.
  rmSync(output ?? report, { recursive: true, force: true });
  const env = { ...process.env, NODE_OPTIONS, PLAYWRIGHT_JSON_OUTPUT_FILE: report };
  const [status] = await once(spawn(command, { shell: true, stdio: 'inherit', env }), 'close');
  const reported = readReport && (existsSync(report) ? readReport(readFileSync(report, 'utf8')) : NO_REPORT);
  return { name, seconds: Math.round((Date.now() - start) / 1000), ...outcomeOf(status === 0, reported) };
}

/** Each step starts as soon as those that it comes after have ended, or were not asked for. */
function runAll(steps: Step[], wanted: string[]): Promise<Result[][]> {
  const runs = new Map<string, Promise<Result[]>>();
  for (const step of steps) {
    const ready = Promise.all(step.after.map((name) => runs.get(name)));
    runs.set(
      step.name,
      ready.then(async () => (wanted.includes(step.name) ? [await run(step)] : [])),
    );
  }
  return Promise.all(runs.values());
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

async function main(words: string[]): Promise<void> {
  const steps = words.includes('--quick') ? QUICK_CHECKS : EVERY_CHECK;
  const asked = words.filter((word) => word !== '--quick');
  const names = steps.map(({ name }) => name);
  if (asked.some((name) => !names.includes(name))) {
    console.error(`Usage: npm test [-- STEP…], where the steps are ${names.join(', ')}.`);
    process.exit(2);
  }
  mkdirSync('.cache', { recursive: true });
  summarise((await runAll(steps, asked.length > 0 ? asked : names)).flat());
}

void main(process.argv.slice(2));
