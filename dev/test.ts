import { localPorts, pointAt, TEST_PORT_OFFSET } from './local/addresses';
import { runCommand, runScript } from './local/processes';
import { serveWebBuild } from './local/servers';
import { ensureChromium, startTestServices } from './local/test-services';

const vitest = (project: string) => (args: string[]) =>
  runCommand('npx', ['vitest', 'run', '--project', project, ...args]);

/** The index check comes last, because it examines the queries that the others ran. */
const SUITES: Record<string, (args: string[]) => Promise<unknown>> = {
  rules: vitest('rules'),
  server: vitest('server'),
  stress: () => runCommand('node', ['--import', 'tsx', 'stress/run.ts', '--short']),
  phone: (args) => runCommand('npx', ['jest', ...args]),
  bundles: vitest('bundles'),
  async e2e(args) {
    await serveWebBuild(localPorts(TEST_PORT_OFFSET));
    await runCommand('npx', ['playwright', 'test', ...args], { env: { CHROMIUM: await ensureChromium() } });
  },
  indexes: vitest('indexes'),
};

runScript(async () => {
  const [only, ...args] = process.argv.slice(2).filter((arg) => arg !== '--attach');
  if (process.argv.includes('--attach')) pointAt(localPorts(TEST_PORT_OFFSET));
  else await startTestServices();

  if (only === 'emulators') {
    console.log(
      'The emulators are up. Add --attach to a test command to use them, and press Ctrl-C to stop.',
    );
    await new Promise(() => {});
  }
  for (const [name, run] of Object.entries(SUITES)) {
    if (only && name !== only) continue;
    console.log(`\n== ${name}`);
    await run(args);
  }
});
