import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/patterns/Callout';
import { Sheet } from '@/components/patterns/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Inline } from '@/components/primitives/Layout';
import type { PlanSetting, Run } from '@/engine/planner/runs';
import { MAX_NOTE_LENGTH } from '@/features/hiring/application.collection';
import type { Job } from '@/features/jobs/job.collection';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';

import { useApplyToAll } from '../use-plan';

type Props = { runs: Run<Job>[]; setting: PlanSetting; onSent(): void; onClose(): void };

export function ApplyToAllSheet({ onSent, onClose, ...plan }: Props) {
  const online = useOnline();
  const { form, send, unsent } = useApplyToAll(plan, onSent);
  const label = unsent
    ? text.plan.retry(unsent.length)
    : text.plan.send(new Set(plan.runs.map(({ job }) => job.id)).size);
  return (
    <Sheet
      title={text.plan.applyToAll}
      onClose={onClose}
      unsaved={form.isDirty}
      offlineNote={text.applications.offline}
      actions={<Button label={label} onPress={send.run} busy={send.busy} disabled={!online} grow />}
    >
      {unsent && (
        <Callout tone="danger" icon="alert-circle" message={text.plan.unsent(unsent.length)}>
          {unsent.map(({ job, problem }) => (
            <Inline key={job.id}>
              <Caption title={job.title} detail={problem} />
            </Inline>
          ))}
        </Callout>
      )}
      <AppText color="quiet">{text.plan.offerHint}</AppText>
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
