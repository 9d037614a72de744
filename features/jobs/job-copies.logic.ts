import { intersect, normalize, slotsOf, subtract } from '@/engine/class-sets';
import { classesIn, countedSpan, spanOf, upcoming, type ClassSet } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { sameSite, sitePlaceOf } from '@/features/profiles/site.logic';
import { addDays, datesIn, OPEN_END, weekdayOf } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import type { Job, JobForm } from './job.collection';
import { isOpen, jobFormOf } from './job.logic';

export const blankJob = (place: JobForm['place']): JobForm => ({
  title: '',
  type: 'permanent',
  description: '',
  payText: '',
  rate: null,
  apparatus: [],
  place: sitePlaceOf(place),
  startDate: null,
  endDate: null,
  timetable: null,
});

/** A job's postings share this id, so that a class is known again when it is posted anew. */
export const familyOf = (job: Job) => job.originId ?? job.id;

/** What a job keeps from its other postings: every class while it is open, then the booked ones, and always the cancelled ones. */
export const heldClasses = (job: Job, now: number) =>
  upcoming([...(isOpen(job, now) ? classSetOf(job) : job.taken), ...job.cancelled], job.zone, now);

/** A class at another place is another class. */
export const classesHeldAt = (place: JobForm['place'], postings: Job[], now: number) =>
  normalize(postings.filter((job) => sameSite(job, place)).flatMap((job) => heldClasses(job, now)));

function withoutPastDates(job: Job, today: string): JobForm {
  const ahead = (date: string | null) => (date && date >= today ? date : null);
  const endDate = ahead(job.endDate);
  return {
    ...jobFormOf(job),
    startDate: ahead(job.startDate) ?? (endDate && today),
    endDate,
    timetable: job.timetable && { ...job.timetable, skip: job.timetable.skip.filter(ahead) },
  };
}

/** "Post again": the same job, narrowed to the classes that none of its postings holds, or else following them. */
export function repeatOf(job: Job, postings: Job[], now: number): JobForm {
  const form = withoutPastDates(job, dateIn(job.zone, now));
  const classes = upcoming(classSetOf(form), job.zone, now);
  const held = classesHeldAt(job, postings, now);
  if (!form.timetable || intersect(classes, held).length === 0) return form;

  const remaining = subtract(classes, held);
  const lastHeld = spanOf(held).to;
  if (remaining.length === 0 && lastHeld < OPEN_END)
    return { ...form, startDate: addDays(lastHeld, 1), endDate: null };
  if (remaining.length === 0) return { ...form, timetable: { weekly: [], skip: [] } };
  const { from, to } = spanOf(remaining);
  const timetable = { ...form.timetable, weekly: slotsOf(remaining) };
  return { ...form, startDate: from, endDate: to === OPEN_END ? null : to, timetable };
}

/** The dates and timetable that come nearest to holding just these classes. */
export function timetableAround(set: ClassSet, zone: string) {
  const range = countedSpan(normalize(set));
  const classes = classesIn(set, zone, range);
  const weekly = slotsOf(classes);
  const dates = new Set(classes.map(({ date }) => date));
  const skip = datesIn(range).filter(
    (date) => !dates.has(date) && weekly.some(({ day }) => day === weekdayOf(date)),
  );
  return { startDate: range.from, endDate: range.to, timetable: { weekly, skip } };
}

/** A temporary job for classes released from a closed one. */
export const coverJobFor = (job: Job, released: ClassSet): JobForm =>
  released.length === 0
    ? jobFormOf(job)
    : { ...jobFormOf(job), type: 'temporary', ...timetableAround(released, job.zone) };
