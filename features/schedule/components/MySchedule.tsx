import { useMemo, useState } from 'react';

import { LinkRow } from '@/components/patterns/LinkRow';
import { Section } from '@/components/patterns/Section';
import { AppText } from '@/components/primitives/AppText';
import type { DatedClass } from '@/engine/classes';
import { otherSideOf } from '@/features/account/other-side.logic';
import type { Availability } from '@/features/availability/availability.collection';
import { AddClassSheet } from '@/features/availability/components/AddClassSheet';
import { useOffers } from '@/features/hiring/use-standing';
import { describeJob } from '@/features/jobs/components/JobCaption';
import { rememberJob } from '@/features/jobs/use-jobs';
import { usePhoneEvents } from '@/features/phone-calendar/use-phone-calendar';
import { useMyResume } from '@/features/profiles/use-resumes';
import { mapLoaded } from '@/hooks/loadable.logic';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { firstBookedAfter, scheduleDays, untimedJobsIn } from '../schedule-days.logic';
import { useCalendarPosition } from '../use-calendar-position';
import { useOpenings } from '../use-openings';
import { useWeek } from '../use-week';
import { AllDayNotes } from './AllDayNotes';
import { Calendar } from './Calendar';
import { DayActions } from './DayActions';
import { ScheduleNotices } from './ScheduleNotices';
import { WeekLoad } from './WeekLoad';

const NO_OPENINGS = { jobs: [], applications: [], invitations: [] };
const UNTIMED_SHOWN = 5;
const USUAL_HOUR = 9;

type Props = {
  availability: Availability;
  onOpenJob(jobId: string): void;
  onOpenClass(jobId: string, time: DatedClass): void;
};

export function MySchedule({ availability, onOpenJob, onOpenClass }: Props) {
  const formats = useFormats();
  const now = useNow();
  const position = useCalendarPosition(['agenda', 'week', 'month', 'day']);
  const { range, date, view, shown, today } = position;
  const week = useWeek(range.from);
  const openings = useOpenings(availability, range);
  const resume = useMyResume().data;
  const events = usePhoneEvents();
  const schedule = week.data?.schedule;
  const offers = useOffers(schedule, openings.data?.applications, openings.data?.jobs);
  const [adding, setAdding] = useState<{ date: string; hour: number } | null>(null);

  // Her own classes are drawn without waiting for the openings.
  const days = useMemo(
    () =>
      mapLoaded(week, (own) =>
        own
          ? scheduleDays({ ...own, ...(openings.data ?? NO_OPENINGS), offers, events, resume }, range, now)
          : [],
      ),
    [week, openings, offers, events, resume, range, now],
  );

  const isAgenda = view === 'agenda';
  const untimed =
    schedule && isAgenda ? untimedJobsIn(shown, openings.data?.jobs ?? [], schedule, resume) : [];
  const hasNoOpening = days.data?.every(({ entries }) => entries.every(({ kind }) => kind !== 'opening'));
  const nothingFits = Boolean(openings.data && range.to >= today && hasNoOpening && schedule?.hasHours);
  const next = isAgenda ? firstBookedAfter(shown, week.data?.bookings ?? []) : undefined;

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
          shown={view === 'month' ? { from: date, to: date } : shown}
        />
      )}
      <ScheduleNotices openings={openings} from={range.from} nothingFits={nothingFits} />
      {next && (
        <LinkRow
          icon="checkmark-circle-outline"
          title={text.schedule.nextBooked(`${formats.day(next.time.date)}, ${formats.time(next.time.at)}`)}
          detail={otherSideOf(next.booking, 'instructor').name}
          onPress={() => onOpenClass(next.booking.jobId, next.time)}
        />
      )}
    </>
  );

  return (
    <>
      <Calendar
        position={position}
        days={days}
        travel={availability.travel}
        summary={summary}
        onOpenEntry={({ kind, jobId, time }) =>
          kind === 'booked' ? onOpenClass(jobId, time) : openJob(jobId)
        }
        onAddAt={(day, hour) => setAdding({ date: day, hour })}
        notesOf={(day, isFirst) => (
          <AllDayNotes availability={availability} events={events} date={day.date} withEarlier={isFirst} />
        )}
        dayActions={
          schedule &&
          date >= today && (
            <DayActions
              availability={availability}
              schedule={schedule}
              date={date}
              onAddClass={() => setAdding({ date, hour: USUAL_HOUR })}
            />
          )
        }
      />
      {openings.status === 'loading' && (
        <AppText color="quiet" role="progressbar" aria-label={text.schedule.looking} centred>
          {text.schedule.looking}
        </AppText>
      )}
      {untimed.length > 0 && (
        <Section
          title={text.timetable.toBeAgreed}
          hint={
            untimed.length > UNTIMED_SHOWN
              ? text.schedule.moreUnderJobs(untimed.length - UNTIMED_SHOWN)
              : null
          }
        >
          {untimed.slice(0, UNTIMED_SHOWN).map((job) => (
            <LinkRow
              key={job.id}
              title={job.title}
              detail={describeJob(job, formats)}
              onPress={() => openJob(job.id)}
            />
          ))}
        </Section>
      )}
      {adding && <AddClassSheet availability={availability} {...adding} onClose={() => setAdding(null)} />}
    </>
  );
}
