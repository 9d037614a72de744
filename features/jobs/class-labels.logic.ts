import { countClasses, normalize, slotsOf } from '@/engine/class-sets';
import { firstClassOf, type ClassSet, type Slot } from '@/engine/classes';
import type { Dated } from '@/engine/timetable';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';
import { datesIn, weekdayOf } from '@/utils/dates';

import { classesOfGroup, groupsOfClasses, type ClassGroup } from './class-groups.logic';
import { groupsOfSlots } from './slot-groups.logic';

/** How much a short description holds before it says how much more there is. */
export const BRIEF = { groups: 3, dates: 4 };
export const WHOLE = { groups: Infinity, dates: Infinity };

const listOf = <Item>(items: Item[], format: (item: Item) => string) => items.map(format).join(', ');

export const describeSlots = (slots: Slot[], formats: Formats) =>
  groupsOfSlots(slotsOf(slots))
    .map(({ days, times, minutes }) =>
      [listOf(days, formats.weekday), listOf(times, formats.time), text.common.minutes(minutes)].join(' · '),
    )
    .join('\n');

export function describeDates(
  { startDate, endDate }: Pick<Dated, 'startDate' | 'endDate'>,
  formats: Formats,
) {
  if (startDate && endDate) return formats.range({ from: startDate, to: endDate });
  if (endDate) return text.timetable.until(formats.date(endDate));
  return startDate ? text.timetable.starting(formats.date(startDate)) : text.timetable.ongoing;
}

/** "12 classes". With no end, "2 classes a week", and any that come on top of those. */
export function describeAmount(set: ClassSet) {
  const series = normalize(set);
  const weekly = series.filter(({ to }) => to === null).length;
  const dated = countClasses(series.filter(({ to }) => to !== null)) ?? 0;
  return weekly > 0 ? text.timetable.classesAWeek(weekly, dated) : text.common.classes(dated);
}

function describeDateList(dates: string[], formats: Formats, limit: number) {
  const shown = listOf(dates.slice(0, limit), formats.shortDate);
  return dates.length > limit ? text.timetable.andMoreDates(shown, dates.length - limit) : shown;
}

/** A span less its exceptions, or the dates themselves if they are fewer. */
function describeGroupDates({ days, from, to, except }: ClassGroup, formats: Formats, limit: number) {
  const span = to ? formats.shortRange({ from, to }) : text.timetable.withNoEnd(formats.shortDate(from));
  if (except.length === 0) return span;
  const skipped = new Set(except);
  const dates =
    to && datesIn({ from, to }).filter((date) => days.includes(weekdayOf(date)) && !skipped.has(date));
  if (dates && dates.length <= except.length) return describeDateList(dates, formats, limit);
  return text.timetable.spanExcept(span, describeDateList(except, formats, limit));
}

function describeGroup(group: ClassGroup, formats: Formats, dateLimit: number) {
  const times = listOf(group.times, (at) => formats.span(at, group.minutes));
  if (group.from === group.to) return `${formats.day(group.from)}, ${times}`;
  return `${listOf(group.days, formats.weekday)} ${times} (${describeGroupDates(group, formats, dateLimit)})`;
}

/** One line for each group of classes. Without limits, no two different sets get the same lines. */
export function describeClasses(set: ClassSet, formats: Formats, limits = WHOLE) {
  const groups = groupsOfClasses(set);
  const lines = groups.slice(0, limits.groups).map((group) => describeGroup(group, formats, limits.dates));
  const rest = groups.slice(limits.groups).flatMap(classesOfGroup);
  return rest.length > 0 ? [...lines, text.timetable.andAlso(describeAmount(rest))] : lines;
}

/** The dates alone, for classes that share one weekly slot. */
export const describeSlotDates = (set: ClassSet, formats: Formats) =>
  groupsOfClasses(set)
    .map((group) => describeGroupDates(group, formats, BRIEF.dates))
    .join('; ');

/** "Lisbon time", if the phone's clock differs at the first class. */
export function zoneNoteFor(set: ClassSet, zone: string, formats: Formats) {
  const first = firstClassOf(set, zone);
  return first ? formats.zoneNote(zone, first.start) : null;
}
