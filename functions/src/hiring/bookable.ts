import { bookableClasses, NO_CONFLICTS } from '@/engine/offers';
import { createSchedule } from '@/engine/schedule';
import { availabilitySchema, blankAvailability } from '@/features/availability/availability.logic';
import {
  acceptedConflictsPath,
  acceptedConflictsSchema,
  type Application,
  applicationSchema,
} from '@/features/hiring/application.logic';
import { bookingSchema, bookingsQuery, MAX_CURRENT_BOOKINGS } from '@/features/hiring/booking.logic';
import { reviewOffersCall } from '@/features/hiring/hiring.logic';
import type { Job } from '@/features/jobs/job.logic';
import { placeOf } from '@/features/places/place.logic';
import { hiddenPath, hiddenSchema } from '@/features/safety/safety.logic';
import type { Reader } from '@/services/query.logic';
import { pairId } from '@/utils/ids';
import { dateIn } from '@/utils/time-zones';

import { handler } from '../calls';
import { parseRow, readerOf, readOne } from '../database';
import { ownJob } from '../jobs/own-job';

export async function readBookable(reader: Reader, job: Job, application: Application) {
  const { instructorId } = application;
  const now = Date.now();
  const [[availabilityRow, conflictsRow], bookingRows] = await Promise.all([
    reader.get([`availability/${instructorId}`, acceptedConflictsPath(instructorId, job.id)]),
    reader.list(bookingsQuery('instructor', instructorId, dateIn(job.zone, now))),
  ]);
  // With no availability she has set no reach, so nothing is far.
  const availability = availabilityRow
    ? parseRow(availabilitySchema, availabilityRow)
    : blankAvailability(placeOf(job));
  // Nothing is booked into a week that cannot be read whole.
  if (!availability || bookingRows.length === MAX_CURRENT_BOOKINGS) return [];
  const schedule = createSchedule(
    availability,
    bookingRows.map((row) => bookingSchema.parse(row)),
  );
  return bookableClasses(
    job,
    application,
    schedule,
    parseRow(acceptedConflictsSchema, conflictsRow) ?? NO_CONFLICTS,
    now,
  );
}

export const reviewOffers = handler(
  reviewOffersCall,
  ['studio'],
  async ({ jobId, instructorIds }, caller) => {
    const reader = readerOf();
    const [job, hidden, rows] = await Promise.all([
      ownJob(reader, jobId, caller.id),
      readOne(reader, hiddenPath(caller.id), hiddenSchema),
      reader.get(instructorIds.map((id) => `applications/${pairId(jobId, id)}`)),
    ]);
    const applications = rows
      .flatMap((row) => parseRow(applicationSchema, row) ?? [])
      .filter(({ instructorId }) => !hidden?.userIds.includes(instructorId));
    return Object.fromEntries(
      await Promise.all(
        applications.map(
          async (application) =>
            [application.instructorId, await readBookable(reader, job, application)] as const,
        ),
      ),
    );
  },
);
