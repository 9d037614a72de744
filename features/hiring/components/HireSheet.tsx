import { useState } from 'react';

import { Callout } from '@/components/patterns/Callout';
import { Loaded } from '@/components/patterns/Loaded';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { intersect } from '@/engine/class-sets';
import { spanOf, type ClassSet } from '@/engine/classes';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { ClassPicker } from '@/features/jobs/components/ClassPicker';
import { JobCaption } from '@/features/jobs/components/JobCaption';
import type { Job } from '@/features/jobs/job.collection';
import { PapersWarning } from '@/features/profiles/components/Papers';
import { useResume } from '@/features/profiles/use-resumes';
import { useAction } from '@/hooks/use-action';
import { useToday } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { Refusal } from '@/services/failure.logic';
import { showToast } from '@/services/overlay-store';

import type { Application } from '../application.collection';
import { hireFor } from '../hiring-source';
import { useApplicant, useBookableClasses } from '../use-hiring';
import { useStanding } from '../use-standing';
import { RateCut } from './RateCut';

export type Candidate = { application: Application; name: string };

type Props = { job: Job; candidate: Candidate; onClose(): void };

export function HireSheet({ job, candidate, onClose }: Props) {
  const { name, application: asOpened } = candidate;
  const application = useApplicant(job.id, asOpened.instructorId).data ?? asOpened;
  const online = useOnline();
  const reviewed = useBookableClasses(job, application);
  // Fixed once a hire is sent, since its own booking may arrive before its answer and leave nothing possible.
  const [fixed, setFixed] = useState<ClassSet | null>(null);
  const [chosen, setChosen] = useState<ClassSet | null>(null);
  const possible = fixed ?? reviewed.data ?? [];
  const ticked = chosen ? intersect(chosen, possible) : possible;
  const [alreadyHired] = useState(application.stage === 'hired');
  const { situation, rateCut } = useStanding(application, job, possible) ?? {};
  const resume = useResume(asOpened.instructorId).data;
  const today = useToday();
  const lastDate = ticked.length > 0 ? spanOf(ticked).to : (job.endDate ?? today);
  const words = text.hiring;

  const hiring = useAction(async () => {
    setFixed(possible);
    const result = await hireFor(application, ticked);
    if (result.outcome === 'impossible') {
      setChosen(ticked);
      setFixed(result.possible);
      throw new Refusal('hireChanged');
    }
    onClose();
    showToast({ message: alreadyHired ? words.booked(name) : words.hired(name) });
  });

  const label =
    ticked.length > 0 || alreadyHired ? words.book(describeAmount(ticked)) : words.hireWithoutClasses;
  const outlook = situation && text.standing.studio.outlooks[situation];
  const whyNothing = job.timetable ? (outlook ?? words.nothingMore) : words.noTimetable;
  const nothingToBook = rateCut ? <RateCut {...rateCut} /> : <Callout message={whyNothing} />;
  const disabled = !online || !(fixed ?? reviewed.data) || (alreadyHired && ticked.length === 0);
  return (
    <Sheet
      title={alreadyHired ? words.bookMore : words.hire(name)}
      onClose={onClose}
      offlineNote={text.common.needsConnection}
      actions={<Button label={label} onPress={hiring.run} busy={hiring.busy} disabled={disabled} grow />}
    >
      <JobCaption job={job} />
      {resume && <PapersWarning resume={resume} lastDate={lastDate} />}
      <Loaded from={fixed ? { status: 'ready', data: fixed } : reviewed} nested>
        {() =>
          possible.length > 0 ? (
            <ClassPicker available={possible} zone={job.zone} value={ticked} onChange={setChosen} />
          ) : (
            nothingToBook
          )
        }
      </Loaded>
    </Sheet>
  );
}
