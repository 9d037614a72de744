import { setTimeout } from 'node:timers/promises';

import { sweepRequests } from '@/functions/src/cover/advance';
import { sweepJobs } from '@/functions/src/jobs/closing';
import { MINUTE } from '@/utils/dates';

import { runScript } from '../local/processes';
import { retryClosedTransactions } from './emulator-transactions';

// The emulators run no scheduled function, so the demo does their work here.
runScript(async () => {
  retryClosedTransactions();
  for (;;) {
    await Promise.all([sweepRequests(), sweepJobs(Date.now())]).catch(console.error);
    await setTimeout(MINUTE);
  }
});
