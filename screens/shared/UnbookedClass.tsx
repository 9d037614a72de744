import { FormScroll } from '@/components/fields/FormScroll';
import { ActionBar } from '@/components/patterns/ActionBar';
import { Fact } from '@/components/patterns/Fact';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Tag } from '@/components/primitives/Tag';
import { hasClass, setOfClass, within, type DatedClass } from '@/engine/classes';
import { useAccount } from '@/features/account/use-account';
import { describeJob } from '@/features/jobs/components/JobCaption';
import { shownTitle } from '@/features/jobs/job-labels.logic';
import { takesApplications, uncoveredClasses } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { describePay } from '@/features/pay/rate.logic';
import { MARK_LOOKS } from '@/features/schedule/components/Marks';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { useRoutes } from '../routes';
import { JobCover } from '../studio/JobCover';
import { ClassHeader } from './ClassHeader';
import { useWorkPlace } from './use-my-origin';

/** A class that has no instructor or, for an instructor, one that is no longer hers. */
export function UnbookedClass({ job, time }: { job: Job; time: DatedClass }) {
  const navigation = useRoutes();
  const { role } = useAccount();
  const formats = useFormats();
  const where = useWorkPlace(job);
  const now = useNow();
  const { date } = time;
  const jobId = job.id;
  const uncovered = role === 'studio' ? within(uncoveredClasses(job, now), { from: date, to: date }) : [];
  const needsCover = hasClass(uncovered, time);

  return (
    <>
      <FormScroll>
        <ClassHeader
          date={date}
          classes={needsCover ? uncovered : setOfClass(time)}
          zone={job.zone}
          job={job}
          where={where}
          pay={<Fact icon="cash-outline">{describePay(job, formats)}</Fact>}
        >
          {needsCover ? (
            <Tag {...MARK_LOOKS.uncovered} label={text.calendar.kinds.uncovered} />
          ) : (
            <Tag
              label={
                hasClass(job.cancelled, time) ? text.bookings.isCancelled : text.bookings.notBooked[role]
              }
            />
          )}
        </ClassHeader>
        {needsCover && <JobCover job={job} date={date} />}
        <Card>
          <LinkRow
            title={shownTitle(job.title)}
            detail={role === 'studio' ? text.hiring.allApplicants : describeJob(job, formats)}
            onPress={() => navigation.navigate(role === 'studio' ? 'Applicants' : 'JobDetail', { jobId })}
          />
        </Card>
      </FormScroll>
      {needsCover && takesApplications(job, now) && (
        <ActionBar>
          <Button
            look="tinted"
            icon="search"
            label={text.hiring.whoIsFree}
            onPress={() => navigation.navigate('WhoIsFree', { jobId, date })}
            grow
          />
        </ActionBar>
      )}
    </>
  );
}
