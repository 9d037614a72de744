import { Section } from '@/components/patterns/Section';
import { AppText } from '@/components/primitives/AppText';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { classesOnDate, spanOf, type ClassSet } from '@/engine/classes';
import type { Schedule } from '@/engine/schedule';
import type { Job } from '@/features/jobs/job.collection';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { byStart } from '@/utils/intervals';

type Props = { job: Job; classes: ClassSet; schedule: Schedule };

/** The first day of a request's classes, among whatever else she teaches on it. */
export function YourDay({ job, classes, schedule }: Props) {
  const formats = useFormats();
  const date = spanOf(classes).from;
  const { busy } = schedule.on(date);
  const words = text.cover;
  const rows = [
    ...classesOnDate(classes, job.zone, date).map((time) => ({ ...time, zone: job.zone, label: null })),
    ...busy,
  ].sort(byStart);

  return (
    <Section title={words.yourDay(formats.day(date))} hint={busy.length === 0 ? words.nothingElse : null}>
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
