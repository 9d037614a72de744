import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { runCommand, runScript } from './local/processes';
import { startTestServices } from './local/test-services';

// Runs the stress test or the benchmark against emulators of its own.
runScript(async () => {
  process.env.USAGE_LOG = resolve('.build/usage.log');
  mkdirSync('.build', { recursive: true });
  writeFileSync(process.env.USAGE_LOG, '');
  await startTestServices();
  await runCommand('node', ['--expose-gc', '--import', 'tsx', ...process.argv.slice(2)]);
});
