import type { Transaction } from 'firebase-admin/firestore';

import type { Apparatus } from '@/constants/teaching';
import { subtract } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { coverRequestsCollection, type CoverRequest } from '@/features/cover/cover.collection';
import { familyOf, timetableAround } from '@/features/jobs/job-copies.logic';
import { listingFields, releasedFields } from '@/features/jobs/job-state.logic';
import { jobSchema, jobsCollection, type Job, type JobForm } from '@/features/jobs/job.collection';
import { storedJobFields, UNTOUCHED_BY_SERVER } from '@/features/jobs/job.logic';
import { apparatusLabel } from '@/features/profiles/apparatus.logic';
import { sitePlaceOf } from '@/features/profiles/site.logic';
import { inLanguage, text, type Language } from '@/localization';

import { refOf, serverTime } from '../database';

type Terms = Pick<JobForm, 'title' | 'description' | 'place' | 'apparatus' | 'rate' | 'payText'> & {
  studioId: string;
  studioName: string;
  originId: string | null;
};

/** Written for the studio, and so in its language. */
export const coverWording = (apparatus: Apparatus[], language: Language) =>
  inLanguage(language, () => ({
    title: text.cover.job.title(apparatusLabel(apparatus)),
    description: text.cover.job.description(apparatusLabel(apparatus)),
  }));

/** The temporary job that holds exactly these classes for a request. Only regulars see it at first. */
export function newCoverJob(jobId: string, terms: Terms, classes: ClassSet, note: string) {
  const { title, description, place, apparatus, rate, payText, studioId, studioName, originId } = terms;
  const dated = timetableAround(classes, place.zone);

  const form: JobForm = {
    ...dated,
    title,
    description: [description, note].filter(Boolean).join('\n\n'),
    type: 'temporary',
    place,
    apparatus,
    rate,
    payText,
  };
  const fields = {
    ...UNTOUCHED_BY_SERVER,
    ...storedJobFields(form),
    studioId,
    studioName,
    originId,
    leftOut: subtract(classSetOf(dated), classes),
    status: 'open',
    isCover: true,
    regularsOnly: true,
    listed: false,
  };

  const now = Date.now();
  const job = jobSchema.parse({ ...fields, id: jobId, createdAt: now, publishedAt: now });
  const stored = { ...fields, ...listingFields(job, now), createdAt: serverTime, publishedAt: serverTime };
  return {
    job,
    save: (transaction: Transaction) => void transaction.create(refOf(jobsCollection.doc({ jobId })), stored),
  };
}

/** A closed job takes nobody, so its classes move to a cover job that is one of its postings. */
export function moveToCoverJob(
  transaction: Transaction,
  request: CoverRequest,
  closed: Job,
  classes: ClassSet,
) {
  const originId = familyOf(closed);
  const cover = newCoverJob(
    request.id,
    { ...closed, place: sitePlaceOf(closed), originId },
    classes,
    request.note,
  );
  cover.save(transaction);
  transaction.update(refOf(jobsCollection.doc({ jobId: closed.id })), {
    originId,
    ...releasedFields(subtract(closed.released, classes)),
  });
  transaction.update(refOf(coverRequestsCollection.doc({ requestId: request.id })), { jobId: cover.job.id });
  return cover.job;
}
