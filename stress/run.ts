import { parseArgs } from 'node:util';

import { clearDatabase } from '@/dev/local/emulator-data';
import { runScript, stopEverything } from '@/dev/local/processes';

import { audit, findings } from './audit';
import { runCoverRaces } from './cover-races';
import { sendThroughOutboxes } from './messages';
import { tally } from './operations';
import { runRaces } from './races';
import { runRandomOperations } from './random-operations';

runScript(async () => {
  const { short } = parseArgs({ options: { short: { type: 'boolean' } } }).values;
  await clearDatabase();

  const faults = await runRaces(short ? 5 : 20);
  const cover = await runCoverRaces(short ? 5 : 20, short ? 1 : 5);
  faults.push(...cover.wrong);
  await runRandomOperations(short ? 60 : 800, short ? 2 : 6);
  await audit();
  const { outOfOrder, ...messages } = await sendThroughOutboxes(short ? 3 : 10, short ? 30 : 110);

  faults.push(...Object.values(findings).flatMap((found) => [...found]));
  if (messages.lost + messages.duplicated + outOfOrder > 0)
    faults.push('Messages were lost, duplicated or reordered.');
  if (tally.hires < (short ? 5 : 50))
    faults.push('Too few hires booked classes for the run to show anything.');

  for (const fault of faults) console.error(fault);
  const counts = Object.entries(findings).map(([name, found]) => [name, found.size]);
  console.log(
    JSON.stringify({
      ...tally,
      coverRaces: cover.coverRaces,
      coverRacesWrong: cover.wrong.length,
      ...Object.fromEntries(counts),
      ...messages,
    }),
  );
  if (faults.length > 0) await stopEverything(1);
});
