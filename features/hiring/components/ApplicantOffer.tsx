import type { ComponentProps } from 'react';

import { Fact } from '@/components/patterns/Fact';
import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { isSubset, subtract } from '@/engine/class-sets';
import { upcoming, type ClassSet } from '@/engine/classes';
import { describeAmount, describeClasses } from '@/features/jobs/class-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { Application } from '../application.collection';
import { useBookings } from '../use-bookings';

const words = text.hiring;

type Props = { job: Job; application: Application; possible: ClassSet | undefined };

/** There is always a tag, so that the buttons below do not move when the server answers. */
function standingOf(offered: ClassSet, { application, possible }: Props): ComponentProps<typeof Tag> {
  if (application.offerLapsed) return { label: words.lapsed };
  if (!possible) return { label: words.unchecked };
  return isSubset(offered, possible)
    ? { tone: 'accent', label: words.allPossible }
    : { tone: 'warning', label: words.somePossible(describeAmount(possible)) };
}

/** What an applicant offers beyond her booked classes, and how much of it is still possible. */
export function ApplicantOffer(props: Props) {
  const { job, application } = props;
  const formats = useFormats();
  const booked = useBookings().data?.find(({ id }) => id === application.id)?.classes ?? [];
  const offered = subtract(upcoming(application.offer, job.zone, useNow()), booked);
  if (offered.length === 0)
    return (
      <Fact icon="calendar-outline">
        {job.timetable !== null && booked.length === 0 && words.offersNothing}
      </Fact>
    );
  return (
    <Stack gap="sm" style={{ alignItems: 'flex-start' }}>
      <AppText color="quiet">{`${words.offers(describeAmount(offered))}\n${describeClasses(offered, formats)}`}</AppText>
      <Tag {...standingOf(offered, props)} />
    </Stack>
  );
}
