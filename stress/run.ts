import { parseArgs } from 'node:util';

import { runScript, stopEverything } from '@/dev/local/processes';

runScript(async () => {
  const { short } = parseArgs({ options: { short: { type: 'boolean' } } }).values;
  // Under another project id no trigger fires. It is set before the server's code loads.
  process.env.GCLOUD_PROJECT = 'demo-stress';
  const [{ runRaces }, { runRandomOperations }, { auditBookings }, { tally }, { sendThroughOutboxes }] =
    await Promise.all([
      import('./races'),
      import('./random-operations'),
      import('./audit'),
      import('./operations'),
      import('./messages'),
    ]);

  const faults = [...(await runRaces(short ? 5 : 20)), ...(await runRandomOperations(short ? 60 : 800))];
  const audit = await auditBookings();
  const { outOfOrder, ...messages } = await sendThroughOutboxes(short ? 3 : 10, short ? 30 : 110);
  faults.push(...audit.doubleBooked, ...audit.inconsistent);
  if (messages.lost + messages.duplicated + outOfOrder > 0)
    faults.push('Messages were lost, duplicated or reordered.');
  if (tally.hires < (short ? 5 : 50))
    faults.push('Too few hires booked classes for the run to show anything.');

  for (const fault of new Set(faults)) console.error(fault);
  console.log(JSON.stringify({ ...tally, doubleBooked: audit.doubleBooked.length, ...messages }));
  if (faults.length > 0) await stopEverything(1);
});
