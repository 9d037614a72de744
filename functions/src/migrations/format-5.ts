import { jobsCollection } from '@/features/jobs/job.collection';
import { jobCells } from '@/features/jobs/job.logic';
import { nameIndexOf } from '@/features/profiles/name-search.logic';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { studioNameFields } from '@/features/profiles/studio.logic';

import { forEachInTransaction, matching } from '../database';
import { parseSnapshot } from '../reading';

const indexTitles = () =>
  forEachInTransaction(matching(jobsCollection, { status: 'open' }), (transaction, snapshot) => {
    const job = parseSnapshot(jobsCollection, snapshot);
    if (job) transaction.update(snapshot.ref, { cells: jobCells(job, job) });
  });

const indexInstructorNames = () =>
  forEachInTransaction(matching(resumesCollection), (transaction, snapshot) => {
    const resume = parseSnapshot(resumesCollection, snapshot);
    if (resume) transaction.update(snapshot.ref, { nameIndex: nameIndexOf(resume.displayName) });
  });

const indexStudioNames = () =>
  forEachInTransaction(matching(studiosCollection), (transaction, snapshot) => {
    const studio = parseSnapshot(studiosCollection, snapshot);
    if (studio) transaction.update(snapshot.ref, studioNameFields(studio.name));
  });

export async function migrateToFormat5() {
  await indexStudioNames();
  await indexInstructorNames();
  await indexTitles();
}
