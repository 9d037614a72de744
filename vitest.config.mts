import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], options = {}) => ({
  extends: true as const,
  test: { name, include, ...options },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // The files of an emulator suite share one database.
    fileParallelism: !process.env.FIRESTORE_EMULATOR_HOST,
    projects: [
      project(
        'unit',
        ['{components,constants,engine,features,hooks,services,utils}/**/*.test.ts', 'tests/unit/*.test.ts'],
        { setupFiles: 'tests/support/seed.ts' },
      ),
      project('rules', ['tests/rules/*.test.ts']),
      // Under another project id no trigger fires, so each test calls the handlers that it means to.
      project('server', ['tests/server/*.test.ts'], { env: { GCLOUD_PROJECT: 'demo-server' } }),
      project('bundles', ['tests/bundles.test.ts'], { hookTimeout: 900_000 }),
      project('indexes', ['tests/indexes.test.ts']),
    ],
  },
});
