import type { PropsWithChildren } from 'react';

import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { jobStateOf } from '../job-state.logic';
import type { Job } from '../job.collection';
import { isFeatured, isOpen } from '../job.logic';

const STATE_LOOKS = {
  draft: { tone: 'warning' },
  filled: { tone: 'accent', icon: 'checkmark-done' },
  ended: { tone: 'danger' },
  closed: { tone: 'danger' },
} as const;

export function JobStateTag({ job }: { job: Job }) {
  const state = jobStateOf(job, useNow());
  return state !== 'open' && <Tag {...STATE_LOOKS[state]} label={text.jobs.states[state]} />;
}

export function JobTags({ job, children }: PropsWithChildren<{ job: Job }>) {
  const now = useNow();
  return (
    <Inline wrap>
      {isOpen(job, now) && isFeatured(job, now) && (
        <Tag tone="warning" icon="star" label={text.jobs.featured} />
      )}
      <Tag label={text.jobTypes[job.type]} />
      <JobStateTag job={job} />
      {children}
    </Inline>
  );
}
