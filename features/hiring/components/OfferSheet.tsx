import { useMemo, useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/patterns/Callout';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { intersect, subtract, union } from '@/engine/class-sets';
import type { ClassTime } from '@/engine/classes';
import { createFit } from '@/engine/fit';
import { conflictsIn, freeClasses, stillPossible, type AcceptedConflicts } from '@/engine/offers';
import { openClassSet } from '@/engine/openings';
import type { Schedule } from '@/engine/schedule';
import { useAccount } from '@/features/account/use-account';
import { ClassPicker } from '@/features/jobs/components/ClassPicker';
import type { Job } from '@/features/jobs/job.collection';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { amendOffer, applyTo } from '../application-source';
import { MAX_NOTE_LENGTH, noteFormSchema, type Application } from '../application.collection';

type Props = {
  job: Job;
  schedule: Schedule;
  application: Application | null;
  acceptedConflicts: AcceptedConflicts;
  onSent(): void;
  onClose(): void;
};

/** Applies to a job or, given an application, amends its offer. */
export function OfferSheet({
  job,
  schedule,
  application: current,
  acceptedConflicts,
  onSent,
  onClose,
}: Props) {
  const { userId } = useAccount();
  const online = useOnline();
  const now = useNow();
  // An application that arrives from elsewhere must not turn this into an amendment.
  const [application] = useState(current);
  const standing = application && !application.offerLapsed ? application.offer : null;

  const open = useMemo(() => openClassSet(job, now), [job, now]);
  const free = useMemo(() => freeClasses(open, job, schedule, now), [open, job, schedule, now]);
  const judge = useMemo(() => createFit(schedule)(job), [schedule, job]);
  const [ticked, setTicked] = useState(() =>
    application
      ? stillPossible(intersect(application.offer, open), job, schedule, acceptedConflicts, now)
      : free,
  );
  const form = useSchemaForm({ note: '' });

  const send = useAction(async () => {
    const written = await form.validate(noteFormSchema);
    if (!written) return;
    // Classes that are no longer open, her booked ones among them, stay in the offer.
    const proposal = {
      offer: union(ticked, subtract(standing ?? [], open)),
      acceptedConflicts: conflictsIn(ticked, job, schedule, now),
    };
    if (application) await amendOffer(current ?? application, proposal);
    else await applyTo(job, userId, { ...proposal, ...written });
    onSent();
    showToast({ message: application ? text.applications.offerSaved : text.applications.sent });
  });

  function noteOf(time: ClassTime) {
    const verdict = judge(time, schedule.hasHours ? [] : ['hours']);
    return verdict === 'free' ? null : text.fit.short[verdict];
  }

  const words = text.applications;
  return (
    <Sheet
      title={application ? words.changeOffer : words.applyTo(job.studioName)}
      onClose={onClose}
      unsaved={form.isDirty}
      offlineNote={words.offline}
      actions={
        <Button
          label={application ? words.saveOffer : words.send}
          onPress={send.run}
          busy={send.busy}
          disabled={!online}
          grow
        />
      }
    >
      {!application && (
        <TextField
          label={words.note}
          hint={words.noteHint}
          limit={MAX_NOTE_LENGTH}
          multiline
          {...form.field('note')}
        />
      )}
      {open.length > 0 && ticked.length === 0 && <Callout tone="warning" message={words.nothingTicked} />}
      {open.length > 0 && (
        <ClassPicker
          available={open}
          suggested={free}
          zone={job.zone}
          value={ticked}
          onChange={setTicked}
          noteOf={noteOf}
        />
      )}
    </Sheet>
  );
}
