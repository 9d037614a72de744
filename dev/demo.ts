import { rmSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { localPorts, LOOPBACK, pointAt } from './local/addresses';
import { loadSampleData } from './local/emulator-data';
import { startEmulators } from './local/emulators';
import { runCommand, runScript } from './local/processes';
import { runExpo, serveOn, serveWebBuild } from './local/servers';
import { SAMPLE_PASSWORD, SAMPLE_SIGN_INS } from './sample/people';
import { pushStandIn } from './stand-ins/push-service';

const DATA_FOLDER = '.demo-data';

function lanAddress() {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('This computer is on no network that a phone could join.');
  return address;
}

runScript(async () => {
  const { reset, lan, watch } = parseArgs({
    options: { reset: { type: 'boolean' }, lan: { type: 'boolean' }, watch: { type: 'boolean' } },
  }).values;
  const ports = localPorts();
  pointAt(ports, lan ? lanAddress() : LOOPBACK);
  await serveOn(ports.push, pushStandIn());
  if (reset) rmSync(DATA_FOLDER, { recursive: true, force: true });

  console.log('Starting the emulators and building the app. The first time takes a few minutes…');

  await Promise.all([
    startEmulators(ports, { dataFolder: DATA_FOLDER, host: lan ? '0.0.0.0' : LOOPBACK }).then(loadSampleData),
    watch || serveWebBuild(ports),
  ]);

  console.log(`Ready at ${watch ? `http://localhost:${ports.metro}` : process.env.APP_URL}`);
  for (const [role, { email }] of Object.entries(SAMPLE_SIGN_INS))
    console.log(`  ${role}: ${email}  password: ${SAMPLE_PASSWORD}`);
  console.log('Ctrl-C saves the data and stops everything.');
  await Promise.all([
    runCommand('node', ['--import', 'tsx', 'dev/stand-ins/scheduler.ts']),
    (lan || watch) &&
      runExpo(['start', lan ? '--lan' : '--localhost', '--port', String(ports.metro)], { quiet: false }),
  ]);
}, 0);
