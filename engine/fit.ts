import { DAY, dayNumber, MINUTE } from '@/utils/dates';
import { distanceKm, type ZonedPoint } from '@/utils/geo';
import { type Interval, joinIntervals, overlaps } from '@/utils/intervals';
import { memo } from '@/utils/memo';
import { clockIn } from '@/utils/time-zones';

import type { ClassTime } from './classes';
import type { Schedule } from './schedule';

/** A class gets the first of these that applies. */
export const OBSTACLES = ['off', 'far', 'clash', 'travel', 'hours'] as const;
export type Obstacle = (typeof OBSTACLES)[number];
export type Verdict = Obstacle | 'free';

/** Where a class is taught, and for whom. */
export type Venue = ZonedPoint & { studioId: string };

/** Zones lie up to 26 hours apart, so one zone's date can meet another's from two days away. */
const NEARBY_DAYS = [-2, -1, 0, 1, 2];

/** The one judge of fit, for the calendar, the job cards, the planner and the server. */
export function createFit(schedule: Schedule) {
  const { radiusKm, gapMinutes, home } = schedule.availability;
  const gap = gapMinutes * MINUTE;

  // All that can touch a class on one local date, shared by every job in that zone.
  const surroundingsIn = memo((zone: string) =>
    memo((date: string) => {
      const day = dayNumber(date);
      const midnight = clockIn(zone).instant(day, 0);
      const reachable = (span: Interval) => overlaps(span, { start: midnight, end: midnight + 2 * DAY }, gap);
      const days = NEARBY_DAYS.map((offset) => schedule.dayAt(day + offset));
      const { off, place } = schedule.dayAt(day);
      return {
        off,
        place,
        busy: days.flatMap(({ busy }) => busy).filter(reachable),
        windows: joinIntervals(days.flatMap(({ windows }) => windows).filter(reachable)),
      };
    }),
  );

  return (venue: Venue) => {
    const surroundingsOn = surroundingsIn(venue.zone);
    const farFromHome = distanceKm(home, venue) > radiusKm;

    /** An obstacle that is `overlooked` no longer hides the ones after it. */
    return (time: ClassTime, overlooked?: readonly Obstacle[]): Verdict => {
      const { off, place, busy, windows } = surroundingsOn(time.date);
      if (off && !overlooked?.includes('off')) return 'off';
      const far = place === home ? farFromHome : distanceKm(place, venue) > radiusKm;
      if (far && !overlooked?.includes('far')) return 'far';
      let rushed = false;
      for (const other of busy) {
        if (!overlaps(time, other, gap)) continue;
        if (overlaps(time, other) && !overlooked?.includes('clash')) return 'clash';
        rushed ||= other.studioId !== venue.studioId;
      }
      if (rushed && !overlooked?.includes('travel')) return 'travel';
      for (const window of windows) if (window.start <= time.start && time.end <= window.end) return 'free';
      return overlooked?.includes('hours') ? 'free' : 'hours';
    };
  };
}

export type Fit = ReturnType<typeof createFit>;
export type Judge = ReturnType<Fit>;
export type FitTally = Record<Verdict, number> & { total: number };

export function tallyFit(classes: ClassTime[], judge: Judge): FitTally {
  const tally = { off: 0, far: 0, clash: 0, travel: 0, hours: 0, free: 0, total: classes.length };
  for (const time of classes) tally[judge(time)]++;
  return tally;
}
