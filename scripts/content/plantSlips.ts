import { parseArgs } from 'node:util';

import { compileAndReport, runCommand } from './commandLine';
import { mutantsByKind } from './mutants';

runCommand(() => {
  const { values, positionals } = parseArgs({
    options: { missed: { type: 'boolean' } },
    allowPositionals: true,
  });
  const { sources, problems } = compileAndReport(positionals);
  // An item that is already refused would seem to catch every slip.
  if (problems.length > 0) return;
  for (const [kind, mutants] of Object.entries(mutantsByKind(sources))) {
    const missed = mutants.filter((mutant) => !mutant.isRejected());
    if (values.missed) for (const { id, text } of missed) console.log(`${id}: ${text.replaceAll('\n', ' ')}`);
    console.log(`${kind}: ${mutants.length - missed.length} of ${mutants.length} slips rejected`);
  }
});
