import moment from 'moment-timezone';

import type { ClassSet } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import type { AgreedPay } from '@/features/hiring/agreed-pay.logic';
import { DATE_FORMAT, MINUTE } from '@/utils/dates';

import type { StoredData } from './stored-data';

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

export function auditBookings({ jobs, applications, bookings }: StoredData) {
  const classes = bookings.flatMap(({ jobId, instructorId, zone, classes: set }) =>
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

  const outsideOffer = bookings.flatMap((booking) => {
    const offered = spellOut(applications.find(({ id }) => id === booking.id)?.offer ?? []);
    return spellOut(booking.classes)
      .filter((name) => !offered.includes(name))
      .map((name) => `${name} of ${booking.id} was not offered.`);
  });

  const inconsistent = jobs.flatMap((job) => {
    const booked = classes.filter(({ jobId }) => jobId === job.id);
    const timetable = spellOut(
      classSetOf({ startDate: job.startDate, endDate: job.endDate, timetable: job.timetable }),
    );
    const hired = applications.filter(({ jobId, stage }) => jobId === job.id && stage === 'hired');
    const agrees =
      String(booked.map(({ name }) => name).sort()) === String(spellOut(job.taken).sort()) &&
      booked.every(
        ({ name, instructorId }) =>
          timetable.includes(name) && hired.some((one) => one.instructorId === instructorId),
      );
    return agrees ? [] : `The bookings of ${job.id} disagree with its taken classes, timetable or stages.`;
  });
  const wronglyPriced = bookings
    .filter((booking) => {
      const priced = (booking.pay as AgreedPay[]).flatMap((part) => spellOut(part.classes));
      return String(priced.sort()) !== String(spellOut(booking.classes).sort());
    })
    .map(({ id }) => `The classes of ${id} do not each have one agreed pay.`);

  return { doubleBooked, outsideOffer, inconsistent: [...inconsistent, ...wronglyPriced] };
}
