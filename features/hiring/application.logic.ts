import { union } from '@/engine/class-sets';
import type { Rate } from '@/engine/pay';
import { familyOf } from '@/features/jobs/job-copies.logic';
import type { Job } from '@/features/jobs/job.collection';
import { whereEqual } from '@/services/query.logic';

import { applicationsCollection, type Application, type Stage } from './application.collection';

const MAX_ON_OPEN_JOBS = 1000;

/** An offer made before its job moved was for classes at another place. */
export const predatesMove = (application: Application, job: Job) => application.offeredAt < job.movedAt;

export const newApplication = (
  job: { id: string; studioId: string; rate: Rate | null },
  instructorId: string,
  { note, offer, relocates = false }: Pick<Application, 'note' | 'offer'> & { relocates?: boolean },
) => ({
  jobId: job.id,
  studioId: job.studioId,
  instructorId,
  note,
  offer,
  relocates,
  rate: job.rate,
  stage: 'new',
  offerLapsed: false,
  jobOpen: true,
  blocked: false,
});

export const applicationsQuery = (instructorId: string) =>
  applicationsCollection.query({
    where: [['instructorId', '==', instructorId]],
    orderBy: [['createdAt', 'desc']],
  });

/** For applications and invitations. The server clears `jobOpen` when a job closes, so this never reads her history. */
export const onOpenJobs = (instructorId: string) => ({
  where: whereEqual({ instructorId, jobOpen: true }),
  limit: MAX_ON_OPEN_JOBS,
});

export const applicantsQuery = (studioId: string, jobId: string, stage: Stage) =>
  applicationsCollection.query({
    where: whereEqual({ studioId, jobId, stage, blocked: false }),
    orderBy: [['createdAt', 'desc']],
  });

export const freedFromQuery = (instructorId: string, from: string) =>
  applicationsCollection.query({
    where: [
      ['instructorId', '==', instructorId],
      ['freedUntil', '>=', from],
    ],
    orderBy: [['freedUntil', 'asc']],
    limit: MAX_ON_OPEN_JOBS,
  });

/** A job as it is open to her: without the classes that she was freed from in its other postings. */
export function withoutFreedElsewhere(job: Job, applications: Application[]): Job {
  const elsewhere = applications.filter(
    ({ jobId, freedIn }) => freedIn === familyOf(job) && jobId !== job.id,
  );
  return elsewhere.length === 0
    ? job
    : {
        ...job,
        taken: union(
          job.taken,
          elsewhere.flatMap(({ freed }) => freed),
        ),
      };
}
