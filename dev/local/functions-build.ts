import { copyFileSync, cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

import manifest from '@/functions/package.json';

/** Built apart from `functions/`, so that the test store can never be deployed. */
export async function buildEmulatedFunctions(folder: string) {
  await build({
    entryPoints: ['dev/stand-ins/functions.ts'],
    outfile: join(folder, manifest.main),
    external: Object.keys(manifest.dependencies),
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  copyFileSync('functions/package.json', join(folder, 'package.json'));
  cpSync('functions/data', join(folder, 'data'), { recursive: true });
  // Without it the emulator would ask Google for the secret.
  writeFileSync(join(folder, '.secret.local'), 'SERVICE_KEYS={}');
}
