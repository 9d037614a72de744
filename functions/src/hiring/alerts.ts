import { intersect, subtract } from '@/engine/class-sets';
import { classesIn, type ClassSet, countedSpan } from '@/engine/classes';
import { openClassSet } from '@/engine/openings';
import type { Booking } from '@/features/hiring/booking.logic';
import { isOpen, type Job, jobSchema } from '@/features/jobs/job.logic';
import { DAILY_ALERT_LIMIT, preferencesSchema } from '@/features/notifications/preferences.logic';
import { DAY } from '@/utils/dates';
import { chunksOf } from '@/utils/lists';

import { inTransaction, readerOf, readOne } from '../database';
import { notify, wasNotified } from '../notifications/notify';
import { consumeRateLimit } from '../rate-limits';
import { canContact } from '../safety/blocked';
import { findMatches } from './matches';

const RATE_LIMIT = { name: 'alerts', uses: DAILY_ALERT_LIMIT, period: DAY };
const ALERTS_AT_ONCE = 25;

const alertOne = (userId: string, job: Job, id: string) =>
  inTransaction(async (transaction, reader) => {
    const [repeated, allowed, preferences] = await Promise.all([
      wasNotified(transaction, userId, id),
      canContact(reader, userId, job.studioId),
      readOne(reader, `settings/${userId}`, preferencesSchema),
    ]);
    if (repeated || !allowed || preferences?.jobAlerts === false) return;
    if (await consumeRateLimit(transaction, userId, RATE_LIMIT))
      notify(transaction, userId, job, { id, kind: 'opening' });
  });

async function alertFitting(
  jobId: string,
  noticeId: string,
  freed?: { classes: ClassSet; instructorId: string },
) {
  const now = Date.now();
  const job = await readOne(readerOf(), `jobs/${jobId}`, jobSchema);
  if (!job || !isOpen(job, now)) return;
  const open = freed ? intersect(openClassSet(job, now), freed.classes) : openClassSet(job, now);
  if (open.length === 0) return;

  const matches = await findMatches(readerOf(), job, classesIn(open, job.zone, countedSpan(open)), 'alerts');
  const fitting = matches.filter(({ resume, free }) => free && resume.id !== freed?.instructorId);
  for (const group of chunksOf(fitting, ALERTS_AT_ONCE)) {
    await Promise.all(group.map(({ resume }) => alertOne(resume.id, job, noticeId)));
  }
}

export const alertPublished = (jobId: string) => alertFitting(jobId, `published_${jobId}`);

export async function alertFreed(before: Booking, after: Booking | null, eventId: string) {
  const classes = subtract(before.classes, after?.classes ?? []);
  if (classes.length > 0)
    await alertFitting(before.jobId, `freed_${eventId}`, { classes, instructorId: before.instructorId });
}
