import spawn from 'cross-spawn';
import type { SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const cleanUps: (() => unknown)[] = [];
let stopping = false;

export const onStop = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);

export async function stopEverything(exitCode: number) {
  if (stopping) return;
  stopping = true;
  await Promise.allSettled(cleanUps.map((cleanUp) => cleanUp()));
  process.exit(exitCode);
}

/** Runs a script's body, and stops whatever it started when it ends, fails or is interrupted. */
export function runScript(body: () => Promise<unknown>, exitCodeOnSignal = 130) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void stopEverything(exitCodeOnSignal));
  body().then(
    () => stopEverything(0),
    (error: Error) => {
      if (!stopping) console.error(error.message);
      return stopEverything(1);
    },
  );
}

/** A quiet command's output is shown only if it fails. */
export async function runCommand(
  command: string,
  args: string[],
  { quiet, env }: { quiet?: boolean; env?: Record<string, string> } = {},
) {
  const options: SpawnOptions = {
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    env: { ...process.env, ...env },
  };
  const child = spawn(command, args, options);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
  onStop(() => child.kill());
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${output}\n${[command, ...args].join(' ')} failed.`);
}
