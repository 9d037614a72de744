import { intersect, isSubset, subtract } from '@/engine/class-sets';
import { classesIn, countedSpan, type ClassSet } from '@/engine/classes';
import { openClassSet } from '@/engine/openings';
import { isUnderpaid } from '@/engine/pay';
import { freedDates } from '@/engine/skills';
import { classSetOf } from '@/engine/timetable';
import type { CoverRequest } from '@/features/cover/cover.collection';
import { asksQuery, openRequestsQuery } from '@/features/cover/cover.logic';
import type { Booking } from '@/features/hiring/booking.collection';
import { takesApplications } from '@/features/jobs/job-state.logic';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import { DAILY_ALERT_LIMIT } from '@/features/notifications/push.logic';
import { DAY } from '@/utils/dates';

import { forEachPerson, inTransaction } from '../database';
import { readPreferences } from '../notifications/preferences';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { readerOf, readList, readMany } from '../reading';
import { aboutJob, aboutWork, openContact } from '../safety/contact';
import { findCandidates } from './candidates';
import { findFree } from './find-free';

const PUBLISHED_LIMIT = { name: 'alerts', uses: DAILY_ALERT_LIMIT, period: DAY };

/** Counted apart for each studio, so that one's bad week leaves her other alerts alone. */
const freedLimit = ({ studioId }: Job) => ({ ...PUBLISHED_LIMIT, name: `coverAlerts_${studioId}` });

type Alert = { id: string; kind: 'opening' | 'coverOpening'; limit: RateLimit; skippedIds?: string[] };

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

async function alertFitting(job: Job, wanted: ClassSet, alert: Alert) {
  const now = Date.now();
  const open = intersect(openClassSet(job, now), wanted);
  if (!takesApplications(job, now) || open.length === 0) return;

  const reader = readerOf();
  const classes = classesIn(open, job.zone, countedSpan(open));
  const matches = await findFree(reader, await findCandidates(reader, job, classes), job, classes);
  const fitting = matches
    .map(({ resume, availability, free }) => ({
      userId: resume.id,
      worthwhile: (free ?? []).filter(
        ({ minutes }) => !isUnderpaid(job.rate, minutes, availability?.minimumPay ?? null),
      ),
    }))
    .filter(({ userId, worthwhile }) => worthwhile.length > 0 && !alert.skippedIds?.includes(userId));

  await forEachPerson(fitting, ({ userId, worthwhile }) => alertOne(userId, job, alert, worthwhile));
}

export async function alertPublished(jobId: string) {
  const [job] = await readMany(readerOf(), [jobsCollection.doc({ jobId })]);
  if (job && !job.isCover)
    await alertFitting(job, classSetOf(job), {
      id: `published_${jobId}`,
      kind: 'opening',
      limit: PUBLISHED_LIMIT,
    });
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
