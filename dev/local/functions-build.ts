import { copyFileSync, cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

import manifest from '@/functions/package.json';

/** Lays out a folder as `functions/` is, from another entry point. Gives the path of its bundle. */
export async function buildServer(entry: string, folder: string) {
  const outfile = join(folder, manifest.main);
  await build({
    entryPoints: [entry],
    outfile,
    external: Object.keys(manifest.dependencies),
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  copyFileSync('functions/package.json', join(folder, 'package.json'));
  cpSync('functions/data', join(folder, 'data'), { recursive: true });
  return outfile;
}

/** Built apart from `functions/`, so that the test store can never be deployed. */
export async function buildEmulatedFunctions(folder: string) {
  await buildServer('dev/stand-ins/functions.ts', folder);
  // Without it the emulator would ask Google for the secret.
  writeFileSync(join(folder, '.secret.local'), 'SERVICE_KEYS={}');
}
