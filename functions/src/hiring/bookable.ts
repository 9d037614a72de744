import pLimit from 'p-limit';

import { bookableClasses, NO_CONFLICTS } from '@/engine/offers';
import { createSchedule } from '@/engine/schedule';
import { availabilityCollection } from '@/features/availability/availability.collection';
import { blankAvailability } from '@/features/availability/availability.logic';
import {
  acceptedConflictsCollection,
  applicationsCollection,
  type Application,
} from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { bookingsQuery, MAX_CURRENT_BOOKINGS } from '@/features/hiring/booking.logic';
import { reviewOffersCall } from '@/features/hiring/hiring.logic';
import { scheduleBehind } from '@/features/hiring/relocation.logic';
import { standingOffer } from '@/features/hiring/standing.logic';
import type { Job } from '@/features/jobs/job.collection';
import { placeOf } from '@/features/places/place.logic';
import { hiddenUsersCollection } from '@/features/safety/safety.collection';
import { unique } from '@/utils/lists';
import { dateIn } from '@/utils/time-zones';

import { usableAvailability } from '../availability/usable';
import { handler } from '../calls';
import { ownJob } from '../jobs/own-job';
import { parseOrSkip, readerOf, readMany, readOne, type Reader } from '../reading';

/** Her schedule, and the conflicts that she has accepted at a job. Null if it cannot be read whole, when nothing is booked into it. */
export async function readWeek(reader: Reader, job: Job, instructorId: string) {
  const [[availabilityRow, conflictsRow], bookingRows] = await Promise.all([
    reader.get([
      availabilityCollection.doc({ userId: instructorId }),
      acceptedConflictsCollection.doc({ jobId: job.id, instructorId }),
    ]),
    reader.list(bookingsQuery('instructor', instructorId, dateIn(job.zone, Date.now()))),
  ]);
  // With no availability she has set no reach, so nothing is far.
  const availability = availabilityRow
    ? usableAvailability(availabilityRow)
    : blankAvailability(placeOf(job));
  const bookings = bookingRows.flatMap((row) => parseOrSkip(bookingsCollection.reader, row) ?? []);
  const hasAllBookings = bookings.length === bookingRows.length && bookings.length < MAX_CURRENT_BOOKINGS;
  if (!availability || !hasAllBookings) return null;

  const accepted = parseOrSkip(acceptedConflictsCollection.reader, conflictsRow) ?? NO_CONFLICTS;
  return { schedule: createSchedule(availability, bookings), accepted };
}

export async function readBookable(reader: Reader, job: Job, application: Application) {
  const now = Date.now();
  const offered = standingOffer(application, job, now);
  const week = offered.length > 0 ? await readWeek(reader, job, application.instructorId) : null;
  return week
    ? bookableClasses(offered, job, scheduleBehind(application, job, week.schedule, now), week.accepted, now)
    : [];
}

export const reviewOffers = handler(
  reviewOffersCall,
  ['studio'],
  async ({ jobId, instructorIds }, caller) => {
    const reader = readerOf();
    const [job, hidden, applications] = await Promise.all([
      ownJob(reader, jobId, caller.id),
      readOne(reader, hiddenUsersCollection.doc({ userId: caller.id })),
      readMany(
        reader,
        unique(instructorIds).map((instructorId) => applicationsCollection.doc({ jobId, instructorId })),
      ),
    ]);

    // A few at a time, since each may bring a very large week.
    const fewAtATime = pLimit(4);
    const reviews = applications
      .filter(({ instructorId }) => !hidden?.userIds.includes(instructorId))
      .map(
        async (application) =>
          [application.instructorId, await fewAtATime(() => readBookable(reader, job, application))] as const,
      );
    return Object.fromEntries(await Promise.all(reviews));
  },
);
