import type { ReactNode } from 'react';

import { Loaded } from '@/components/patterns/Loaded';
import { Segments } from '@/components/patterns/Segments';
import { Stepper } from '@/components/patterns/Stepper';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Stack } from '@/components/primitives/Layout';
import type { Loadable } from '@/hooks/loadable.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { inRange } from '@/utils/dates';

import type { CalendarDay, EntryLink } from '../calendar.logic';
import { CALENDAR_VIEWS, type CalendarPosition } from '../use-calendar-position';
import { DayList } from './DayList';
import { MonthGrid } from './MonthGrid';
import { WeekGrid } from './WeekGrid';

type Props = {
  position: CalendarPosition;
  days: Loadable<CalendarDay[]>;
  onOpenEntry(entry: EntryLink): void;
  summary?: ReactNode;
  aboveDay?: ReactNode;
  belowDay?: ReactNode;
};

/** Month, week and day, for an instructor's schedule and a studio's cover alike. */
export function Calendar({ position, days, onOpenEntry, summary, aboveDay, belowDay }: Props) {
  const formats = useFormats();
  const { date, setDate, view, setView, week, today } = position;
  const titles = { month: formats.month(date), week: formats.shortRange(week), day: formats.day(date) };
  const day = days.data?.find((one) => one.date === date);

  function openDay(opened: string) {
    setDate(opened);
    setView('day');
  }

  return (
    <Stack gap="sm">
      <Segments
        options={CALENDAR_VIEWS}
        value={view}
        onChange={setView}
        labelOf={(option) => text.calendar.views[option]}
      />
      <Stepper title={titles[view]} unit={view} onStep={position.step}>
        {date !== today && <Button look="bare" label={text.calendar.today} onPress={() => setDate(today)} />}
      </Stepper>
      {summary}
      <Loaded from={days} nested>
        {(all) => (
          <Stack>
            {view === 'month' && <MonthGrid days={all} selected={date} onSelect={setDate} />}
            {view === 'month' && (
              <AppText kind="heading" role="heading">
                {formats.longDay(date)}
              </AppText>
            )}
            {view === 'week' && (
              <WeekGrid
                days={all.filter((one) => inRange(one.date, week))}
                onOpenEntry={onOpenEntry}
                onOpenDay={openDay}
              />
            )}
            {view !== 'week' && day && (
              <>
                {aboveDay}
                <DayList key={date} day={day} onOpenEntry={onOpenEntry} />
                {belowDay}
              </>
            )}
          </Stack>
        )}
      </Loaded>
    </Stack>
  );
}
