import type { ComponentProps } from 'react';

import { Fact } from '@/components/patterns/Fact';
import { Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { Words } from '@/components/primitives/Words';
import type { Application } from '@/features/applications/application.logic';
import { useBookings } from '@/features/bookings/use-bookings';
import { useFormats, useNow } from '@/features/dates/clock-store';
import type { Job } from '@/features/jobs/job.logic';
import { isSubset, subtract } from '@/features/timetable/class-sets.logic';
import { type ClassSet, upcoming } from '@/features/timetable/classes.logic';
import { describeAmount, describeClasses } from '@/features/timetable/wording.logic';
import { text } from '@/localization';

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
    <Stack gap="small" style={{ alignItems: 'flex-start' }}>
      <Words color="quiet">{`${words.offers(describeAmount(offered))}\n${describeClasses(offered, formats)}`}</Words>
      <Tag {...standingOf(offered, props)} />
    </Stack>
  );
}
