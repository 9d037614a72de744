import moment from 'moment-timezone';

import type { ClassSet } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import type { Booking } from '@/features/hiring/booking.logic';
import type { Job } from '@/features/jobs/job.logic';
import { db } from '@/functions/src/database';
import { storedIn } from '@/tests/support/world';
import { DATE_FORMAT, MINUTE } from '@/utils/dates';

const HORIZON = moment.utc().add(30, 'weeks').format(DATE_FORMAT);

/** Spelt out with moment alone, so that the audit shares no logic with what it checks. */
function spellOut(set: ClassSet) {
  return set.flatMap(({ day, at, minutes, from, to, except }) => {
    const classes: string[] = [];
    for (
      const week = moment.utc(from).isoWeekday(day);
      week.format(DATE_FORMAT) <= (to ?? HORIZON);
      week.add(1, 'week')
    ) {
      const date = week.format(DATE_FORMAT);
      if (date >= from && !except.includes(date)) classes.push(`${date} ${at}/${minutes}`);
    }
    return classes;
  });
}

export async function auditBookings() {
  const [jobs, applications, stored] = await Promise.all([
    db.collection('jobs').get(),
    storedIn('applications'),
    storedIn('bookings'),
  ]);
  const classes = (stored as Booking[]).flatMap(({ jobId, instructorId, zone, classes: set }) =>
    spellOut(set).map((name) => {
      const [wallTime = '', minutes] = name.split('/');
      const start = moment.tz(wallTime, zone).valueOf();
      return { jobId, instructorId, name, start, end: start + Number(minutes) * MINUTE };
    }),
  );

  const doubleBooked = classes
    .filter((one, index) =>
      classes
        .slice(0, index)
        .some(
          (other) =>
            (one.jobId === other.jobId || one.instructorId === other.instructorId) &&
            one.start < other.end &&
            other.start < one.end,
        ),
    )
    .map(({ name, jobId }) => `${name} of ${jobId} is double-booked.`);

  const inconsistent = jobs.docs.flatMap((snapshot) => {
    const job = snapshot.data() as Job;
    const booked = classes.filter(({ jobId }) => jobId === snapshot.id);
    const timetable = spellOut(classSetOf(job));
    const hired = applications.filter(({ jobId, stage }) => jobId === snapshot.id && stage === 'hired');
    const agrees =
      String(booked.map(({ name }) => name).sort()) === String(spellOut(job.taken).sort()) &&
      booked.every(
        ({ name, instructorId }) =>
          timetable.includes(name) && hired.some((one) => one.instructorId === instructorId),
      );
    return agrees
      ? []
      : `The bookings of ${snapshot.id} disagree with its taken classes, timetable or stages.`;
  });
  return { doubleBooked, inconsistent };
}
