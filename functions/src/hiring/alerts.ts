import { intersect, isSubset, subtract } from '@/engine/class-sets';
import { classesIn, countedSpan, type ClassSet } from '@/engine/classes';
import { openClasses, openClassSet } from '@/engine/openings';
import { isUnderpaid } from '@/engine/pay';
import { freedDates } from '@/engine/skills';
import { classSetOf } from '@/engine/timetable';
import type { CoverRequest } from '@/features/cover/cover.collection';
import { asksQuery, openRequestsQuery } from '@/features/cover/cover.logic';
import type { Booking } from '@/features/hiring/booking.collection';
import { wouldRelocate } from '@/features/hiring/relocation.logic';
import { underpaidPart } from '@/features/jobs/job-pay.logic';
import { takesApplications } from '@/features/jobs/job-state.logic';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import { cellsAt } from '@/features/places/cells.logic';

import { reachTest, type Candidate } from '../matching/candidates';
import { freeClassesJudge } from '../matching/free-classes';
import { readerOf, readList, readMany } from '../reading';
import { alertAmong, type Alert } from './send-alerts';

const PUBLISHED_LIMIT = 'published';

/** Counted apart for each studio, so that one's bad week leaves her other alerts alone. */
const freedLimit = ({ studioId }: Job) => `cover_${studioId}`;

function worthwhile(free: ClassSet, job: Job, { availability }: Candidate) {
  const paid = free.filter(
    ({ minutes }) => !isUnderpaid(job.rate, minutes, availability?.minimumPay ?? null),
  );
  return paid.length > 0 ? paid : null;
}

async function alertFitting(job: Job, wanted: ClassSet, alert: Alert, skippedIds: string[] = []) {
  const now = Date.now();
  const open = intersect(openClassSet(job, now), wanted);
  if (!takesApplications(job, now) || open.length === 0) return;

  const classes = classesIn(open, job.zone, countedSpan(open));
  const isInReach = reachTest(job, classes);
  const freeOf = await freeClassesJudge(readerOf(), job, classes);

  await alertAmong(job, alert, cellsAt(job), (candidate) =>
    isInReach(candidate) && !skippedIds.includes(candidate.id)
      ? worthwhile(freeOf(candidate) ?? [], job, candidate)
      : null,
  );
}

/** She asked for this country, so she also hears of a job whose fit cannot be told. */
async function alertWillingToGo(job: Job, alert: Alert) {
  const now = Date.now();
  if (!takesApplications(job, now) || job.type === 'temporary') return;
  const freeOf = await freeClassesJudge(readerOf(), job, openClasses(job, now));

  await alertAmong(job, alert, [job.country], (candidate) => {
    const { profile, availability } = candidate;
    if (!availability || !wouldRelocate(job, profile, availability, now)) return null;
    const free = freeOf({ ...candidate, relocates: true });
    if (free) return worthwhile(free, job, candidate);
    return underpaidPart(job, availability.minimumPay, now) === 'all' ? null : [];
  });
}

export async function alertPublished(jobId: string) {
  const [job] = await readMany(readerOf(), [jobsCollection.doc({ jobId })]);
  if (!job || job.isCover) return;

  const alert = { id: `published_${jobId}`, limit: PUBLISHED_LIMIT };
  await alertFitting(job, classSetOf(job), { ...alert, kind: 'opening' });
  await alertWillingToGo(job, { ...alert, kind: 'openingAway' });
}

/** Classes that a request looks for are left to it, so that regulars hear first. */
export async function alertFreed(before: Booking, after: Booking | null, eventId: string) {
  const freed = subtract(before.classes, after?.classes ?? []);
  if (freed.length === 0) return;

  const [[job], requests] = await Promise.all([
    readMany(readerOf(), [jobsCollection.doc(before)]),
    readList(readerOf(), openRequestsQuery(before.studioId, before.jobId)),
  ]);
  if (!job) return;

  const classes = subtract(
    freed,
    requests.flatMap(({ wanted }) => wanted),
  );
  const kind = isSubset(classes, freedDates(job)) ? 'coverOpening' : 'opening';
  await alertFitting(job, classes, { id: `freed_${eventId}`, kind, limit: freedLimit(job) }, [
    before.instructorId,
  ]);
}

/** Those who have a part in the request know of it already. */
export async function alertNearby(request: CoverRequest, job: Job) {
  const asks = await readList(readerOf(), asksQuery({ requestId: request.id }));
  await alertFitting(
    { ...job, type: 'temporary' },
    request.wanted,
    { id: `nearby_${request.id}`, kind: 'coverOpening', limit: freedLimit(job) },
    asks.map(({ instructorId }) => instructorId),
  );
}
