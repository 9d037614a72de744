import type { PropsWithChildren } from 'react';

import { Fact } from '@/components/patterns/Fact';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Inline } from '@/components/primitives/Layout';
import { intersect } from '@/engine/class-sets';
import { openClassSet } from '@/engine/openings';
import { describeAmount, describeClasses } from '@/features/jobs/class-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useAction } from '@/hooks/use-action';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';
import { ask } from '@/services/overlay-store';

import { withdraw } from '../application-source';
import type { Application } from '../application.collection';
import { canWithdraw } from '../application.logic';
import { BookedClasses } from './BookedClasses';
import { StageTag } from './StageTag';

/** Where her application stands, and what she can do about it. */
export function ApplicationStatus({
  application,
  job,
  children,
}: PropsWithChildren<{ application: Application; job: Job | null | undefined }>) {
  const formats = useFormats();
  const now = useNow();
  const words = text.applications;
  // A studio can still book an offer after closing its job, but not after deleting its account.
  const active = application.stage !== 'withdrawn' && job && job.studioName !== '';
  const offered = active ? intersect(application.offer, openClassSet(job, now)) : [];

  const withdrawal = useAction(async () => {
    if (await ask({ ...words.withdrawQuestion, destructive: true })) await withdraw(application);
  });

  return (
    <>
      <Inline wrap>
        <StageTag stage={application.stage} />
        <AppText kind="caption" color="quiet" style={{ flexGrow: 1 }}>
          {words.appliedOn(formats.instant(application.createdAt, now))}
        </AppText>
        {canWithdraw(application) && (
          <Button look="bare" label={words.withdraw} onPress={withdrawal.run} busy={withdrawal.busy} />
        )}
      </Inline>
      <BookedClasses applicationId={application.id} />
      {offered.length > 0 && (
        <Fact icon="hourglass-outline">
          {application.offerLapsed
            ? words.lapsed
            : `${words.offering(describeAmount(offered))}\n${describeClasses(offered, formats)}`}
        </Fact>
      )}
      {children}
    </>
  );
}
