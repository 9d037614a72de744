import { type Application, applicationSchema } from '@/features/applications/application.logic';
import { NO_WAIVERS, waiversPath, waiversSchema } from '@/features/applications/offer.logic';
import { availabilitySchema, blankAvailability } from '@/features/availability/availability.logic';
import { createDiary } from '@/features/availability/diary.logic';
import { bookingSchema, bookingsQuery, MAX_CURRENT_BOOKINGS } from '@/features/bookings/booking.logic';
import { dateIn } from '@/features/dates/zones.logic';
import { bookableClasses, reviewOffersCall } from '@/features/hiring/hiring.logic';
import type { Job } from '@/features/jobs/job.logic';
import { placeOf } from '@/features/places/place.logic';
import { hiddenPath, hiddenSchema } from '@/features/safety/safety.logic';
import { pairId } from '@/features/validation/rules.logic';
import type { Reader } from '@/services/query.logic';

import { answer } from '../calls';
import { parseRow, readerOf, readOne } from '../database';
import { ownJob } from '../jobs/own-job';

export async function readBookable(reader: Reader, job: Job, application: Application) {
  const { instructorId } = application;
  const now = Date.now();
  const [[availabilityRow, waiversRow], bookingRows] = await Promise.all([
    reader.get([`availability/${instructorId}`, waiversPath(instructorId, job.id)]),
    reader.list(bookingsQuery('instructor', instructorId, dateIn(job.zone, now))),
  ]);
  // With no availability she has set no reach, so nothing is far.
  const availability = availabilityRow
    ? parseRow(availabilitySchema, availabilityRow)
    : blankAvailability(placeOf(job));
  // Nothing is booked into a week that cannot be read whole.
  if (!availability || bookingRows.length === MAX_CURRENT_BOOKINGS) return [];
  const diary = createDiary(
    availability,
    bookingRows.map((row) => bookingSchema.parse(row)),
  );
  return bookableClasses(job, application, diary, parseRow(waiversSchema, waiversRow) ?? NO_WAIVERS, now);
}

export const reviewOffers = answer(reviewOffersCall, ['studio'], async ({ jobId, instructorIds }, caller) => {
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
});
