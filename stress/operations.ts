import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { openClassSet } from '@/engine/openings';
import { classSetOf } from '@/engine/timetable';
import { type Job, jobFormOf } from '@/features/jobs/job.logic';
import { editJob } from '@/functions/src/jobs/edit-job';
import { failureReason } from '@/services/failure.logic';
import { applicationOf, hireInto, moveTo, type Person, releaseFrom } from '@/tests/support/world';
import { memo } from '@/utils/memo';

import { connectAs } from './client';

export const tally = { operations: 0, hires: 0 };
const clientOf = memo((userId: string) => connectAs(userId));

/** A refusal is a fair outcome of a race. Any other failure stops the run. */
function attempt<Result>(work: Promise<Result>) {
  tally.operations++;
  return work.catch((error: unknown) => {
    if (failureReason(error) === 'unexpected') throw error;
    return null;
  });
}

const changeOwnApplication = (job: Job, instructor: Person, changes: object) =>
  attempt(updateDoc(doc(clientOf(instructor.id), applicationOf(job, instructor).path), changes));

export const operations = {
  /** True if it booked classes. */
  async hire(job: Job, instructor: Person, classes = openClassSet(job, Date.now())) {
    const booked =
      (await attempt(hireInto(job, instructor, classes)))?.outcome === 'hired' && classes.length > 0;
    if (booked) tally.hires++;
    return booked;
  },
  move: (...args: Parameters<typeof moveTo>) => attempt(moveTo(...args)),
  release: (...args: Parameters<typeof releaseFrom>) => attempt(releaseFrom(...args)),
  edit: (job: Job, studio: Person, timetable: Job['timetable']) =>
    attempt(editJob.run({ jobId: job.id, job: { ...jobFormOf(job), timetable } }, studio)),
  withdraw: (job: Job, instructor: Person) =>
    changeOwnApplication(job, instructor, { stage: 'withdrawn', stageChangedAt: serverTimestamp() }),
  offerAll: (job: Job, instructor: Person) =>
    changeOwnApplication(job, instructor, {
      offer: classSetOf(job),
      offerLapsed: false,
      offeredAt: serverTimestamp(),
    }),
};

export const times = <Item>(count: number, make: (index: number) => Promise<Item>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
