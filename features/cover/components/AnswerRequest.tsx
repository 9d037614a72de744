import { useState, type PropsWithChildren } from 'react';

import { FormScroll } from '@/components/fields/FormScroll';
import { ActionBar } from '@/components/patterns/ActionBar';
import { Callout } from '@/components/patterns/Callout';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { intersect, sameClasses } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { bookableClasses, conflictsIn, freeClasses } from '@/engine/offers';
import type { Schedule } from '@/engine/schedule';
import { missingApparatus } from '@/engine/skills';
import { useClassNotes } from '@/features/hiring/use-class-notes';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { ClassPicker } from '@/features/jobs/components/ClassPicker';
import type { Job } from '@/features/jobs/job.collection';
import { apparatusLabel } from '@/features/profiles/apparatus.logic';
import { useMyResume } from '@/features/profiles/use-resumes';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { declineCover, takeCover } from '../cover-source';
import type { CoverAsk, CoverRequest } from '../cover.collection';
import { YourDay } from './YourDay';

type Props = PropsWithChildren<{
  request: CoverRequest;
  job: Job;
  ask: CoverAsk;
  open: ClassSet;
  schedule: Schedule;
}>;

/** The open classes against her own day, and her two answers. The children come first on the page. */
export function AnswerRequest({ request, job, ask, open, schedule, children }: Props) {
  const online = useOnline();
  const now = useNow();
  const resume = useMyResume().data;
  const notes = useClassNotes(job, open, schedule);
  const [chosen, setChosen] = useState<ClassSet | null>(null);
  const words = text.cover;

  // She may tick a class in spite of anything that the screen tells her, but for a clash.
  const free = freeClasses(open, job, schedule, now);
  const possible = bookableClasses(open, job, schedule, conflictsIn(open, job, schedule, now), now);
  const ticked = intersect(chosen ?? free, possible);
  const missing = resume ? missingApparatus(job, resume) : [];

  const take = useAction(async () => {
    const outcome = await takeCover(request.id, job, ticked, conflictsIn(ticked, job, schedule, now));
    showToast({ message: words.outcomes[outcome] });
  });
  const decline = useAction(() => declineCover(request.id));

  const isAll = ticked.length === 0 || sameClasses(ticked, open);
  const hasAnswered = ask.state === 'declined' || ask.state === 'booked';

  return (
    <>
      <FormScroll>
        {children}
        {missing.length > 0 && (
          <Callout
            tone="warning"
            icon="barbell-outline"
            message={words.notOnResume(apparatusLabel(missing))}
          />
        )}
        {free.length === 0 && ask.state !== 'offered' && (
          <Callout
            tone="warning"
            icon="warning"
            message={possible.length > 0 ? words.doesNotFit : words.clashes}
          />
        )}
        <YourDay job={job} classes={open} schedule={schedule} />
        <Card>
          <ClassPicker
            available={open}
            suggested={possible}
            zone={job.zone}
            value={ticked}
            onChange={setChosen}
            notes={notes}
          />
          <AppText color="quiet">{request.needsConfirming ? words.studioConfirms : words.firstYes}</AppText>
        </Card>
      </FormScroll>
      <ActionBar offlineNote={words.takingOffline}>
        {!hasAnswered && (
          <Button
            look="tinted"
            label={words.decline}
            onPress={decline.run}
            busy={decline.busy}
            disabled={!online || take.busy}
            grow
          />
        )}
        {ask.state !== 'offered' && (
          <Button
            label={isAll ? words.take : words.takeSome(describeAmount(ticked))}
            onPress={take.run}
            busy={take.busy}
            disabled={!online || decline.busy || ticked.length === 0}
            grow
          />
        )}
      </ActionBar>
    </>
  );
}
