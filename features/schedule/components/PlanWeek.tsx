import { useState } from 'react';

import { Sheet } from '@/components/patterns/Sheet';
import { Stepper } from '@/components/patterns/Stepper';
import { Stack } from '@/components/primitives/Layout';
import { fullestWeek, type Run } from '@/engine/planner/runs';
import type { Offer } from '@/features/hiring/standing.logic';
import type { Job } from '@/features/jobs/job.collection';
import { usePhoneEvents } from '@/features/phone-calendar/use-phone-calendar';
import { useFormats, useNow } from '@/hooks/use-clock';
import { addDays, earlier, weekOf, type DateRange } from '@/utils/dates';
import { byStart } from '@/utils/intervals';

import { entriesByDate, jobEntry, type EntryLink } from '../calendar.logic';
import { scheduleDays } from '../schedule-days.logic';
import type { Openings } from '../use-openings';
import type { Week } from '../use-week';
import { DayList } from './DayList';
import { WeekGrid } from './WeekGrid';
import { WeekLoad } from './WeekLoad';

type Props = {
  week: Week;
  openings: Openings;
  offers: Offer[];
  runs: Run<Job>[];
  range: DateRange;
  onOpenEntry(entry: EntryLink): void;
};

/** A plan drawn on her week, beside what she already teaches and has offered. */
export function PlanWeek({ week, openings, offers, runs, range, onOpenEntry }: Props) {
  const formats = useFormats();
  const now = useNow();
  const events = usePhoneEvents();
  const planned = entriesByDate(
    runs.flatMap(({ job, classes }) => classes.map((time) => jobEntry('planned', job, time))),
  );
  const [date, setDate] = useState(() => fullestWeek(runs) ?? range.from);
  const [openedDate, setOpenedDate] = useState<string | null>(null);
  const shown = weekOf(earlier(date, range.to), formats.firstWeekday);

  const days = scheduleDays({ ...week, ...openings, offers, events, invitations: [] }, shown, now).map(
    (day) => ({
      ...day,
      entries: [...day.entries.filter(({ kind }) => kind !== 'opening'), ...(planned[day.date] ?? [])].sort(
        (a, b) => byStart(a.time, b.time),
      ),
    }),
  );
  const opened = days.find((day) => day.date === openedDate);

  return (
    <Stack gap="sm">
      <Stepper
        title={formats.shortRange(shown)}
        unit="week"
        onStep={(by) => setDate(addDays(shown.from, 7 * by))}
        atStart={shown.from <= range.from}
        atEnd={shown.to >= range.to}
      />
      <WeekLoad
        schedule={week.schedule}
        offers={offers}
        shown={shown}
        planned={runs.flatMap((run) => run.classes)}
      />
      <WeekGrid days={days} onOpenEntry={onOpenEntry} onOpenDay={setOpenedDate} />
      {opened && (
        <Sheet title={formats.longDay(opened.date)} onClose={() => setOpenedDate(null)}>
          <DayList
            entries={opened.entries}
            travel={week.availability.travel}
            onOpenEntry={(entry) => {
              setOpenedDate(null);
              onOpenEntry(entry);
            }}
          />
        </Sheet>
      )}
    </Stack>
  );
}
