import { useState } from 'react';

import { useToday } from '@/features/dates/clock-store';
import { addDays, weekdayOf } from '@/features/dates/days.logic';

import { groupsOfSlots, type SlotGroup, slotsOfGroups } from './slot-groups.logic';
import { type Dated, DEFAULT_CLASS_MINUTES } from './timetable.logic';

export type DatedForm = {
  values: Dated;
  set(changes: Partial<Dated>): void;
  errorOf(name: keyof Dated): string | undefined;
};
export type Rhythm = 'weekly' | 'once' | 'agreed';

export const BLANK_GROUP: SlotGroup = { days: [], times: ['09:00'], minutes: DEFAULT_CLASS_MINUTES };

function rhythmOf({ timetable, startDate, endDate }: Dated): Rhythm {
  if (!timetable) return 'agreed';
  return startDate && startDate === endDate ? 'once' : 'weekly';
}

/** Holds the timetable as it is being entered, with groups that have no day yet, and keeps the form in step. */
export function useTimetableEditor({ values, set }: DatedForm) {
  const today = useToday();
  const [rhythm, setRhythm] = useState(rhythmOf(values));
  const [groups, setGroups] = useState(() => {
    const stored = groupsOfSlots(values.timetable?.weekly ?? []);
    return stored.length > 0 ? stored : [BLANK_GROUP];
  });

  function update(next: { rhythm?: Rhythm; groups?: SlotGroup[]; date?: string }) {
    const edited = { rhythm, groups, date: values.startDate ?? addDays(today, 1), ...next };
    setRhythm(edited.rhythm);
    setGroups(edited.groups);
    const leavingOnce = rhythm === 'once' ? { endDate: null } : {};
    if (edited.rhythm === 'agreed') return set({ ...leavingOnce, timetable: null });
    if (edited.rhythm === 'weekly')
      return set({
        ...leavingOnce,
        timetable: { weekly: slotsOfGroups(edited.groups), skip: values.timetable?.skip ?? [] },
      });
    const weekly = slotsOfGroups(
      edited.groups.map((group) => ({ ...group, days: [weekdayOf(edited.date)] })),
    );
    set({ startDate: edited.date, endDate: edited.date, timetable: { weekly, skip: [] } });
  }

  return { rhythm, groups, update };
}
