import { Callout } from '@/components/patterns/Callout';
import { Button } from '@/components/primitives/Button';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';
import { ask } from '@/services/overlay-store';

import { describeAmount } from '../class-labels.logic';
import { dismissReleased } from '../job-source';
import { uncoveredClasses } from '../job-state.logic';
import type { Job } from '../job.collection';
import { isOpen } from '../job.logic';
import { ClassSummary } from './ClassSummary';

/** Classes released from a closed job reach nobody, so the studio is offered a temporary job for them. */
export function ReleasedClasses({ job, onPostCover }: { job: Job; onPostCover(): void }) {
  const now = useNow();
  const released = isOpen(job, now) ? [] : uncoveredClasses(job, now);
  const words = text.hiring;
  const dismiss = useAction(async () => {
    if (await ask(words.dismissQuestion)) await dismissReleased(job.id, released);
  });
  if (released.length === 0) return null;

  return (
    <Callout tone="warning" icon="warning" message={words.releasedWhileClosed(describeAmount(released))}>
      <ClassSummary classes={released} zone={job.zone} />
      <Button label={words.postCover} onPress={onPostCover} />
      <Button
        look="warning"
        label={words.dismissQuestion.confirm}
        onPress={dismiss.run}
        busy={dismiss.busy}
      />
    </Callout>
  );
}
