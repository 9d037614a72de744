import { slotsOf } from '@/engine/class-sets';
import { classesIn, countedSpan, type ClassSet } from '@/engine/classes';
import { placeOf, type Place } from '@/features/places/place.logic';
import { datesIn, weekdayOf } from '@/utils/dates';

import type { Job, JobForm } from './job.collection';
import { jobFormOf } from './job.logic';

export const blankJob = (studio: Place): JobForm => ({
  title: '',
  type: 'permanent',
  description: '',
  payText: '',
  apparatus: [],
  place: placeOf(studio),
  startDate: null,
  endDate: null,
  timetable: null,
});

/** "Post again": the same job and weekly classes, without dates that have passed. */
export function repeatOf(job: Job, today: string): JobForm {
  const ahead = (date: string | null) => (date && date >= today ? date : null);
  return {
    ...jobFormOf(job),
    startDate: ahead(job.startDate),
    endDate: ahead(job.endDate),
    timetable: job.timetable && { ...job.timetable, skip: job.timetable.skip.filter(ahead) },
  };
}

/** A temporary job for classes released from a closed one. */
export function coverJobFor(job: Job, released: ClassSet): JobForm {
  const range = countedSpan(released);
  const classes = classesIn(released, job.zone, range);
  const weekly = slotsOf(classes);
  const dates = new Set(classes.map(({ date }) => date));
  const skip = datesIn(range).filter(
    (date) => !dates.has(date) && weekly.some(({ day }) => day === weekdayOf(date)),
  );
  return {
    ...jobFormOf(job),
    type: 'temporary',
    startDate: range.from,
    endDate: range.to,
    timetable: { weekly, skip },
  };
}
