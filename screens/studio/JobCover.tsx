import { useState } from 'react';

import { Callout } from '@/components/patterns/Callout';
import { Button } from '@/components/primitives/Button';
import { intersect } from '@/engine/class-sets';
import { within, type ClassSet } from '@/engine/classes';
import { unrequestedClasses } from '@/features/cover/attention.logic';
import { AskCoverSheet } from '@/features/cover/components/AskCoverSheet';
import { UncoveredCard } from '@/features/cover/components/UncoveredCard';
import type { CoverRequest } from '@/features/cover/cover.collection';
import { coverableOf, openClassesOf } from '@/features/cover/request-state.logic';
import { useOpenRequests } from '@/features/cover/use-requests';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';
import { dismissReleased } from '@/features/jobs/job-source';
import type { Job } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';
import { ask } from '@/services/overlay-store';

import { useRoutes } from '../routes';

type Props = {
  job: Job;
  /** Narrows it to one day, whose classes can be asked for even if nobody was ever booked for them. */
  date?: string;
};

/** A job's open requests, and what the studio can do about its classes that have none. */
export function JobCover({ job, date }: Props) {
  const navigation = useRoutes();
  const now = useNow();
  const requests = useOpenRequests().data?.filter(({ jobId }) => jobId === job.id);
  const [asking, setAsking] = useState(false);
  const words = text.cover;

  const inView = (classes: ClassSet) => (date ? within(classes, { from: date, to: date }) : classes);
  const unrequested = requests ? unrequestedClasses(job, requests, now) : [];
  const released = inView(intersect(unrequested, job.released));
  const wanted = date ? inView(unrequested) : released;

  const dismiss = useAction(async () => {
    if (await ask(words.dismissQuestion)) await dismissReleased(job.id, released);
  });

  function openRequest(requestId: string) {
    setAsking(false);
    navigation.navigate('CoverRequest', { requestId });
  }

  function requestCard(request: CoverRequest) {
    const classes = openClassesOf(request, job, now);
    if (inView(classes).length === 0) return null;
    return (
      <UncoveredCard
        key={request.id}
        job={job}
        request={request}
        classes={classes}
        onPress={() => openRequest(request.id)}
      />
    );
  }

  const askButton = <Button icon="heart-outline" label={words.askRegulars} onPress={() => setAsking(true)} />;
  const isClosed = !isOpen(job, now);

  return (
    <>
      {requests?.map(requestCard)}
      {released.length > 0 ? (
        <Callout
          tone="warning"
          icon="warning"
          message={[words.released(describeAmount(released)), isClosed && words.closedJob]
            .filter(Boolean)
            .join(' ')}
        >
          <ClassSummary classes={released} zone={job.zone} />
          {askButton}
          {isClosed && (
            <Button
              look="bare"
              label={words.postJob}
              onPress={() => navigation.navigate('JobEditor', { jobId: job.id, copy: 'released' })}
            />
          )}
          <Button
            look="warning"
            label={words.dismissQuestion.confirm}
            onPress={dismiss.run}
            busy={dismiss.busy}
          />
        </Callout>
      ) : (
        wanted.length > 0 && askButton
      )}
      {asking && (
        <AskCoverSheet
          job={job}
          available={coverableOf(unrequested)}
          suggested={coverableOf(wanted)}
          onSent={openRequest}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
