import { useState } from 'react';

import { ActionBar } from '@/components/patterns/ActionBar';
import { Callout } from '@/components/patterns/Callout';
import { Section } from '@/components/patterns/Section';
import { Button } from '@/components/primitives/Button';
import { NO_CONFLICTS } from '@/engine/offers';
import { openClassSet } from '@/engine/openings';
import { ApplicationStatus } from '@/features/hiring/components/ApplicationStatus';
import { OfferSheet } from '@/features/hiring/components/OfferSheet';
import { useAcceptedConflicts, useInvitations, useMyApplication } from '@/features/hiring/use-applications';
import type { Job } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';
import { askForPush } from '@/features/notifications/use-push';
import { useMyResume } from '@/features/profiles/use-resumes';
import { FitSummary } from '@/features/schedule/components/FitSummary';
import { useWeek } from '@/features/schedule/use-week';
import { allLoaded } from '@/hooks/loadable.logic';
import { useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';

import { useRoutes } from '../routes';
import { JobDescription } from '../shared/JobDescription';

export function JobForInstructor({ job }: { job: Job }) {
  const navigation = useRoutes();
  const now = useNow();
  const online = useOnline();
  const week = useWeek();
  const applied = useMyApplication(job.id);
  const application = applied.data ?? null;
  const known = allLoaded(useMyResume(), week, useAcceptedConflicts(application), applied);
  const invited = useInvitations().data?.some(({ jobId }) => jobId === job.id);
  const [offering, setOffering] = useState(false);
  // Kept apart from `known`, which loads afresh when her application appears.
  const [resume, , acceptedConflicts] = known.data ?? [];
  const words = text.applications;
  const amendable =
    application &&
    application.stage !== 'withdrawn' &&
    job.studioName !== '' &&
    openClassSet(job, now).length > 0;

  function sent() {
    setOffering(false);
    askForPush();
  }

  function mainAction() {
    if (known.status === 'failed' && online)
      return <Button label={text.common.retry} onPress={known.retry} grow />;
    if (known.data && resume?.status !== 'published')
      return <Button label={words.publishFirst} onPress={() => navigation.navigate('ResumeEditor')} grow />;
    return (
      <Button
        look={application ? 'tinted' : 'filled'}
        label={application ? words.changeOffer : words.apply}
        onPress={() => setOffering(true)}
        disabled={!online || !known.data}
        grow
      />
    );
  }

  return (
    <>
      <JobDescription job={job}>
        {invited && <Callout icon="mail-outline" message={words.invitedBy(job.studioName)} />}
        <FitSummary job={job} week={week.data} />
        {application && (
          <Section title={text.failures.alreadyApplied}>
            <ApplicationStatus application={application} job={job} />
          </Section>
        )}
      </JobDescription>
      {(application ? amendable : isOpen(job, now)) && (
        <ActionBar offlineNote={words.offline}>{mainAction()}</ActionBar>
      )}
      {offering && week.data && (
        <OfferSheet
          job={job}
          schedule={week.data.schedule}
          application={application}
          acceptedConflicts={acceptedConflicts ?? NO_CONFLICTS}
          onSent={sent}
          onClose={() => setOffering(false)}
        />
      )}
    </>
  );
}
