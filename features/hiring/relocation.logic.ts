import {
  COMMUTING_KM,
  datesWithoutTrip,
  isAlreadyThere,
  needsRelocation,
  scheduleIfSheGoes,
} from '@/engine/relocation';
import type { Schedule, ScheduleAvailability } from '@/engine/schedule';
import { datesOf } from '@/engine/timetable';
import type { Trip } from '@/features/availability/availability.collection';
import type { Job } from '@/features/jobs/job.collection';
import { placeOf, type Place } from '@/features/places/place.logic';
import type { Resume } from '@/features/profiles/resume.collection';
import {
  addDays,
  addMonths,
  DAY,
  earlier,
  lastAllowedDate,
  OPEN_END,
  sharedRange,
  type DateRange,
} from '@/utils/dates';
import { distanceKm } from '@/utils/geo';
import { dateIn } from '@/utils/time-zones';

import type { Application } from './application.collection';

/** The week that an offer is judged against. One made on relocating counts on her being there. */
export const scheduleBehind = (
  application: Pick<Application, 'relocates'>,
  job: Job,
  schedule: Schedule,
  now: number,
) => (application.relocates ? scheduleIfSheGoes(schedule, job, now) : schedule);

/** Whether she is shown a job as it would be if she went there. Not once her own trips take in all of its dates. */
export function wouldRelocate(
  job: Job,
  resume: Pick<Resume, 'relocate'> | null | undefined,
  availability: ScheduleAvailability,
  now: number,
) {
  if (!resume?.relocate || !needsRelocation(job, availability, now)) return false;
  return datesWithoutTrip(datesAhead(job, now), availability).length > 0;
}

export const datesAhead = (job: Job, now: number) =>
  sharedRange(datesOf(job), { from: dateIn(job.zone, now), to: OPEN_END });

/** The trips that would put her at far work over these dates. Work with no end gets one year, once. */
export function tripsFor(
  place: Place,
  dates: DateRange,
  availability: ScheduleAvailability,
  now: number,
): Trip[] {
  const hasNoEnd = dates.to === OPEN_END;
  if (distanceKm(availability.home, place) <= COMMUTING_KM) return [];
  if (hasNoEnd && isAlreadyThere(dates.from, place, availability)) return [];

  const to = earlier(
    hasNoEnd ? addDays(addMonths(dates.from, 12), -1) : dates.to,
    lastAllowedDate(now - DAY),
  );
  return datesWithoutTrip({ from: dates.from, to }, availability).map((range) => ({
    ...range,
    place: placeOf(place),
  }));
}
