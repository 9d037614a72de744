import { rangesOverlap, WEEKDAYS } from '@/utils/dates';

import type { Availability } from './availability.logic';

const DATED_LISTS = ['overrides', 'timeOff', 'trips', 'commitments'] as const;

/** Her availability as she last edited it, and as it stood before those edits. */
export type AvailabilityEdit = { base: Availability; edited: Availability };

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

function mergeList<Entry>(base: Entry[], edited: Entry[], stored: Entry[]) {
  const byContent = (entries: Entry[]) => new Map(entries.map((entry) => [JSON.stringify(entry), entry]));
  const [before, after, theirs] = [byContent(base), byContent(edited), byContent(stored)];
  return [...new Map([...after, ...theirs])]
    .filter(([key]) => !before.has(key) || (after.has(key) && theirs.has(key)))
    .map(([, entry]) => entry);
}

/**
 * Applies only what she changed, so that edits made offline keep what another device stored meanwhile.
 * Where two trips or overrides claim one date, this device's wins.
 */
export function applyEdit(stored: Availability | null, { base, edited }: AvailabilityEdit): Availability {
  if (!stored) return edited;
  const changed = Object.entries(edited).filter(
    ([name, value]) => !same(value, base[name as keyof Availability]),
  );
  const lists = DATED_LISTS.map((name) => [name, mergeList<unknown>(base[name], edited[name], stored[name])]);
  const merged: Availability = { ...stored, ...Object.fromEntries([...changed, ...lists]) };
  const hoursOn = (day: number) => {
    const on = ({ hours }: Availability) => hours.filter((window) => window.day === day);
    return same(on(base), on(edited)) ? on(stored) : on(edited);
  };
  return {
    ...merged,
    hours: WEEKDAYS.flatMap(hoursOn),
    trips: merged.trips.filter(
      (trip, index, all) => all.findIndex((other) => rangesOverlap(trip, other)) === index,
    ),
    overrides: [
      ...new Map([...merged.overrides].reverse().map((override) => [override.date, override])).values(),
    ].reverse(),
  };
}
