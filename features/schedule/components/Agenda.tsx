import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Layout';
import type { TravelMode } from '@/engine/journeys';
import { useNow, useToday } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { CalendarDay, EntryLink } from '../calendar.logic';
import { DayHeading } from './DayHeading';
import { DayList } from './DayList';

type Props = {
  days: CalendarDay[];
  travel?: TravelMode;
  /** What goes under a day's heading. */
  notesOf?(day: CalendarDay, isFirst: boolean): ReactNode;
  onOpenEntry(entry: EntryLink): void;
  onOpenDay(date: string): void;
};

/** What comes next, day by day. Today starts from now. */
export function Agenda({ days, travel, notesOf, onOpenEntry, onOpenDay }: Props) {
  const now = useNow();
  const today = useToday();

  return days.map((day, index) => {
    const entries = day.date === today ? day.entries.filter(({ time }) => time.end > now) : day.entries;
    const isOver = entries.length === 0 && day.entries.length > 0;
    return (
      <Stack key={day.date} gap="xs" testID="agenda-day">
        <DayHeading day={day} onPress={() => onOpenDay(day.date)} />
        {notesOf?.(day, index === 0)}
        {isOver ? (
          <AppText color="quiet">{text.calendar.nothingMore}</AppText>
        ) : (
          <DayList entries={entries} travel={travel} onOpenEntry={onOpenEntry} brief />
        )}
      </Stack>
    );
  });
}
