import { Callout } from '@/components/patterns/Callout';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Chip } from '@/components/primitives/Chip';
import { Inline } from '@/components/primitives/Layout';
import { intersect } from '@/engine/class-sets';
import { openClassSet } from '@/engine/openings';
import { ApplicantList } from '@/features/hiring/components/ApplicantList';
import { describeAmount, describeDates } from '@/features/jobs/class-labels.logic';
import { CoverMeter } from '@/features/jobs/components/CoverMeter';
import { JobTags } from '@/features/jobs/components/JobTags';
import type { Job } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';
import { useJob } from '@/features/jobs/use-jobs';
import { useNotices } from '@/features/notifications/use-notices';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { useRoutes, type ScreenProps } from '../routes';

/** Classes released from a closed job reach nobody, so the studio is offered a temporary job for them. */
function ReleasedClasses({ job }: { job: Job }) {
  const navigation = useRoutes();
  const now = useNow();
  const notices =
    useNotices().data?.filter(({ kind, jobId }) => kind === 'released' && jobId === job.id) ?? [];
  const released = intersect(
    notices.flatMap(({ classes = [] }) => classes),
    openClassSet(job, now),
  );
  if (isOpen(job, now) || released.length === 0) return null;
  return (
    <Callout
      tone="warning"
      icon="warning"
      message={text.hiring.releasedWhileClosed(describeAmount(released))}
    >
      <Button
        label={text.hiring.postCover}
        onPress={() => navigation.navigate('JobEditor', { jobId: job.id, copy: true, released })}
      />
    </Callout>
  );
}

function JobOverview({ job }: { job: Job }) {
  const navigation = useRoutes();
  const open = isOpen(job, useNow());
  const jobId = job.id;
  return (
    <Card>
      <LinkRow
        title={job.title}
        detail={describeDates(job, useFormats())}
        onPress={() => navigation.navigate('JobDetail', { jobId })}
      />
      <JobTags job={job} />
      <CoverMeter job={job} />
      <ReleasedClasses job={job} />
      <Inline wrap>
        {open && (
          <Chip
            selected
            icon="search"
            label={text.hiring.whoIsFree}
            onPress={() => navigation.navigate('WhoIsFree', { jobId })}
          />
        )}
        {open && (
          <Chip
            icon="create-outline"
            label={text.jobs.edit}
            onPress={() => navigation.navigate('JobEditor', { jobId })}
          />
        )}
        {open && (
          <Chip
            icon="star-outline"
            label={text.purchases.feature}
            onPress={() => navigation.navigate('Purchases', { jobId })}
          />
        )}
        <Chip
          icon="copy-outline"
          label={text.jobs.postAgain}
          onPress={() => navigation.navigate('JobEditor', { jobId, copy: true })}
        />
      </Inline>
    </Card>
  );
}

export function ApplicantsScreen({ route, navigation }: ScreenProps<'Applicants'>) {
  return (
    <Screen title={text.hiring.applicants}>
      <Loaded from={useJob(route.params.jobId)}>
        {(job) => (
          <ApplicantList
            job={job}
            header={<JobOverview job={job} />}
            onOpenResume={(instructorId) => navigation.navigate('ResumeView', { instructorId })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
