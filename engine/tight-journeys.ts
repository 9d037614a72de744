import { MINUTE } from '@/utils/dates';

import type { ClassSet, ClassTime } from './classes';
import { filterClasses } from './filter-classes';
import { stopAt, surroundingsOf, type Venue } from './fit';
import { minutesNeeded } from './journeys';
import type { Schedule } from './schedule';

/** Why a class is `travel`: the minutes that she needs and has, coming from another stop or going on to it. */
export type TightJourney = {
  direction: 'from' | 'to';
  label: string;
  needed: number;
  available: number;
  /** False when it is her least gap that is missed, and not the journey. */
  isJourney: boolean;
};

/** The journey that she misses by the most. Needs are rounded up, so that they never look like enough. */
export function tightJourneyOf(time: ClassTime, venue: Venue, schedule: Schedule): TightJourney | undefined {
  const { availability } = schedule;
  const journeys = surroundingsOf(schedule, venue.zone, time.date).busy.map((other): TightJourney => {
    const needed = minutesNeeded(stopAt(venue), other.stop, availability);
    return {
      direction: other.start < time.start ? 'from' : 'to',
      label: other.label,
      needed: Math.ceil(needed),
      available: Math.max(time.start - other.end, other.start - time.end) / MINUTE,
      isJourney: needed > availability.gapMinutes,
    };
  });
  const shortfall = ({ needed, available }: TightJourney) => needed - available;

  return journeys
    .filter((journey) => journey.available >= 0 && shortfall(journey) > 0)
    .sort((a, b) => shortfall(b) - shortfall(a))[0];
}

/** Each tight journey among some classes, with the classes that it spoils. */
export function tightJourneysIn(classes: ClassSet, venue: Venue, schedule: Schedule, now: number) {
  const { changeDates, zones } = schedule;
  const where = (test: (journey: TightJourney | undefined) => boolean) =>
    filterClasses(classes, venue.zone, now, {
      changeDates,
      zones,
      passes: (time) => test(tightJourneyOf(time, venue, schedule)),
    });

  const journeys = new Map<string, TightJourney>();
  where((journey) => Boolean(journey && journeys.set(JSON.stringify(journey), journey)));

  return [...journeys]
    .map(([key, journey]) => ({ journey, classes: where((other) => JSON.stringify(other) === key) }))
    .filter((spoiled) => spoiled.classes.length > 0);
}
