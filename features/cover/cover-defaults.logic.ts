import { classesOnDate, type Slot } from '@/engine/classes';
import { uncoveredClasses } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { DEFAULT_CLASS_MINUTES } from '@/features/jobs/timetable.logic';
import { FIRST_SITE_ID } from '@/features/profiles/site.logic';
import type { Studio } from '@/features/profiles/studio.collection';
import { addDays, weekdayOf } from '@/utils/dates';
import { groupBy, unique } from '@/utils/lists';
import { dateIn } from '@/utils/time-zones';

import type { StandingAlone } from './cover.logic';

const COMMON_TIMES = ['07:00', '09:00', '12:00', '18:00', '19:00', '06:00'];
const TIMES_OFFERED = 12;

/** Tomorrow, on the terms of the last request or, before the first, of the newest job. `jobs` has the newest first. */
export function coverDefaults(studio: Studio, jobs: Job[], now: number): StandingAlone {
  const last = jobs.find(({ isCover }) => isCover) ?? jobs.find(({ timetable, rate }) => timetable && rate);
  const site = studio.sites.find(({ id }) => id === last?.siteId) ?? studio.sites[0];
  const owned = studio.apparatus.includes('reformer') ? ['reformer' as const] : studio.apparatus.slice(0, 1);

  return {
    siteId: site?.id ?? FIRST_SITE_ID,
    date: addDays(dateIn(site?.place.zone ?? studio.zone, now), 1),
    times: [],
    minutes: last?.timetable?.weekly[0]?.minutes ?? DEFAULT_CLASS_MINUTES,
    apparatus: last?.apparatus.length ? last.apparatus : owned,
    rate: last?.rate ?? null,
  };
}

/** The times that the studio's classes have most, with that weekday's first. Common ones fill any room that is left. */
export function usualTimes(slots: Slot[], date: string) {
  const ranked = [...groupBy(slots, ({ at }) => at)]
    .map(([at, uses]) => ({
      at,
      uses: uses.length,
      onThatDay: uses.some(({ day }) => day === weekdayOf(date)),
    }))
    .sort((a, b) => Number(b.onThatDay) - Number(a.onThatDay) || b.uses - a.uses);
  return unique([...ranked.map(({ at }) => at), ...COMMON_TIMES])
    .slice(0, TIMES_OFFERED)
    .sort();
}

/** A class at that site and time that is already without an instructor. The new one may be it, or in another room. */
export function uncoveredAtSameTime(jobs: Job[], { siteId, date, times }: StandingAlone, now: number) {
  return jobs
    .filter((job) => job.siteId === siteId)
    .flatMap((job) =>
      classesOnDate(uncoveredClasses(job, now), job.zone, date).map((time) => ({ job, time })),
    )
    .find(({ time }) => times.includes(time.at));
}
