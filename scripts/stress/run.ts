import { spawnSync } from 'node:child_process';

/** With STRESS set, these tests run for much longer than they do in `npm test`. */
const COMMANDS = [
  'npm run build:web',
  'npx jest scripts/stress/crash.test.ts utils/stores/model.test.ts utils/stores/tenWeeks.test.ts utils/stores/salvage.test.ts',
  'npx playwright test e2e/monkey.spec.ts e2e/doubleTaps.spec.ts',
];

const env = { ...process.env, STRESS: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const failed = COMMANDS.filter(
  (command) => spawnSync(command, { shell: true, stdio: 'inherit', env }).status !== 0,
);

for (const command of failed) console.error(`Failed: ${command}`);
process.exitCode = failed.length > 0 ? 1 : 0;
