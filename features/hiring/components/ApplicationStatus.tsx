import { useMemo, type PropsWithChildren } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Inline } from '@/components/primitives/Layout';
import type { Schedule } from '@/engine/schedule';
import { tightJourneysIn } from '@/engine/tight-journeys';
import { describeJourney } from '@/features/availability/journey-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useAction } from '@/hooks/use-action';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';
import { ask } from '@/services/overlay-store';

import { withdraw } from '../application-source';
import type { Application } from '../application.collection';
import { datesAhead, scheduleBehind } from '../relocation.logic';
import { canWithdraw } from '../standing.logic';
import { useBooking } from '../use-bookings';
import { useMyStanding } from '../use-standing';
import { workOfBooking } from '../use-trip-offer';
import { ReleaseButton } from './ReleaseButton';
import { StandingDetails } from './StandingDetails';
import { StatusTag } from './StatusTag';
import { TripOffer } from './TripOffer';

type Props = PropsWithChildren<{ application: Application; job: Job; schedule: Schedule | undefined }>;

export function WithdrawButton({ application }: { application: Application }) {
  const words = text.applications;
  const withdrawal = useAction(async () => {
    if (await ask({ ...words.withdrawQuestion, destructive: true })) await withdraw(application);
  });
  return (
    canWithdraw(application) && (
      <Button look="warning" label={words.withdraw} onPress={withdrawal.run} busy={withdrawal.busy} />
    )
  );
}

/** Where her application stands, and the ways out of it. */
export function ApplicationStatus({ application, job, schedule, children }: Props) {
  const formats = useFormats();
  const now = useNow();
  const standing = useMyStanding(application, job, schedule);
  const booking = useBooking(application).data;
  const journeys = useMemo(
    () =>
      standing && schedule
        ? tightJourneysIn(standing.unavailable, job, scheduleBehind(application, job, schedule, now), now)
        : [],
    [application, standing, job, schedule, now],
  );
  const isHiredUntimed = standing?.situation === 'hiredUntimed';
  const farWork = booking
    ? workOfBooking(booking, now)
    : isHiredUntimed
      ? { place: job, dates: datesAhead(job, now) }
      : null;

  return (
    <>
      <Inline wrap>
        <StatusTag application={application} job={job} />
        <AppText kind="caption" color="quiet">
          {text.applications.appliedOn(formats.instant(application.createdAt, now))}
        </AppText>
      </Inline>
      {standing && (
        <StandingDetails
          standing={standing}
          zone={job.zone}
          whyNotFree={journeys.map(({ journey }) => describeJourney(journey))}
        />
      )}
      {application.relocates && <TripOffer work={farWork} />} {children}
      {booking && <ReleaseButton booking={booking} />}
      <WithdrawButton application={application} />
    </>
  );
}
