import { useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/patterns/Callout';
import { Sheet } from '@/components/patterns/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { intersect, union } from '@/engine/class-sets';
import { bookableClasses, conflictsBy, conflictsIn, type AcceptedConflicts } from '@/engine/offers';
import type { Schedule } from '@/engine/schedule';
import { useAccount } from '@/features/account/use-account';
import { ClassPicker } from '@/features/jobs/components/ClassPicker';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';
import { JobCaption } from '@/features/jobs/components/JobCaption';
import { describeChanges, hasChanges } from '@/features/jobs/job-changes.logic';
import { refusalToApply } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useAction } from '@/hooks/use-action';
import { useFormats, useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { amendOffer, applyTo } from '../application-source';
import { MAX_NOTE_LENGTH, noteFormSchema, type Application } from '../application.collection';
import { awaitsRateAgreement, refusalToAmend } from '../standing.logic';
import { useBooking } from '../use-bookings';
import { useClassNotes } from '../use-class-notes';
import { useOfferSelection } from '../use-offer-selection';
import { RateCut } from './RateCut';

type Props = {
  job: Job;
  /** With `relocates`, as it would be there. */
  schedule: Schedule;
  relocates: boolean;
  application: Application | null;
  acceptedConflicts: AcceptedConflicts;
  onSent(): void;
  onClose(): void;
};

/** Applies to a job or, given an application, amends its offer. */
export function OfferSheet({
  job,
  schedule,
  relocates,
  application: current,
  acceptedConflicts,
  onSent,
  onClose,
}: Props) {
  const { userId } = useAccount();
  const online = useOnline();
  const formats = useFormats();
  const now = useNow();
  // An application that arrives from elsewhere must not turn this into an amendment.
  const [amends] = useState(current !== null);
  const application = amends ? current : null;
  const booked = useBooking({ jobId: job.id, instructorId: userId }).data?.classes ?? [];

  const { open, free, ticked, setTicked, changes, lost, acceptChanges } = useOfferSelection(
    job,
    schedule,
    (all, fitting) =>
      application
        ? bookableClasses(intersect(application.offer, all), job, schedule, acceptedConflicts, now)
        : fitting,
  );
  const notes = useClassNotes(job, open, schedule);
  const form = useSchemaForm({ note: '' });
  const words = text.applications;

  const send = useAction(async () => {
    const written = await form.validate(noteFormSchema);
    if (!written) return;
    const ofTicked = conflictsIn(ticked, job, schedule, now);
    const proposal = {
      relocates,
      offer: union(ticked, booked),
      acceptedConflicts: conflictsBy((obstacle) =>
        union(ofTicked[obstacle], intersect(acceptedConflicts[obstacle], booked)),
      ),
    };
    if (application) await amendOffer(job, application, proposal);
    else await applyTo(job, userId, { ...proposal, ...written });
    onSent();
    showToast({ message: application ? words.offerSaved : words.sent });
  });

  const refusal = application ? refusalToAmend(application, job, now) : refusalToApply(job, now);
  const mustReview = !refusal && (hasChanges(changes) || lost.length > 0);
  const isRateNew = application !== null && awaitsRateAgreement(application, job, now);
  const confirmLabel = isRateNew ? words.agreeToRate : words.saveOffer;
  const action = mustReview ? (
    <Button key="review" look="tinted" label={words.acceptChanges} onPress={acceptChanges} grow />
  ) : (
    <Button
      label={application ? confirmLabel : words.send}
      onPress={send.run}
      busy={send.busy}
      disabled={!online || refusal !== null}
      grow
    />
  );
  const news = mustReview && (
    <Callout
      tone="warning"
      icon="warning"
      message={[words.changedMeanwhile, ...describeChanges(changes, formats)].join(' ')}
    >
      {lost.length > 0 && <ClassSummary title={words.noLongerOpen} classes={lost} zone={job.zone} />}
    </Callout>
  );

  return (
    <Sheet
      title={application ? words.yourOffer : words.applyTo(job.studioName)}
      onClose={onClose}
      unsaved={form.isDirty}
      offlineNote={words.offline}
      notice={refusal ? <Callout tone="danger" icon="alert-circle" message={text.failures[refusal]} /> : news}
      actions={action}
    >
      <JobCaption job={job} />
      {relocates && <Callout icon="airplane-outline" message={text.relocation.applying(job.city)} />}
      {isRateNew && <RateCut appliedAt={application.rate} now={job.rate} />}
      {open.length > 0 && (
        <ClassPicker
          available={open}
          suggested={free}
          zone={job.zone}
          value={ticked}
          onChange={setTicked}
          notes={notes}
        />
      )}
      {open.length > 0 && ticked.length === 0 && !mustReview && (
        <Callout tone="warning" message={words.nothingTicked} />
      )}
      {application ? (
        <AppText color="quiet">{words.replacesOffer}</AppText>
      ) : (
        <TextField
          label={words.note}
          hint={words.noteHint}
          limit={MAX_NOTE_LENGTH}
          multiline
          {...form.field('note')}
        />
      )}
    </Sheet>
  );
}
