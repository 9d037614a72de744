import pRetry from 'p-retry';

import { runCommand } from './processes';

/** The emulator sometimes answers 500 while an earlier test's clients are still connected. */
export const clearDatabase = () =>
  pRetry(
    async () => {
      const response = await fetch(
        `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/databases/(default)/documents`,
        { method: 'DELETE' },
      );
      if (!response.ok) throw new Error(`The database was not cleared: ${await response.text()}`);
    },
    { retries: 5 },
  );

/** In a process of its own, since the server's code reads the emulators' addresses as it loads. */
export const loadSampleData = () =>
  runCommand('node', ['--import', 'tsx', 'dev/sample/load.ts'], { quiet: true });

/** For loading data in bulk, which would otherwise start a function for every document. */
export async function withoutTriggers(work: () => Promise<unknown>) {
  const tell = (action: string) =>
    fetch(`${process.env.HUB_URL}/functions/${action}BackgroundTriggers`, { method: 'PUT' });
  await tell('disable');
  await work();
  await tell('enable');
}
