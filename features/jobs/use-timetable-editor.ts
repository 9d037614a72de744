import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { Dated } from '@/engine/timetable';
import { useToday } from '@/hooks/use-clock';
import { addDays, weekdayOf } from '@/utils/dates';

import { groupsOfSlots, type SlotGroup, slotsOfGroups } from './slot-groups.logic';
import { DEFAULT_CLASS_MINUTES } from './timetable.logic';
import type { DatedForm } from './use-dated-form';

export type Rhythm = 'weekly' | 'once' | 'agreed';

export const BLANK_GROUP: SlotGroup = { days: [], times: ['09:00'], minutes: DEFAULT_CLASS_MINUTES };

function rhythmOf({ timetable, startDate, endDate }: Dated): Rhythm {
  if (!timetable) return 'agreed';
  return startDate && startDate === endDate ? 'once' : 'weekly';
}

const weeklyOf = ({ timetable }: Partial<Dated>) => hashKey([timetable?.weekly]);

function entryOf(dated: Dated) {
  const groups = groupsOfSlots(dated.timetable?.weekly ?? []);
  return {
    rhythm: rhythmOf(dated),
    groups: groups.length > 0 ? groups : [BLANK_GROUP],
    weekly: weeklyOf(dated),
  };
}

/** Holds the timetable as it is being entered, with groups that have no day yet, and keeps the form in step. */
export function useTimetableEditor({ values, set }: DatedForm) {
  const today = useToday();
  const [entry, setEntry] = useState(() => entryOf(values));
  if (entry.weekly !== weeklyOf(values)) setEntry(entryOf(values));

  // What the other choices of rhythm have no field for, kept for the way back.
  const [span, setSpan] = useState<Partial<Dated>>({ endDate: null });
  const [weeklySkip, setWeeklySkip] = useState<string[]>([]);
  const skip = entry.rhythm === 'weekly' ? (values.timetable?.skip ?? []) : weeklySkip;

  function changesFor(rhythm: Rhythm, groups: SlotGroup[], date: string): Partial<Dated> {
    if (rhythm === 'once') {
      const weekly = slotsOfGroups(groups.map((group) => ({ ...group, days: [weekdayOf(date)] })));
      return { startDate: date, endDate: date, timetable: { weekly, skip: [] } };
    }
    return {
      ...(entry.rhythm === 'once' && span),
      timetable: rhythm === 'agreed' ? null : { weekly: slotsOfGroups(groups), skip },
    };
  }

  function update({
    rhythm = entry.rhythm,
    groups = entry.groups,
    date = values.startDate ?? addDays(today, 1),
  }) {
    const changes = changesFor(rhythm, groups, date);
    if (entry.rhythm !== 'once') setSpan({ startDate: values.startDate, endDate: values.endDate });
    setWeeklySkip(skip);
    setEntry({ rhythm, groups, weekly: weeklyOf(changes) });
    set(changes);
  }

  return { rhythm: entry.rhythm, groups: entry.groups, update };
}
