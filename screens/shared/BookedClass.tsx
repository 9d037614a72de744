import { FormScroll } from '@/components/fields/FormScroll';
import { ActionBar } from '@/components/patterns/ActionBar';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Avatar } from '@/components/primitives/Avatar';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Tag } from '@/components/primitives/Tag';
import { SPACE } from '@/constants/tokens';
import { within } from '@/engine/classes';
import { otherSideOf } from '@/features/account/other-side.logic';
import { useAccount } from '@/features/account/use-account';
import { splitByPay } from '@/features/hiring/agreed-pay.logic';
import type { Booking } from '@/features/hiring/booking.collection';
import { AgreedPayLines } from '@/features/hiring/components/AgreedPayLines';
import { ArrivalNotes } from '@/features/hiring/components/ArrivalNotes';
import { ReleaseButton } from '@/features/hiring/components/ReleaseButton';
import { shownTitle } from '@/features/jobs/job-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { AddressLink } from '@/features/places/components/AddressLink';
import { RegularStatus } from '@/features/regulars/components/RegularStatus';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { MARK_LOOKS } from '@/features/schedule/components/Marks';
import { text } from '@/localization';

import { openProfile, useRoutes } from '../routes';
import { ClassHeader } from './ClassHeader';
import { useWorkPlace } from './use-my-origin';

type Props = { booking: Booking; job: Job | null | undefined; date: string };

export function BookedClass({ booking, job, date }: Props) {
  const navigation = useRoutes();
  const { role } = useAccount();
  const { jobId, instructorId, zone } = booking;
  const other = otherSideOf(booking, role);
  const isReachable = !useHiddenUsers().data?.includes(other.id) && !other.deleted;
  const classes = within(booking.classes, { from: date, to: date });
  const where = useWorkPlace(booking.city ? booking : job);
  const words = text.bookings;

  const openBooking = () =>
    role === 'studio'
      ? navigation.navigate('Applicant', { jobId, instructorId })
      : navigation.navigate('JobDetail', { jobId });

  return (
    <>
      <FormScroll>
        <ClassHeader
          date={date}
          classes={classes}
          zone={zone}
          job={job}
          where={where}
          pay={<AgreedPayLines parts={splitByPay(booking, classes)} />}
        >
          <Tag {...MARK_LOOKS.booked} label={text.calendar.kinds.booked} />
        </ClassHeader>
        <Card style={{ gap: SPACE.sm }}>
          <AddressLink {...booking} />
          {isReachable && <ArrivalNotes booking={booking} />}
          <LinkRow
            leading={<Avatar name={other.deleted ? '' : other.name} isLogo={role === 'instructor'} />}
            title={other.name}
            detail={text.messages.viewProfile}
            onPress={() => openProfile(navigation, role, other.id)}
          />
          <LinkRow title={shownTitle(booking.jobTitle)} detail={words.wholeBooking} onPress={openBooking} />
        </Card>
        {isReachable && role === 'studio' && <RegularStatus otherId={other.id} name={other.name} />}
      </FormScroll>
      {isReachable && (
        <ActionBar>
          <ReleaseButton booking={booking} classes={classes} look="danger" label={words.giveUp[role]} grow />
          <Button
            icon="chatbubble-outline"
            label={text.messages.message}
            onPress={() => navigation.navigate('Thread', { otherId: other.id, name: other.name })}
            grow
          />
        </ActionBar>
      )}
    </>
  );
}
