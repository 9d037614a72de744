import { FieldValue } from 'firebase-admin/firestore';

import { availabilityCollection } from '@/features/availability/availability.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { jobCells } from '@/features/jobs/job.logic';
import { nameIndexOf } from '@/features/profiles/name-search.logic';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { studioNameFields } from '@/features/profiles/studio.logic';
import { purchasesCollection } from '@/features/purchases/purchase.collection';

import { forEachInTransaction, forEachMatch, matching } from '../database';
import { refreshMatching } from '../matching/refresh';
import { parseSnapshot } from '../reading';

const indexTitles = () =>
  forEachInTransaction(matching(jobsCollection, { status: 'open' }), (transaction, snapshot) => {
    const job = parseSnapshot(jobsCollection, snapshot);
    if (job) transaction.update(snapshot.ref, jobCells(job, job));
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

/** Format 4 kept her reach with her availability. */
async function deriveMatchingRecords() {
  await forEachMatch(matching(resumesCollection).select(), ({ id }) => refreshMatching(id));
  await forEachInTransaction(matching(availabilityCollection).select(), (transaction, availability) => {
    if (availability.get('reach')) transaction.update(availability.ref, { reach: FieldValue.delete() });
  });
}

/** So that a refund can end a feature that is running now. */
const dateRunningFeatures = () =>
  forEachMatch(matching(jobsCollection, { featured: true }), async (job) => {
    const { docs } = await matching(purchasesCollection, { jobId: job.id }).get();
    const [latest] = docs.sort((a, b) => b.get('purchasedAt') - a.get('purchasedAt'));
    if (latest && latest.get('featuredUntil') === undefined)
      await latest.ref.update({ featuredUntil: job.get('featuredUntil') });
  });

export async function migrateToFormat5() {
  await deriveMatchingRecords();
  await indexStudioNames();
  await indexInstructorNames();
  await indexTitles();
  await dateRunningFeatures();
}
