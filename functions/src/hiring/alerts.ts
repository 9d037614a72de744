import { intersect, subtract } from '@/engine/class-sets';
import { classesIn, countedSpan, type ClassSet } from '@/engine/classes';
import { openClassSet } from '@/engine/openings';
import { isUnderpaid } from '@/engine/pay';
import type { Booking } from '@/features/hiring/booking.collection';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';
import { DAILY_ALERT_LIMIT } from '@/features/notifications/push.logic';
import { DEFAULT_PREFERENCES, settingsCollection } from '@/features/notifications/settings.collection';
import { DAY } from '@/utils/dates';
import { chunksOf } from '@/utils/lists';

import { inTransaction } from '../database';
import { consumeRateLimit } from '../rate-limits';
import { readerOf, readMany } from '../reading';
import { aboutJob, openContact } from '../safety/contact';
import { findCandidates } from './candidates';
import { findFree } from './find-free';

const RATE_LIMIT = { name: 'alerts', uses: DAILY_ALERT_LIMIT, period: DAY };
const ALERTS_AT_ONCE = 25;

const alertOne = (userId: string, job: Job, id: string, classes: ClassSet) =>
  inTransaction(async (transaction) => {
    const [contact, [preferences = DEFAULT_PREFERENCES]] = await Promise.all([
      openContact(transaction, job.studioId, userId),
      readMany(readerOf(transaction), [settingsCollection.doc({ userId })]),
    ]);
    if (!contact.isOpen || !preferences.jobAlerts || (await contact.hasNotified(id))) return;
    if (await consumeRateLimit(transaction, userId, RATE_LIMIT))
      contact.notify({ ...aboutJob(job), id, kind: 'opening', rate: job.rate, classes });
  });

async function alertFitting(
  jobId: string,
  noticeId: string,
  freed?: { classes: ClassSet; instructorId: string },
) {
  const now = Date.now();
  const reader = readerOf();
  const [job] = await readMany(reader, [jobsCollection.doc({ jobId })]);
  if (!job || !isOpen(job, now)) return;
  const open = freed ? intersect(openClassSet(job, now), freed.classes) : openClassSet(job, now);
  if (open.length === 0) return;

  const classes = classesIn(open, job.zone, countedSpan(open));
  const matches = await findFree(reader, await findCandidates(reader, job, classes), job, classes);
  const fitting = matches
    .map(({ resume, availability, free }) => ({
      userId: resume.id,
      worthwhile: (free ?? []).filter(
        ({ minutes }) => !isUnderpaid(job.rate, minutes, availability?.minimumPay ?? null),
      ),
    }))
    .filter(({ userId, worthwhile }) => worthwhile.length > 0 && userId !== freed?.instructorId);

  for (const group of chunksOf(fitting, ALERTS_AT_ONCE)) {
    await Promise.all(group.map(({ userId, worthwhile }) => alertOne(userId, job, noticeId, worthwhile)));
  }
}

export const alertPublished = (jobId: string) => alertFitting(jobId, `published_${jobId}`);

export async function alertFreed(before: Booking, after: Booking | null, eventId: string) {
  const classes = subtract(before.classes, after?.classes ?? []);
  if (classes.length > 0)
    await alertFitting(before.jobId, `freed_${eventId}`, { classes, instructorId: before.instructorId });
}
