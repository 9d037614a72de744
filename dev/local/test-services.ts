import { chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { pushStandIn } from '../stand-ins/push-service';
import { localPorts, LOOPBACK, pointAt, TEST_PORT_OFFSET } from './addresses';
import { startEmulators } from './emulators';
import { runCommand } from './processes';
import { serveOn } from './servers';

/** Firestore pings Google when it is offline, so the browser can resolve nothing but loopback. */
export const BROWSER_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
];

export async function startTestServices() {
  const ports = localPorts(TEST_PORT_OFFSET);
  pointAt(ports);
  await serveOn(ports.push, pushStandIn());
  await startEmulators(ports);
}

/** The browser named by CHROMIUM, else the one on PATH, else Playwright's own. */
export async function ensureChromium() {
  const onPath = process.env.PATH?.split(delimiter)
    .map((folder: string) => join(folder, 'chromium'))
    .find(existsSync);
  const installed = process.env.CHROMIUM ?? onPath;
  if (installed) return installed;
  await runCommand('npx', ['playwright', 'install', 'chromium'], { quiet: true });
  return chromium.executablePath();
}
