import { Caption } from '@/components/primitives/Caption';
import { Inline } from '@/components/primitives/Layout';
import { text } from '@/localization';

import type { Job } from '../job.collection';

export const describeJob = ({ studioName, city, payText }: Job) =>
  [studioName || text.common.deletedUser, city, payText].filter(Boolean).join(' · ');

/** What, for whom, where and for how much. */
export function JobCaption({ job }: { job: Job }) {
  return (
    <Inline>
      <Caption title={job.title} detail={describeJob(job)} />
    </Inline>
  );
}
