import { intersect, isSubset, subtract } from '@/engine/class-sets';
import { classesIn, countedSpan, type ClassSet } from '@/engine/classes';
import { openClasses, openClassSet } from '@/engine/openings';
import { isUnderpaid } from '@/engine/pay';
import { freedDates } from '@/engine/skills';
import { classSetOf } from '@/engine/timetable';
import type { CoverRequest } from '@/features/cover/cover.collection';
import { asksQuery, openRequestsQuery } from '@/features/cover/cover.logic';
import type { Booking } from '@/features/hiring/booking.collection';
import { underpaidPart } from '@/features/jobs/job-pay.logic';
import { takesApplications } from '@/features/jobs/job-state.logic';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import { DAILY_ALERT_LIMIT } from '@/features/notifications/push.logic';
import { DAY } from '@/utils/dates';

import { forEachPerson, inTransaction } from '../database';
import { readPreferences } from '../notifications/preferences';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { readerOf, readList, readMany } from '../reading';
import { aboutJob, aboutWork, openContact } from '../safety/contact';
import { findCandidates, type Candidate } from './candidates';
import { findWillingToGo } from './country-alerts';
import { findFree } from './find-free';

const PUBLISHED_LIMIT = { name: 'alerts', uses: DAILY_ALERT_LIMIT, period: DAY };

/** Counted apart for each studio, so that one's bad week leaves her other alerts alone. */
const freedLimit = ({ studioId }: Job) => ({ ...PUBLISHED_LIMIT, name: `coverAlerts_${studioId}` });

type Alert = {
  id: string;
  kind: 'opening' | 'openingAway' | 'coverOpening';
  limit: RateLimit;
  skippedIds?: string[];
};

const alertOne = (userId: string, job: Job, { id, kind, limit }: Alert, classes: ClassSet) =>
  inTransaction(async (transaction) => {
    const [contact, preferences] = await Promise.all([
      openContact(transaction, job.studioId, userId),
      readPreferences(readerOf(transaction), userId),
    ]);
    if (!contact.isOpen || !preferences.jobAlerts || (await contact.hasNotified(id))) return;
    if (await consumeRateLimit(transaction, userId, limit))
      contact.notify({
        ...(kind === 'opening' ? aboutJob(job) : aboutWork(job)),
        id,
        kind,
        rate: job.rate,
        classes,
      });
  });

const worthwhileOf = ({ availability, free }: Candidate & { free: ClassSet | null }, job: Job) =>
  (free ?? []).filter(({ minutes }) => !isUnderpaid(job.rate, minutes, availability?.minimumPay ?? null));

async function alertFitting(job: Job, wanted: ClassSet, alert: Alert) {
  const now = Date.now();
  const open = intersect(openClassSet(job, now), wanted);
  if (!takesApplications(job, now) || open.length === 0) return;

  const reader = readerOf();
  const classes = classesIn(open, job.zone, countedSpan(open));
  const matches = await findFree(reader, await findCandidates(reader, job, classes), job, classes);
  const fitting = matches
    .map((match) => ({ userId: match.resume.id, worthwhile: worthwhileOf(match, job) }))
    .filter(({ userId, worthwhile }) => worthwhile.length > 0 && !alert.skippedIds?.includes(userId));

  await forEachPerson(fitting, ({ userId, worthwhile }) => alertOne(userId, job, alert, worthwhile));
}

/** She asked for this country, so she also hears of a job whose fit cannot be told. */
async function alertWillingToGo(job: Job, alert: Alert) {
  const now = Date.now();
  if (!takesApplications(job, now) || job.type === 'temporary') return;

  const reader = readerOf();
  const matches = await findFree(reader, await findWillingToGo(reader, job, now), job, openClasses(job, now));
  const fitting = matches.filter((match) =>
    match.free
      ? worthwhileOf(match, job).length > 0
      : underpaidPart(job, match.availability?.minimumPay ?? null, now) !== 'all',
  );
  await forEachPerson(fitting, (match) => alertOne(match.resume.id, job, alert, worthwhileOf(match, job)));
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
  await alertFitting(job, classes, {
    id: `freed_${eventId}`,
    kind: isSubset(classes, freedDates(job)) ? 'coverOpening' : 'opening',
    limit: freedLimit(job),
    skippedIds: [before.instructorId],
  });
}

/** Those who have a part in the request know of it already. */
export async function alertNearby(request: CoverRequest, job: Job) {
  const asks = await readList(readerOf(), asksQuery({ requestId: request.id }));
  await alertFitting({ ...job, type: 'temporary' }, request.wanted, {
    id: `nearby_${request.id}`,
    kind: 'coverOpening',
    limit: freedLimit(job),
    skippedIds: asks.map(({ instructorId }) => instructorId),
  });
}
