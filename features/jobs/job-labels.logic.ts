import { openClassSet } from '@/engine/openings';
import { workTypeOf } from '@/engine/skills';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';

import { BRIEF, describeClasses, describeDates, describeSlots } from './class-labels.logic';
import type { Job } from './job.collection';

/** Stored as the title of a job that was taken down, and in every copy of it. */
export const REMOVED_TITLE = 'Removed job';

export const isRemoved = (title: string) => title === REMOVED_TITLE;

export const shownTitle = (title: string) => (isRemoved(title) ? text.jobs.removed : title);

export function describeJobTimes(job: Job, formats: Formats, now: number) {
  // With only freed dates open, the job's own dates and timetable would promise far more than there is.
  const freed =
    workTypeOf(job, now) === job.type
      ? null
      : describeClasses(openClassSet(job, now), formats, BRIEF).join('\n');
  const slots = job.timetable && (freed ?? describeSlots(job.timetable.weekly, formats));

  return {
    dates: freed ? null : describeDates(job, formats),
    times: slots
      ? [slots, formats.zoneNote(job.zone, now)].filter(Boolean).join(' · ')
      : text.timetable.toBeAgreed,
  };
}
