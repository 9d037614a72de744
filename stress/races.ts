import { setTimeout } from 'node:timers/promises';

import { weeklyAt } from '@/dev/sample/records';
import { classSetOf } from '@/engine/timetable';
import type { Job } from '@/features/jobs/job.collection';
import { block } from '@/tests/support/dates';
import { addApplication, addInstructor, addJob, addStudio, type Person } from '@/tests/support/world';
import { timeOfMinute } from '@/utils/dates';

import { operations, times } from './operations';

async function addContender({
  instructor,
  job,
  at = '18:00',
}: { instructor?: Person; job?: Job; at?: string } = {}) {
  const studio = await addStudio();
  const pair = [
    job ?? (await addJob(studio, block([2], [at], 1))),
    instructor ?? (await addInstructor()),
  ] as const;
  await addApplication(...pair);
  return { pair, studio };
}

type Contender = Awaited<ReturnType<typeof addContender>>;

const HIRE_RACES: Record<string, (width: number) => Promise<Contender[]>> = {
  async 'studios hiring one instructor for overlapping classes'(width) {
    const instructor = await addInstructor();
    return times(width, (index) => addContender({ instructor, at: timeOfMinute(18 * 60 + index) }));
  },
  async 'applicants for one class'(width) {
    const job = await addJob(await addStudio(), block([2], ['18:00'], 1));
    return times(width, () => addContender({ job }));
  },
  'copies of one hire': async (width) => Array(width).fill(await addContender()),
};

/** Whichever side wins these, the audit must find the stored data consistent. */
const RIVALS_OF_A_HIRE: ((contender: Contender) => Promise<unknown>)[] = [
  ({ pair }) => operations.withdraw(...pair),
  ({ pair }) => operations.release(...pair, classSetOf(pair[0])),
  ({ pair: [job] }) => operations.edit(job, weeklyAt([2], ['20:00'])),
  ({ pair: [, instructor], studio }) => operations.block(instructor, studio),
];

export async function runRaces(width: number) {
  const faults: string[] = [];
  for (const [name, lineUp] of Object.entries(HIRE_RACES)) {
    const outcomes = await Promise.all((await lineUp(width)).map(({ pair }) => operations.hire(...pair)));
    const winners = outcomes.filter(Boolean).length;
    console.error(`${width} ${name}: ${winners} won`);
    if (winners !== 1) faults.push(`The race of ${name} had ${winners} winners.`);
  }
  for (const rival of RIVALS_OF_A_HIRE) {
    for (let lead = 0; lead < width; lead += 4) {
      const contender = await addContender();
      await Promise.all([
        operations.hire(...contender.pair),
        setTimeout(2 * lead).then(() => rival(contender)),
      ]);
    }
  }
  return faults;
}
