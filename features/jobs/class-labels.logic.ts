import { countClasses, normalize, slotsOf } from '@/engine/class-sets';
import { type ClassSet, type Slot, spanOf } from '@/engine/classes';
import type { Dated } from '@/engine/timetable';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';
import { OPEN_END } from '@/utils/dates';

import { groupsOfSlots } from './slot-groups.logic';

export const describeSlots = (slots: Slot[], formats: Formats) =>
  groupsOfSlots(slotsOf(slots))
    .map(
      ({ days, times, minutes }) =>
        `${days.map(formats.weekday).join(', ')} · ${times.map(formats.time).join(', ')} · ${text.common.minutes(minutes)}`,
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

/** "12 classes", or "2 classes a week" when there is no end. */
export function describeAmount(set: ClassSet) {
  const count = countClasses(set);
  return count === null
    ? text.timetable.classesAWeek(set.filter(({ to }) => to === null).length)
    : text.common.classes(count);
}

/** The weekly times, over a line that runs from the first class to the last. */
export function describeClasses(set: ClassSet, formats: Formats) {
  const { from, to } = spanOf(normalize(set));
  const dates = describeDates({ startDate: from, endDate: to === OPEN_END ? null : to }, formats);
  return `${describeSlots(set, formats)}\n${dates}`;
}
