import { useMemo, useState } from 'react';

import { useFormats, useToday } from '@/hooks/use-clock';
import { addDays, addMonths, monthGridOf, weekOf } from '@/utils/dates';

export const CALENDAR_VIEWS = ['month', 'week', 'day'] as const;
type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** The chosen date and view. `range` is the month's whole grid, so that changing the view needs no new data. */
export function useCalendarPosition(firstView: CalendarView) {
  const today = useToday();
  const { firstWeekday } = useFormats();
  const [date, setDate] = useState(today);
  const [view, setView] = useState(firstView);
  const month = `${date.slice(0, 7)}-01`;
  const range = useMemo(() => monthGridOf(month, firstWeekday), [month, firstWeekday]);
  const step = (by: 1 | -1) =>
    setDate(view === 'month' ? addMonths(month, by) : addDays(date, view === 'week' ? 7 * by : by));
  return { date, setDate, view, setView, range, week: weekOf(date, firstWeekday), step, today };
}

export type CalendarPosition = ReturnType<typeof useCalendarPosition>;
