import { addDays, dateOfDay, dayNumber, earlier, later, OPEN_END, OPEN_START } from '@/utils/dates';

import {
  classesIn,
  type ClassSet,
  type ClassTime,
  firstDayOn,
  hasAnyClass,
  type Series,
  settledDate,
  type Slot,
  slotKey,
} from './classes';

/** A longer break starts a new series, so that exceptions never outgrow the classes. */
const LONGEST_BREAK_DAYS = 8 * 7;

/** 53 weeks hold every clock change of any pair of zones. */
export const YEAR_DAYS = 53 * 7;

function bySlot(set: ClassSet) {
  const groups = new Map<string, Series[]>();
  for (const series of set) {
    const key = slotKey(series);
    if (!groups.get(key)?.push(series)) groups.set(key, [series]);
  }
  return groups;
}

function daysOf(set: ClassSet, lastDate: string) {
  const days = new Set<number>();
  for (const series of set) {
    const except = new Set(series.except);
    const last = dayNumber(earlier(series.to ?? OPEN_END, lastDate));
    for (let day = firstDayOn(series.day, series.from); day <= last; day += 7) {
      if (!except.has(dateOfDay(day))) days.add(day);
    }
  }
  return days;
}

function seriesOfDays({ day: weekday, at, minutes }: Slot, sortedDays: number[], endless: boolean) {
  const set: ClassSet = [];
  let current: Series | undefined;
  let previous = -Infinity;
  for (const day of sortedDays) {
    if (current && day - previous <= LONGEST_BREAK_DAYS) {
      for (let missed = previous + 7; missed < day; missed += 7) current.except.push(dateOfDay(missed));
    } else {
      set.push((current = { day: weekday, at, minutes, from: dateOfDay(day), to: null, except: [] }));
    }
    current.to = dateOfDay(day);
    previous = day;
  }
  if (current && endless) current.to = null;
  return set;
}

export const slotsOf = (classes: Slot[]): Slot[] =>
  [...new Map(classes.map(({ day, at, minutes }) => [slotKey({ day, at, minutes }), { day, at, minutes }]))]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, slot]) => slot);

/** The same classes always come out as the same series, in the same order. */
function combine(a: ClassSet, b: ClassSet, keep: (inA: boolean, inB: boolean) => boolean): ClassSet {
  const [slotsOfA, slotsOfB] = [bySlot(a), bySlot(b)];
  return slotsOf([...a, ...b]).flatMap((slot) => {
    const [left, right] = [slotsOfA.get(slotKey(slot)) ?? [], slotsOfB.get(slotKey(slot)) ?? []];
    // The first class after both have settled stands for all later ones.
    const steadyDay = firstDayOn(slot.day, addDays(settledDate([...left, ...right]), 1));
    const [inA, inB] = [daysOf(left, dateOfDay(steadyDay)), daysOf(right, dateOfDay(steadyDay))];
    const days = [...new Set([...inA, ...inB])]
      .filter((day) => keep(inA.has(day), inB.has(day)))
      .sort((x, y) => x - y);
    return seriesOfDays(slot, days, days.at(-1) === steadyDay);
  });
}

export const union = (a: ClassSet, b: ClassSet) => combine(a, b, (inA, inB) => inA || inB);

export const intersect = (a: ClassSet, b: ClassSet) => combine(a, b, (inA, inB) => inA && inB);

export const subtract = (a: ClassSet, b: ClassSet) =>
  b.length === 0 ? a.filter(hasAnyClass) : combine(a, b, (inA, inB) => inA && !inB);

export const isSubset = (part: ClassSet, whole: ClassSet) => subtract(part, whole).length === 0;

/**
 * The classes that pass a test whose answers repeat weekly after `testSettles`, clock changes aside.
 * An open-ended slot stays open-ended only if it passes for a whole year from then.
 */
export function filterClasses(
  set: ClassSet,
  zone: string,
  testSettles: string,
  passes: (time: ClassTime) => boolean,
): ClassSet {
  const settled = later(settledDate(set), testSettles);
  const range = { from: OPEN_START, to: addDays(settled, YEAR_DAYS) };
  const groups = bySlot(set);
  return slotsOf(set).flatMap((slot) => {
    const all = classesIn(groups.get(slotKey(slot)) ?? [], zone, range);
    const kept = all.filter(passes);
    const steady = (classes: ClassTime[]) => classes.filter(({ date }) => date > settled).length;
    const days = kept.map(({ date }) => dayNumber(date)).sort((x, y) => x - y);
    return seriesOfDays(slot, days, steady(all) > 0 && steady(kept) === steady(all));
  });
}
