import { beforeEach, describe, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import { countClasses, intersect, isSubset, normalize, subtract } from '@/engine/class-sets';
import { within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { coverJobFor } from '@/features/jobs/job-copies.logic';
import { closedWithReleasesQuery } from '@/features/jobs/job-queries.logic';
import { uncoveredClasses } from '@/features/jobs/job-state.logic';
import type { Job, JobForm } from '@/features/jobs/job.collection';
import { jobFormOf } from '@/features/jobs/job.logic';
import { closeJob, dismissReleased } from '@/functions/src/jobs/closing';
import { saveJob } from '@/functions/src/jobs/save-job';
import { readerOf, readList } from '@/functions/src/reading';
import { block, dayOfWeek } from '@/tests/support/dates';
import {
  addHire,
  addInstructor,
  addJob,
  addStudio,
  changeJob,
  freshId,
  releaseFrom,
  type Person,
} from '@/tests/support/world';
import { weeksFrom } from '@/utils/dates';

let maya: Person, hannah: Person, studio: Person, job: Job;

const classesOf = (week: number, at: string) =>
  within(classSetOf(job), weeksFrom(dayOfWeek(week, 1), 1)).filter((series) => series.at === at);
const close = ({ id }: Job) => closeJob.run({ jobId: id }, studio);
const uncovered = async ({ id }: Job) => countClasses(uncoveredClasses(await readJob(id), Date.now()));

async function post(
  form: JobForm,
  copyOf: Job,
  { jobId = freshId('copy'), publish = true, by = studio } = {},
) {
  await saveJob.run({ jobId, edit: { base: {}, edited: form }, publish, copyOf: copyOf.id }, by);
  return readJob(jobId);
}

// Of six classes, Maya and Hannah teach three that no timetable could leave out by itself.
beforeEach(async () => {
  await clearDatabase();
  [maya, hannah, studio] = [await addInstructor(), await addInstructor('Hannah'), await addStudio()];
  job = await addJob(studio, block([2], ['18:00', '19:00'], 3));
  await addHire(job, maya, [...classesOf(1, '18:00'), ...classesOf(2, '19:00')]);
  await addHire(job, hannah, classesOf(1, '19:00'));
  await close(job);
  job = await readJob(job.id);
});

describe('a job that is posted again', () => {
  it('never gives a class a second teacher, however often it is copied or edited', async () => {
    const copy = await post(jobFormOf(job), job);
    expect(normalize(classSetOf(copy))).toEqual(subtract(classSetOf(job), job.taken));
    await changeJob(copy, { endDate: dayOfWeek(4, 7) });
    expect(await uncovered(copy)).toBe(5);
    expect(await addHire(copy, await addInstructor(), classSetOf(job))).toMatchObject({
      outcome: 'impossible',
    });

    await addHire(copy, await addInstructor(), classesOf(3, '18:00'));
    await expect(post(jobFormOf(job), job)).rejects.toThrow('nothingLeftToPost');
    await close(copy);
    expect(await uncovered(await post(jobFormOf(job), copy))).toBe(2);
  });

  it('is shared out when its draft is published', async () => {
    const draft = await post(jobFormOf(job), job, { publish: false });
    await releaseFrom(job, hannah, job.taken);
    expect(await uncovered(job)).toBe(1);
    await saveJob.run({ jobId: draft.id, edit: { base: {}, edited: {} }, publish: true }, studio);
    expect([await uncovered(job), await uncovered(draft)]).toEqual([0, 4]);
  });

  it('keeps every class in another city, and can be copied only by its own studio', async () => {
    expect(await uncovered(await post({ ...jobFormOf(job), place: CITIES.lisbon }, job))).toBe(6);
    await expect(post(jobFormOf(job), job, { by: await addStudio('Rival') })).rejects.toThrow('denied');
  });
});

describe('classes released from a closed job', () => {
  const needingCover = () => readList(readerOf(), closedWithReleasesQuery(studio.id, Date.now()));
  beforeEach(() => releaseFrom(job, maya, job.taken));

  it('need cover until a temporary job takes them over, which leaves a colleague’s class alone', async () => {
    const [closed] = await needingCover();
    expect(await uncovered(closed)).toBe(2);
    const cover = await post(coverJobFor(closed, closed.released), closed);
    expect([
      isSubset(closed.released, classSetOf(cover)),
      intersect(classSetOf(cover), closed.taken),
    ]).toEqual([true, []]);
    expect(await needingCover()).toEqual([]);
  });

  it('or until the studio dismisses them', async () => {
    await dismissReleased.run({ jobId: job.id, classes: classesOf(1, '18:00') }, studio);
    expect(await uncovered(job)).toBe(1);
  });
});
