import { Section } from '@/components/patterns/Section';
import { AppText } from '@/components/primitives/AppText';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { classesOnDate, spanOf, type ClassSet } from '@/engine/classes';
import type { Schedule } from '@/engine/schedule';
import type { Job } from '@/features/jobs/job.collection';
import { usePhoneEvents } from '@/features/phone-calendar/use-phone-calendar';
import { eventEntriesOn } from '@/features/schedule/calendar.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { byStart } from '@/utils/intervals';

type Props = { job: Job; classes: ClassSet; schedule: Schedule };

/** The first day of a request's classes, among her other classes and her calendar's events. */
export function YourDay({ job, classes, schedule }: Props) {
  const formats = useFormats();
  const date = spanOf(classes).from;
  const events = eventEntriesOn(date, job.zone, usePhoneEvents()).map(({ time, zone, title }) => ({
    ...time,
    zone,
    label: title,
  }));
  const hers = [...schedule.on(date).busy, ...events];
  const words = text.cover;
  const rows = [
    ...classesOnDate(classes, job.zone, date).map((time) => ({ ...time, zone: job.zone, label: null })),
    ...hers,
  ].sort(byStart);

  return (
    <Section title={words.yourDay(formats.day(date))} hint={hers.length === 0 ? words.nothingElse : null}>
      {rows.map(({ at, minutes, start, zone, label }, index) => (
        <Inline key={index} wrap>
          <AppText kind="strong" color={label === null ? 'warning' : 'ink'}>
            {[formats.span(at, minutes), formats.zoneNote(zone, start)].filter(Boolean).join(' ')}
          </AppText>
          {label === null ? (
            <Tag tone="warning" label={words.thisRequest} />
          ) : (
            <AppText color="quiet">{label || text.calendar.kinds.outside}</AppText>
          )}
        </Inline>
      ))}
    </Section>
  );
}
