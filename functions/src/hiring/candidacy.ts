import type { Transaction } from 'firebase-admin/firestore';

import { subtract, union } from '@/engine/class-sets';
import { type ClassSet, spanOf } from '@/engine/classes';
import { isCovered } from '@/engine/openings';
import { applicationSchema } from '@/features/hiring/application.logic';
import { bookingSchema } from '@/features/hiring/booking.logic';
import { classSetSchema } from '@/features/jobs/class-set.logic';
import { jobSchema } from '@/features/jobs/job.logic';
import { Refusal } from '@/services/failure.logic';
import type { Reader } from '@/services/query.logic';
import { pairId } from '@/utils/ids';

import { db, parseRow } from '../database';

type Key = { jobId: string; instructorId: string };

/** One instructor's standing with one job: the job, her application, and the classes that she is booked for. */
export async function readCandidacy(reader: Reader, { jobId, instructorId }: Key) {
  const id = pairId(jobId, instructorId);
  const [jobRow, applicationRow, bookingRow] = await reader.get([
    `jobs/${jobId}`,
    `applications/${id}`,
    `bookings/${id}`,
  ]);
  const [job, application] = [parseRow(jobSchema, jobRow), parseRow(applicationSchema, applicationRow)];
  if (!job || !application) return null;
  const booked = bookingRow ? bookingSchema.parse(bookingRow).classes : [];
  return { job, application, booked, applicationRef: db.doc(`applications/${id}`) };
}

export type Candidacy = NonNullable<Awaited<ReturnType<typeof readCandidacy>>>;

export async function ownCandidacy(reader: Reader, key: Key, userId: string) {
  const candidacy = await readCandidacy(reader, key);
  if (!candidacy || ![candidacy.job.studioId, key.instructorId].includes(userId)) throw new Refusal('denied');
  return candidacy;
}

/** The only writer of bookings and of a job's taken classes, which therefore always agree. */
export function setBooked(
  transaction: Transaction,
  { job, application, booked }: Candidacy,
  classes: ClassSet,
  names?: { instructorName: string },
) {
  const taken = union(subtract(job.taken, booked), classes);
  // What could not be read back must never be stored.
  if (![taken, classes].every((set) => classSetSchema.safeParse(set).success))
    throw new Refusal('tooIntricate');
  transaction.update(db.doc(`jobs/${job.id}`), {
    taken,
    listed: job.status === 'open' && !isCovered({ ...job, taken }, Date.now()),
  });

  const booking = db.doc(`bookings/${application.id}`);
  if (classes.length === 0) return void transaction.delete(booking);
  const { id: jobId, title: jobTitle, studioId, studioName, lat, lng, zone } = job;
  transaction.set(
    booking,
    {
      jobId,
      jobTitle,
      studioId,
      studioName,
      lat,
      lng,
      zone,
      instructorId: application.instructorId,
      ...names,
      classes,
      lastDate: spanOf(classes).to,
    },
    { merge: true },
  );
}
