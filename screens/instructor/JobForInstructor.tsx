import { useState } from 'react';

import { ActionBar } from '@/components/patterns/ActionBar';
import { Callout } from '@/components/patterns/Callout';
import { Section } from '@/components/patterns/Section';
import { Button } from '@/components/primitives/Button';
import { ApplicationStatus } from '@/features/applications/components/ApplicationStatus';
import { OfferSheet } from '@/features/applications/components/OfferSheet';
import { NO_WAIVERS } from '@/features/applications/offer.logic';
import { useInvitations, useMyApplication, useMyWaivers } from '@/features/applications/use-applications';
import { useNow } from '@/features/dates/clock-store';
import { openClassSet } from '@/features/jobs/job-classes.logic';
import { isOpen, type Job } from '@/features/jobs/job.logic';
import { askForPush } from '@/features/notifications/use-push';
import { useMyResume } from '@/features/resumes/use-resumes';
import { FitSummary } from '@/features/schedule/components/FitSummary';
import { useWeek } from '@/features/schedule/use-week';
import { allLoaded } from '@/hooks/loadable.logic';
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
  const known = allLoaded(useMyResume(), week, useMyWaivers(application), applied);
  const invited = useInvitations().data?.some(({ jobId }) => jobId === job.id);
  const [offering, setOffering] = useState(false);
  // Kept apart from `known`, which loads afresh when her application appears.
  const [resume, , waivers] = known.data ?? [];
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
          diary={week.data.diary}
          application={application}
          waivers={waivers ?? NO_WAIVERS}
          onSent={sent}
          onClose={() => setOffering(false)}
        />
      )}
    </>
  );
}
