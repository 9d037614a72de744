import { dayNumber } from '@/utils/dates';
import { intersectIntervals, type Interval, subtractIntervals } from '@/utils/intervals';
import { groupBy } from '@/utils/lists';
import { memo } from '@/utils/memo';

import { type ClassSet, type ClassTime, hasAnyClass, type Slot, slotKey } from './classes';
import { seriesOf, weeksOf } from './slot-weeks';

/** Each slot once, in the order of the week. */
export function slotsOf(classes: Slot[]): Slot[] {
  const byKey = new Map(classes.map((slot) => [slotKey(slot), slot]));
  return [...byKey]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, { day, at, minutes }]) => ({ day, at, minutes }));
}

/** Makes a function that gives the weeks in which a set has a slot. */
export function weeksBySlot(set: ClassSet) {
  const seriesByKey = groupBy(set, slotKey);
  const weeksByKey = memo((key: string) => weeksOf(seriesByKey.get(key) ?? []));
  return (slot: Slot) => weeksByKey(slotKey(slot));
}

function combine(
  a: ClassSet,
  b: ClassSet,
  operation: (a: Interval[], b: Interval[]) => Interval[],
): ClassSet {
  const weeksInA = weeksBySlot(a);
  const weeksInB = weeksBySlot(b);
  return slotsOf([...a, ...b]).flatMap((slot) => seriesOf(slot, operation(weeksInA(slot), weeksInB(slot))));
}

/** The same classes always come out as the same series, in the same order. */
export const normalize = (set: ClassSet) => combine(set, [], (weeks) => weeks);

export const union = (a: ClassSet, b: ClassSet) => normalize([...a, ...b]);

export const intersect = (a: ClassSet, b: ClassSet) =>
  b.length === 0 ? [] : combine(a, b, intersectIntervals);

export const subtract = (a: ClassSet, b: ClassSet) =>
  b.length === 0 ? a.filter(hasAnyClass) : combine(a, b, subtractIntervals);

export const isSubset = (part: ClassSet, whole: ClassSet) => subtract(part, whole).length === 0;

export const sameClasses = (a: ClassSet, b: ClassSet) => isSubset(a, b) && isSubset(b, a);

/** Like `hasClass`, for asking one large set about many classes. */
export function classLookup(set: ClassSet) {
  const weeksIn = weeksBySlot(set);
  return (time: ClassTime) => {
    const day = dayNumber(time.date);
    return weeksIn(time).some(({ start, end }) => start <= day && day < end);
  };
}

/** Null when there is no last class. */
export function countClasses(set: ClassSet) {
  const days = slotsOf(set)
    .flatMap(weeksBySlot(set))
    .reduce((sum, { start, end }) => sum + end - start, 0);
  return days === Infinity ? null : days / 7;
}
