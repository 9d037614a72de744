import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/patterns/Callout';
import { DraftNotice } from '@/components/patterns/DraftNotice';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import type { DatedClass } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { MAX_COVER_NOTE_LENGTH } from '@/features/hiring/booking.logic';
import { useBookings } from '@/features/hiring/use-bookings';
import type { Job } from '@/features/jobs/job.collection';
import { DEFAULT_CLASS_MINUTES } from '@/features/jobs/timetable.logic';
import { useJobsToCover } from '@/features/jobs/use-jobs';
import type { Studio } from '@/features/profiles/studio.collection';
import { useFormats, useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { dateSchema } from '@/utils/date-schemas';
import { uniqueById } from '@/utils/lists';
import { dateIn } from '@/utils/time-zones';

import { uncoveredAtSameTime, usualTimes } from '../cover-defaults.logic';
import { classesOfDay, hasStarted } from '../cover.logic';
import { useCoverForm } from '../use-cover-form';
import { FreeRegulars } from './FreeRegulars';
import { TermsFields } from './TermsFields';
import { CoverDateField, CoverTimesField } from './WhenFields';

type Props = {
  studio: Studio;
  /** The jobs of its last requests, the newest first. */
  latestCover: Job[];
  onSent(requestId: string): void;
  onOpenClass(jobId: string, time: DatedClass): void;
  onClose(): void;
};

/** A request for classes that no job has. */
export function NeedCoverSheet({ studio, latestCover, onSent, onOpenClass, onClose }: Props) {
  const jobs = uniqueById([...latestCover, ...(useJobsToCover().data ?? [])]);
  const booked = (useBookings().data ?? []).flatMap(({ classes }) => classes);
  const slots = [...jobs.flatMap(classSetOf), ...booked];
  const online = useOnline();
  const formats = useFormats();
  const now = useNow();
  const { form, site, send, toCount } = useCoverForm(studio, jobs, onSent);
  const { zone } = site.place;
  const today = dateIn(zone, now);
  const date = dateSchema.safeParse(form.values.date).data ?? today;

  const isAhead = (at: string) =>
    !hasStarted(classesOfDay({ date, times: [at], minutes: DEFAULT_CLASS_MINUTES }), zone, now);
  const twin = toCount && !send.busy && uncoveredAtSameTime(jobs, toCount, now);

  return (
    <Sheet
      title={text.cover.need}
      onClose={onClose}
      offlineNote={text.cover.offline}
      notice={online && <FreeRegulars target={toCount} />}
      actions={<Button label={text.cover.send} onPress={send.run} busy={send.busy} disabled={!online} grow />}
    >
      <DraftNotice form={form} />
      <CoverDateField today={today} {...form.field('date')} />
      <CoverTimesField
        usual={usualTimes(slots, date).filter(isAhead)}
        zoneNote={formats.zoneNote(zone, now)}
        {...form.field('times')}
      />
      {twin && (
        <Callout
          tone="warning"
          icon="warning"
          message={text.cover.sameTime(twin.job.title, `${formats.day(date)}, ${formats.time(twin.time.at)}`)}
        >
          <Button
            look="bare"
            label={text.cover.openThatClass}
            onPress={() => onOpenClass(twin.job.id, twin.time)}
          />
        </Callout>
      )}
      <TermsFields form={form} sites={studio.sites} site={site} />
      <TextField
        label={text.cover.note}
        hint={text.cover.noteHint}
        limit={MAX_COVER_NOTE_LENGTH}
        {...form.field('note')}
      />
    </Sheet>
  );
}
