import { DAY, dayNumber, MINUTE } from '@/utils/dates';
import { distanceKm, type ZonedPoint } from '@/utils/geo';
import { joinIntervals, overlaps, type Interval } from '@/utils/intervals';
import { memo } from '@/utils/memo';
import { clockIn } from '@/utils/time-zones';

import type { ClassTime } from './classes';
import { minutesNeeded, mostMinutesNeeded, type Stop } from './journeys';
import type { BusySpan, Schedule } from './schedule';

/** A class gets the first of these that applies. */
export const OBSTACLES = ['off', 'far', 'clash', 'travel', 'hours'] as const;
export type Obstacle = (typeof OBSTACLES)[number];
export type Verdict = Obstacle | 'free';

/** Where a class is taught, and for whom. */
export type Venue = ZonedPoint & { studioId: string };

export const stopAt = (venue: Venue): Stop => ({ studioId: venue.studioId, point: venue });

/** Zones lie up to 26 hours apart, so one zone's date can meet another's from two days away. */
const NEARBY_DAYS = [-2, -1, 0, 1, 2];

/** All that can touch a class on one local date. */
export function surroundingsOf(schedule: Schedule, zone: string, date: string) {
  const day = dayNumber(date);
  const midnight = clockIn(zone).instant(day, 0);
  const margin = mostMinutesNeeded(schedule.availability) * MINUTE;
  const reach = { start: midnight - margin, end: midnight + 2 * DAY + margin };
  const busy: BusySpan[] = [];
  const windows: Interval[] = [];

  // Written out, since matching runs this for every date of every instructor in a city.
  for (const offset of NEARBY_DAYS) {
    const nearby = schedule.dayAt(day + offset);
    for (const time of nearby.busy) if (overlaps(time, reach)) busy.push(time);
    for (const window of nearby.windows) if (overlaps(window, reach)) windows.push(window);
  }
  for (const offset of NEARBY_DAYS) {
    const events = schedule.eventsOn(Math.floor(midnight / DAY) + 1 + offset);
    for (const event of events) if (overlaps(event, reach)) busy.push(event);
  }

  const { off, place } = schedule.dayAt(day);
  return { off, place, busy, windows: joinIntervals(windows) };
}

/** The one judge of fit, for the calendar, the job cards, the planner and the server. */
export function createFit(schedule: Schedule) {
  const { availability } = schedule;
  const { radiusKm, home } = availability;
  const margin = mostMinutesNeeded(availability) * MINUTE;
  const surroundingsIn = memo((zone: string) => memo((date: string) => surroundingsOf(schedule, zone, date)));

  return (venue: Venue) => {
    const surroundingsOn = surroundingsIn(venue.zone);
    const farFromHome = distanceKm(home, venue) > radiusKm;
    const gapTo = memo((stop: Stop) => minutesNeeded(stopAt(venue), stop, availability) * MINUTE);

    /** An obstacle that is `overlooked` no longer hides the ones after it. */
    return (time: ClassTime, overlooked?: readonly Obstacle[]): Verdict => {
      const { off, place, busy, windows } = surroundingsOn(time.date);
      if (off && !overlooked?.includes('off')) return 'off';
      const far = place === home ? farFromHome : distanceKm(place, venue) > radiusKm;
      if (far && !overlooked?.includes('far')) return 'far';
      // Written out, since this runs for every class on screen, and phones interpret it.
      const { start, end } = time;
      let rushed = false;
      for (let index = 0; index < busy.length; index++) {
        const other = busy[index] as BusySpan;
        if (other.end + margin <= start || end + margin <= other.start) continue;
        if (!overlaps(time, other)) rushed ||= overlaps(time, other, gapTo(other.stop));
        else if (!overlooked?.includes('clash')) return 'clash';
      }
      if (rushed && !overlooked?.includes('travel')) return 'travel';

      for (let index = 0; index < windows.length; index++) {
        const window = windows[index] as Interval;
        if (window.start <= start && end <= window.end) return 'free';
      }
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
