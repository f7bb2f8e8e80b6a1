import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { ContentBundle, ContentSummary } from '../../Types';
import { searchTablesOf } from '../search/searchTables';
import { writeWhole } from '../writeWhole';
import { compileAndReport, CONTENT, runCommand } from './commandLine';
import type { Compiled } from './compile';
import { releaseOf } from './release';

function writeAssets(bundle: ContentBundle): void {
  const { contentVersion, edition, presets } = bundle;
  const summary: ContentSummary = { contentVersion, edition, presets };
  writeWhole('assets/content.json', JSON.stringify({ ...bundle, searchTables: searchTablesOf(bundle) }));
  writeWhole('assets/content-summary.json', JSON.stringify(summary));
}

function tally({ sources: { points, formulas, mistakes }, bundle, problems }: Compiled): string {
  const checked = (items: { check?: unknown }[]): number => items.filter(({ check }) => check).length;
  const megabytes = (Buffer.byteLength(JSON.stringify(bundle)) / 1e6).toFixed(2);
  return (
    `${points.length} points, ${formulas.length} formulas (${checked(formulas)} machine-checked), ` +
    `${mistakes.length} mistakes (${checked(mistakes)} machine-checked), ${megabytes} MB. ` +
    `Errors: ${problems.length}.`
  );
}

runCommand(() => {
  const { values, positionals } = parseArgs({
    options: { only: { type: 'boolean', default: false }, record: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (values.only !== positionals.length > 0 || (values.only && values.record)) {
    throw new Error('Usage: npm run content -- [--only FILE… | --record]');
  }
  const compiled = compileAndReport(positionals);
  const { bundle, problems } = compiled;
  console.log(tally(compiled));
  // A bundle that lacked an item would cost pupils its star and progress.
  if (values.only || problems.length > 0) return;
  writeAssets(bundle);
  if (values.record) {
    writeFileSync(join(CONTENT, 'released.json'), `${JSON.stringify(releaseOf(bundle), null, 2)}\n`);
  }
});
