import type { ReactNode } from 'react';

import { Loaded } from '@/components/patterns/Loaded';
import { Segments } from '@/components/patterns/Segments';
import { Stepper } from '@/components/patterns/Stepper';
import { Button } from '@/components/primitives/Button';
import { Inline, Stack } from '@/components/primitives/Layout';
import type { TravelMode } from '@/engine/journeys';
import type { Loadable } from '@/hooks/loadable.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { inRange } from '@/utils/dates';

import type { CalendarDay, EntryLink } from '../calendar.logic';
import type { CalendarPosition } from '../use-calendar-position';
import { Agenda } from './Agenda';
import { DayHeading, DayTags } from './DayHeading';
import { DayList } from './DayList';
import { MonthGrid } from './MonthGrid';
import { WeekGrid } from './WeekGrid';

type Props = {
  position: CalendarPosition;
  days: Loadable<CalendarDay[]>;
  onOpenEntry(entry: EntryLink): void;
  /** These are for an instructor's own schedule. */
  travel?: TravelMode;
  onAddAt?(date: string, hour: number): void;
  notesOf?(day: CalendarDay, isFirst: boolean): ReactNode;
  summary?: ReactNode;
  dayActions?: ReactNode;
};

/** Agenda, week, month and day, for an instructor's schedule and a studio's cover alike. */
export function Calendar({
  position,
  days,
  onOpenEntry,
  travel,
  onAddAt,
  notesOf,
  summary,
  dayActions,
}: Props) {
  const formats = useFormats();
  const { date, setDate, view, setView, shown, today } = position;
  const titles = {
    agenda: formats.shortRange(shown),
    week: formats.shortRange(shown),
    month: formats.month(date),
    day: formats.day(date),
  };

  function openDay(opened: string) {
    setDate(opened);
    setView('day');
  }

  function draw(all: CalendarDay[]) {
    const inView = all.filter((one) => inRange(one.date, shown));
    const handlers = { onOpenEntry, onOpenDay: openDay };
    if (view === 'agenda') return <Agenda days={inView} travel={travel} notesOf={notesOf} {...handlers} />;
    if (view === 'week') return <WeekGrid days={inView} onAddAt={onAddAt} {...handlers} />;

    const day = all.find((one) => one.date === date);
    return (
      <Stack>
        {view === 'month' && <MonthGrid days={inView} selected={date} onSelect={setDate} />}
        {day && (
          <>
            {view === 'month' ? (
              <DayHeading day={day} />
            ) : (
              (day.off || day.trip) && (
                <Inline wrap>
                  <DayTags day={day} />
                </Inline>
              )
            )}
            {dayActions}
            {notesOf?.(day, true)}
            <DayList key={date} entries={day.entries} travel={travel} onOpenEntry={onOpenEntry} />
          </>
        )}
      </Stack>
    );
  }

  return (
    <Stack gap="sm">
      <Segments
        options={position.views}
        value={view}
        onChange={setView}
        labelOf={(option) => text.calendar.views[option]}
      />
      <Stepper title={titles[view]} unit={view === 'agenda' ? 'week' : view} onStep={position.step}>
        {date !== today && <Button look="bare" label={text.calendar.today} onPress={() => setDate(today)} />}
      </Stepper>
      {summary}
      <Loaded from={days} nested>
        {draw}
      </Loaded>
    </Stack>
  );
}
