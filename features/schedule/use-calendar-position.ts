import { useMemo, useState } from 'react';

import { useFormats, useToday } from '@/hooks/use-clock';
import { addDays, addMonths, monthGridOf, weekOf, weeksFrom } from '@/utils/dates';

type CalendarView = 'agenda' | 'week' | 'month' | 'day';

/** The chosen date and view, starting on the first. `range` is the month's grid, so that most changes need no new data. */
export function useCalendarPosition(views: [CalendarView, ...CalendarView[]]) {
  const today = useToday();
  const { firstWeekday } = useFormats();
  const [date, setDate] = useState(today);
  const [view, setView] = useState(views[0]);

  const month = `${date.slice(0, 7)}-01`;
  const grid = monthGridOf(month, firstWeekday);
  const shown = {
    agenda: weeksFrom(date, 1),
    week: weekOf(date, firstWeekday),
    month: grid,
    day: { from: date, to: date },
  }[view];

  const { from } = grid;
  const to = shown.to > grid.to ? addDays(grid.to, 7) : grid.to;
  const range = useMemo(() => ({ from, to }), [from, to]);

  const step = (by: 1 | -1) =>
    setDate(view === 'month' ? addMonths(month, by) : addDays(date, view === 'day' ? by : 7 * by));
  return { date, setDate, views, view, setView, range, shown, step, today };
}

export type CalendarPosition = ReturnType<typeof useCalendarPosition>;
