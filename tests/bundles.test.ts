import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';

import { runExpo } from '@/dev/local/servers';

import { PRODUCTION } from './support/release-settings';

const FOLDER = '.build/phones';
const PLATFORMS = ['ios', 'android'];
const readJson = (path: string) => JSON.parse(readFileSync(join(FOLDER, path), 'utf8'));

beforeAll(async () => {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platforms, '--no-bytecode', '--source-maps', '--output-dir', FOLDER], {
    env: { ...PRODUCTION, NODE_ENV: 'production' },
  });
});

it.each(PLATFORMS)('builds the %s release with nothing of the development tools', (platform) => {
  const { sources } = readJson(`${readJson('metadata.json').fileMetadata[platform].bundle}.map`);
  expect(sources).toContain('/node_modules/expo-calendar/src/Calendar.ts');
  expect(sources).toContain('/features/purchases/store-adapter.ts');
  expect(sources.filter((source: string) => source.startsWith('/dev/'))).toEqual([]);
});
