import { localPorts, TEST_PORT_OFFSET } from './local/addresses';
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
  const [only, ...args] = process.argv.slice(2);
  await startTestServices();
  for (const [name, run] of Object.entries(SUITES)) {
    if (only && name !== only) continue;
    console.log(`\n== ${name}`);
    await run(args);
  }
});
