import { Caption } from '@/components/primitives/Caption';
import { Inline } from '@/components/primitives/Layout';
import { describePay } from '@/features/pay/rate.logic';
import { siteLabel } from '@/features/profiles/site.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';

import type { Job } from '../job.collection';

export const describeJob = (job: Job, formats: Formats) =>
  [job.studioName || text.common.deletedUser, siteLabel(job), describePay(job, formats)]
    .filter(Boolean)
    .join(' · ');

/** What, for whom, where and for how much. */
export function JobCaption({ job }: { job: Job }) {
  return (
    <Inline>
      <Caption title={job.title} detail={describeJob(job, useFormats())} />
    </Inline>
  );
}
