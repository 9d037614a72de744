import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import sirv from 'sirv';

import { LOOPBACK, type Ports } from './addresses';
import { runCommand } from './processes';

export async function serveOn(port: number, listener: RequestListener) {
  await once(createServer(listener).listen(port, LOOPBACK), 'listening').catch(() => {
    throw new Error(`Port ${port} is in use: stop what is on it, or set PORT_OFFSET=20 to move every port.`);
  });
}

// Expo's CLI also reads EXPO_BASE_URL, as the app's own address.
export const runExpo = (args: string[], { quiet = true, env = {} } = {}) =>
  runCommand('npx', ['expo', ...args], { quiet, env: { ...env, EXPO_BASE_URL: '' } });

export async function serveWebBuild({ app }: Ports) {
  const folder = `.build/web-${app}`;
  await runExpo(['export', '--platform', 'web', '--output-dir', folder]);
  await serveOn(app, sirv(folder, { single: true, dev: true }));
}
