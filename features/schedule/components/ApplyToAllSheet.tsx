import { useState } from 'react';

import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/patterns/Callout';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import { union } from '@/engine/class-sets';
import type { PlannedOffer } from '@/engine/planner/plan-offers';
import { MAX_NOTE_LENGTH } from '@/features/hiring/application.collection';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';
import { JobCaption } from '@/features/jobs/components/JobCaption';
import type { Job } from '@/features/jobs/job.collection';
import { useFormats } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';

import { useApplyToAll } from '../use-apply-to-all';

type Props = { offers: PlannedOffer<Job>[]; lastDate: string; onSent(): void; onClose(): void };

/** Lists exactly what each studio will get. */
export function ApplyToAllSheet({ offers, lastDate, onSent, onClose }: Props) {
  const online = useOnline();
  const formats = useFormats();
  const [endsWithPlan, setEndsWithPlan] = useState<Record<string, boolean>>({});
  const outgoing = offers.map(({ job, planned, later }) => ({
    job,
    canCarryOn: later.length > 0,
    offer: endsWithPlan[job.id] ? planned : union(planned, later),
  }));
  const { form, send, unsent, toSend } = useApplyToAll(outgoing, onSent);
  const words = text.plan;

  const offerCard = ({ job, offer, canCarryOn }: (typeof outgoing)[number]) => (
    <Card key={job.id} testID="planned-offer" style={{ gap: SPACE.sm }}>
      <JobCaption job={job} />
      <ClassSummary
        title={text.standing.instructor.offered(describeAmount(offer))}
        classes={offer}
        zone={job.zone}
        color="accent"
      />
      {canCarryOn && !send.busy && (
        <SwitchField
          label={words.carryOn(formats.shortDate(lastDate))}
          value={!endsWithPlan[job.id]}
          onChange={(on) => setEndsWithPlan({ ...endsWithPlan, [job.id]: !on })}
        />
      )}
    </Card>
  );

  const action =
    toSend.length > 0 ? (
      <Button
        label={(unsent ? words.retry : words.send)(toSend.length)}
        onPress={send.run}
        busy={send.busy}
        disabled={!online}
        grow
      />
    ) : (
      <Button label={words.backToPlan} onPress={onClose} grow />
    );

  return (
    <Sheet
      title={words.applyToAll}
      onClose={onClose}
      unsaved={form.isDirty}
      offlineNote={text.applications.offline}
      actions={action}
    >
      {unsent ? (
        <Callout tone="danger" icon="alert-circle" message={words.unsent(unsent.length)}>
          {unsent.map(({ job, reason }) => (
            <Inline key={job.id}>
              <Caption title={job.title} detail={text.failures[reason]} />
            </Inline>
          ))}
        </Callout>
      ) : (
        outgoing.map(offerCard)
      )}
      <TextField
        label={text.applications.note}
        hint={text.applications.noteHint}
        limit={MAX_NOTE_LENGTH}
        multiline
        {...form.field('note')}
      />
    </Sheet>
  );
}
