import { rangesOverlap, WEEKDAYS } from '@/utils/dates';
import { applyEdit, mergeList, sameValue, type Edit, type Mergers } from '@/utils/edits';
import { groupBy } from '@/utils/lists';

import type { Availability } from './availability.collection';
import { joinWindows, weeklyWindows } from './hours.logic';

const MERGERS: Mergers<Availability> = {
  hours: (stored, base, edited) =>
    WEEKDAYS.flatMap((day) => {
      const ofDay = (hours: Availability['hours']) => hours.filter((window) => window.day === day);
      return ofDay(sameValue(ofDay(base), ofDay(edited)) ? stored : edited);
    }),
  // Where two trips or two overrides claim one date, the editor's comes first, and wins.
  trips: (...lists) =>
    mergeList(...lists).filter(
      (trip, index, all) => all.findIndex((other) => rangesOverlap(trip, other)) === index,
    ),
  overrides: (...lists) =>
    [...groupBy(mergeList(...lists), ({ date }) => date).values()].flatMap((ofDate) => ofDate.slice(0, 1)),
};

export const applyAvailabilityEdit = (stored: Availability, edit: Edit<Availability>) =>
  applyEdit(stored, edit, MERGERS);

const distinct = <Entry>(entries: Entry[]) => mergeList([], [], entries);

/** The same hours, time off or classes entered twice are stored once. */
export function withoutRepeats({ hours, overrides, timeOff, commitments, ...others }: Partial<Availability>) {
  const joinedOn = (day: number) =>
    joinWindows(weeklyWindows(hours ?? [], day)).map((window) => ({ day, ...window }));
  return {
    ...others,
    ...(hours && { hours: WEEKDAYS.flatMap(joinedOn) }),
    ...(overrides && { overrides: overrides.map((one) => ({ ...one, windows: joinWindows(one.windows) })) }),
    ...(timeOff && { timeOff: distinct(timeOff) }),
    ...(commitments && { commitments: distinct(commitments) }),
  };
}
