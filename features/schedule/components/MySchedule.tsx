import { useMemo, useState } from 'react';

import { Callout } from '@/components/patterns/Callout';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Section } from '@/components/patterns/Section';
import { UnreadableNotice } from '@/components/patterns/UnreadableNotice';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { SPACE } from '@/constants/tokens';
import type { DatedClass } from '@/engine/classes';
import type { Availability } from '@/features/availability/availability.collection';
import { DaySheet } from '@/features/availability/components/DaySheet';
import { describeWindows } from '@/features/availability/hours.logic';
import { useUnreadableBookings } from '@/features/hiring/use-bookings';
import { useOffers } from '@/features/hiring/use-standing';
import { describeDates } from '@/features/jobs/class-labels.logic';
import { rememberJob } from '@/features/jobs/use-jobs';
import { mapLoaded } from '@/hooks/loadable.logic';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { scheduleDays, untimedJobsOn } from '../schedule-days.logic';
import { useCalendarPosition } from '../use-calendar-position';
import { useOpenings } from '../use-openings';
import { useWeek } from '../use-week';
import { Calendar } from './Calendar';
import { WeekLoad } from './WeekLoad';

const NO_OPENINGS = { jobs: [], applications: [], invitations: [] };
const UNTIMED_SHOWN = 10;

export function MySchedule({
  availability,
  onOpenJob,
  onOpenClass,
}: {
  availability: Availability;
  onOpenJob(jobId: string): void;
  onOpenClass(jobId: string, time: DatedClass): void;
}) {
  const formats = useFormats();
  const now = useNow();
  const position = useCalendarPosition('week');
  const { range, date, view, today } = position;
  const week = useWeek(range.from);
  const openings = useOpenings(availability, range);
  const unreadableBookings = useUnreadableBookings(range.from);
  const schedule = week.data?.schedule;
  const offers = useOffers(schedule, openings.data?.applications, openings.data?.jobs);
  const [editingDay, setEditingDay] = useState(false);

  // Her own classes are drawn without waiting for the openings.
  const days = useMemo(
    () =>
      mapLoaded(week, (own) =>
        own ? scheduleDays({ ...own, ...(openings.data ?? NO_OPENINGS), offers }, range, now) : [],
      ),
    [week, openings, offers, range, now],
  );
  const untimed =
    schedule && date >= today
      ? untimedJobsOn(date, openings.data?.jobs ?? [], schedule).slice(0, UNTIMED_SHOWN)
      : [];
  const nothingFits =
    openings.data &&
    range.to >= today &&
    days.data?.every(({ entries }) => entries.every(({ kind }) => kind !== 'opening'));

  function openJob(jobId: string) {
    const job = openings.data?.jobs.find(({ id }) => id === jobId);
    if (job) rememberJob(job);
    onOpenJob(jobId);
  }

  const summary = (
    <>
      {schedule && (
        <WeekLoad
          schedule={schedule}
          offers={offers}
          shown={view === 'week' ? position.week : { from: date, to: date }}
        />
      )}
      {openings.status === 'failed' && (
        <Callout tone="warning" message={text.schedule.openingsFailed}>
          <Button look="bare" label={text.common.retry} onPress={openings.retry} />
        </Callout>
      )}
      {nothingFits && schedule?.hasHours && <Callout message={text.schedule.nothingFits} />}
      <UnreadableNotice count={unreadableBookings} of="bookings" />
      <UnreadableNotice count={openings.data?.unreadable} />
      {openings.data?.cutShort && <Callout tone="warning" message={text.schedule.tooManyOpenings} />}
    </>
  );
  const hours = schedule && (
    <Card style={{ paddingVertical: SPACE.sm }}>
      <LinkRow
        icon="time-outline"
        title={text.schedule.changeHours}
        detail={
          schedule.on(date).off
            ? text.calendar.kinds.off
            : describeWindows(schedule.on(date).windows, formats)
        }
        onPress={() => setEditingDay(true)}
      />
    </Card>
  );
  const untimedList = untimed.length > 0 && (
    <Section title={text.timetable.toBeAgreed}>
      {untimed.map((job) => (
        <LinkRow
          key={job.id}
          title={job.title}
          detail={`${job.studioName} · ${describeDates(job, formats)}`}
          onPress={() => openJob(job.id)}
        />
      ))}
    </Section>
  );

  return (
    <>
      <Calendar
        position={position}
        days={days}
        onOpenEntry={({ kind, jobId, time }) =>
          kind === 'booked' ? onOpenClass(jobId, time) : openJob(jobId)
        }
        summary={summary}
        aboveDay={hours}
        belowDay={untimedList}
      />
      {openings.status === 'loading' && (
        <AppText color="quiet" role="progressbar" aria-label={text.schedule.looking} centred>
          {text.schedule.looking}
        </AppText>
      )}
      {editingDay && (
        <DaySheet
          availability={availability}
          date={date}

          onClose={() => setEditingDay(false)}
        />
      )}
    </>
  );
}
