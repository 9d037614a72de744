import { runCommand, runScript } from './local/processes';
import { startTestServices } from './local/test-services';

// Runs the stress test or the benchmark against emulators of its own.
runScript(async () => {
  await startTestServices();
  await runCommand('node', ['--expose-gc', '--import', 'tsx', ...process.argv.slice(2)]);
});
