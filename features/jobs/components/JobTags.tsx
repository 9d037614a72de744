import type { PropsWithChildren } from 'react';

import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { workTypeOf } from '@/engine/skills';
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
  if (state === 'open' && job.regularsOnly)
    return <Tag tone="info" icon="heart" label={text.cover.regularsOnly} />;
  return state !== 'open' && <Tag {...STATE_LOOKS[state]} label={text.jobs.states[state]} />;
}

export function JobTags({ job, children }: PropsWithChildren<{ job: Job }>) {
  const now = useNow();
  const type = text.jobTypes[job.type];
  return (
    <Inline wrap gap="xs" style={{ flexShrink: 1 }}>
      {isOpen(job, now) && isFeatured(job, now) && (
        <Tag tone="warning" icon="star" label={text.jobs.featured} />
      )}
      <Tag label={workTypeOf(job, now) === job.type ? type : text.cover.inJob[job.type]} />
      <JobStateTag job={job} />
      {children}
    </Inline>
  );
}
