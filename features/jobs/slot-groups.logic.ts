import type { Slot } from '@/engine/classes';
import { minuteOfDay, timeOfMinute, WEEKDAYS } from '@/utils/dates';

import { DEFAULT_CLASS_MINUTES } from './timetable.logic';

/** How people think of a timetable: these times, on these days. */
export type SlotGroup = { days: number[]; times: string[]; minutes: number };

export const slotsOfGroups = (groups: SlotGroup[]): Slot[] =>
  groups.flatMap(({ days, times, minutes }) =>
    days.flatMap((day) => times.map((at) => ({ day, at, minutes }))),
  );

/** Days that share their times and length become one group. */
export function groupsOfSlots(slots: Slot[]): SlotGroup[] {
  const groups = new Map<string, SlotGroup>();
  for (const day of WEEKDAYS) {
    const ofDay = slots.filter((slot) => slot.day === day);
    for (const minutes of new Set(ofDay.map((slot) => slot.minutes))) {
      const times = ofDay
        .filter((slot) => Object.is(slot.minutes, minutes))
        .map(({ at }) => at)
        .sort();
      const key = `${times} ${minutes}`;
      groups.set(key, { days: [...(groups.get(key)?.days ?? []), day], times, minutes });
    }
  }
  return [...groups.values()];
}

/** The next start on the hour's rhythm: 19:00 after a class at 18:00. */
export function nextStart({ times, minutes }: SlotGroup) {
  const step = Math.ceil((minutes || DEFAULT_CLASS_MINUTES) / 60) * 60;
  return timeOfMinute((minuteOfDay(times.at(-1) ?? '08:00') + step) % (24 * 60));
}
