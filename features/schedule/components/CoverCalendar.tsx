import { FormScroll } from '@/components/fields/FormScroll';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Section } from '@/components/patterns/Section';
import { UnreadableNotice } from '@/components/patterns/UnreadableNotice';
import { useBookings, useUnreadableBookings } from '@/features/hiring/use-bookings';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { useJobsToCover } from '@/features/jobs/use-jobs';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { EntryLink } from '../calendar.logic';
import { coverDays, nextUncovered } from '../cover-days.logic';
import { useCalendarPosition } from '../use-calendar-position';
import { Calendar } from './Calendar';

const SOONEST_SHOWN = 20;

export function CoverCalendar({ onOpenEntry }: { onOpenEntry(entry: EntryLink): void }) {
  const formats = useFormats();
  const now = useNow();
  const position = useCalendarPosition(['month', 'week', 'day']);
  const jobs = useJobsToCover();
  const days = mapLoaded(allLoaded(jobs, useBookings(position.range.from)), (loaded) =>
    coverDays(...loaded, position.range, now),
  );
  const unreadable = useUnreadableBookings(position.range.from);
  const uncovered = nextUncovered(jobs.data ?? [], now).slice(0, SOONEST_SHOWN);
  return (
    <FormScroll>
      <UnreadableNotice count={unreadable} of="bookings" />
      <Calendar position={position} days={days} onOpenEntry={onOpenEntry} />
      {jobs.data && (
        <Section title={text.hiring.stillOpen} hint={uncovered.length === 0 ? text.hiring.nothingOpen : null}>
          {uncovered.map(({ job, next, open }) => (
            <LinkRow
              key={job.id}
              title={`${formats.day(next.date)}, ${formats.time(next.at)}`}
              detail={`${job.title} · ${describeAmount(open)}`}
              onPress={() => onOpenEntry({ kind: 'uncovered', time: next, jobId: job.id })}
            />
          ))}
        </Section>
      )}
    </FormScroll>
  );
}
