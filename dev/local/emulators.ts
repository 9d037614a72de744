import spawn from 'cross-spawn';
import { once } from 'node:events';
import {
  createWriteStream,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import firebaseConfig from '@/firebase.json';

import { LOOPBACK, type Ports, PROJECT } from './addresses';
import { buildEmulatedFunctions } from './functions-build';
import { onStop } from './processes';

function writeConfig({ offset }: Ports, host: string, source: string) {
  const emulators = Object.entries(firebaseConfig.emulators).map(([name, emulator]) => {
    if (typeof emulator !== 'object' || !('port' in emulator)) return [name, emulator];
    const websocket = 'websocketPort' in emulator ? { websocketPort: emulator.websocketPort + offset } : {};
    return [
      name,
      {
        host: ['auth', 'firestore', 'functions'].includes(name) ? host : emulator.host,
        port: emulator.port + offset,
        ...websocket,
      },
    ];
  });
  const path = `.firebase-${offset}.json`;
  writeFileSync(
    path,
    JSON.stringify({ ...firebaseConfig, functions: { source }, emulators: Object.fromEntries(emulators) }),
  );
  return path;
}

/** As a dependency, firebase-tools would shadow an installed copy that already has its emulator. */
function firebaseCommand(): { command: string; args: string[]; env: object } {
  const installed = !spawn.sync('firebase', ['--version']).error;
  return installed
    ? { command: 'firebase', args: [], env: { npm_config_offline: 'true' } }
    : { command: 'npx', args: ['--yes', 'firebase-tools@14.27.0'], env: {} };
}

export async function startEmulators(
  ports: Ports,
  { dataFolder, host = LOOPBACK }: { dataFolder?: string; host?: string } = {},
) {
  const functionsFolder = `.build/functions-${ports.offset}`;
  await buildEmulatedFunctions(functionsFolder);
  const config = writeConfig(ports, host, functionsFolder);
  const { command, args, env } = firebaseCommand();
  args.push(
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT,
    '--config',
    config,
  );
  if (dataFolder)
    args.push('--export-on-exit', dataFolder, ...(existsSync(dataFolder) ? ['--import', dataFolder] : []));

  // The CLI finds its hub through a file in the temporary folder, which two runs must not share.
  const scratch = mkdtempSync(join(tmpdir(), 'emulators-'));
  // Detached, since a second Ctrl-C would make it quit without saving.
  const child = spawn(command, args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...env, TMPDIR: scratch, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
  });
  const exited = once(child, 'close');
  onStop(async () => {
    if (child.pid && child.exitCode === null) process.kill(-child.pid, 'SIGINT');
    await exited;
    for (const path of [scratch, config]) rmSync(path, { recursive: true, force: true });
  });

  mkdirSync('.build', { recursive: true });
  const logPath = `.build/emulators-${ports.offset}.log`;
  const log = createWriteStream(logPath);
  await new Promise<void>((resolve, reject) => {
    const fail = () => reject(new Error(`${readFileSync(logPath, 'utf8')}\nThe emulators did not start.`));
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk: Buffer) =>
        log.write(chunk, () => {
          if (chunk.includes('Failed to load function')) fail();
          if (chunk.includes('All emulators ready')) resolve();
        }),
      );
    }
    exited.then(fail, reject);
  });
}
