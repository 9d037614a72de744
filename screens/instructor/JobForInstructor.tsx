import { useMemo, useState } from 'react';

import { ActionBar } from '@/components/patterns/ActionBar';
import { Fact } from '@/components/patterns/Fact';
import { Section } from '@/components/patterns/Section';
import { Button } from '@/components/primitives/Button';
import { NO_CONFLICTS } from '@/engine/offers';
import { useAccount } from '@/features/account/use-account';
import { ApplicationStatus } from '@/features/hiring/components/ApplicationStatus';
import { ArrivalNotes } from '@/features/hiring/components/ArrivalNotes';
import { InvitationStatus } from '@/features/hiring/components/InvitationStatus';
import { OfferSheet } from '@/features/hiring/components/OfferSheet';
import { isPending, standingOf } from '@/features/hiring/standing.logic';
import { useAcceptedConflicts, useInvitations, useMyApplication } from '@/features/hiring/use-applications';
import { useBooking } from '@/features/hiring/use-bookings';
import { takesApplications } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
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
import { WaitingRequests } from './WaitingRequests';

export function JobForInstructor({ job }: { job: Job }) {
  const navigation = useRoutes();
  const { userId } = useAccount();
  const now = useNow();
  const online = useOnline();
  const week = useWeek();
  const applied = useMyApplication(job.id);
  const application = applied.data ?? null;
  const booking = useBooking({ jobId: job.id, instructorId: userId }).data;
  const resume = useMyResume();
  const accepted = useAcceptedConflicts(application ? [application] : []);
  const known = allLoaded<unknown[]>(resume, week, applied, ...accepted);
  const invited = useInvitations().data?.some(({ jobId }) => jobId === job.id);
  const [offering, setOffering] = useState(false);
  const words = text.applications;
  const there = useMemo(() => week.data?.at(job), [week.data, job]);

  const next =
    application && standingOf({ application, job, booking, bookable: undefined }, now).next.instructor;

  function sent() {
    setOffering(false);
    askForPush();
  }

  function mainAction() {
    if (known.status === 'failed' && online)
      return <Button label={text.common.retry} onPress={known.retry} grow />;
    if (known.data && resume.data?.status !== 'published')
      return <Button label={words.publishFirst} onPress={() => navigation.navigate('ResumeEditor')} grow />;
    return (
      <Button
        look={next === 'changeOffer' ? 'tinted' : 'filled'}
        label={next ? text.standing.instructor.actions[next] : words.apply}
        onPress={() => setOffering(true)}
        disabled={!online || !known.data}
        grow
      />
    );
  }

  return (
    <>
      <JobDescription job={job}>
        <WaitingRequests jobId={job.id} />
        {invited && <InvitationStatus job={job} />}
        {application ? (
          <Section title={isPending(application) ? text.failures.alreadyApplied : words.yours}>
            <ApplicationStatus application={application} job={job} schedule={week.data?.schedule}>
              <Fact icon="document-text-outline">{application.note && words.yourNote(application.note)}</Fact>
              {booking && <ArrivalNotes booking={booking} />}
            </ApplicationStatus>
          </Section>
        ) : (
          applied.status !== 'loading' && <FitSummary job={job} week={week.data} />
        )}
      </JobDescription>
      {(application ? next : takesApplications(job, now)) && (
        <ActionBar offlineNote={words.offline}>{mainAction()}</ActionBar>
      )}
      {offering && there && (
        <OfferSheet
          job={job}
          schedule={there.schedule}
          relocates={there.relocates}
          application={application}
          acceptedConflicts={accepted[0]?.data ?? NO_CONFLICTS}
          onSent={sent}
          onClose={() => setOffering(false)}
        />
      )}
    </>
  );
}
