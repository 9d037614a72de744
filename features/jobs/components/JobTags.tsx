import type { PropsWithChildren } from 'react';

import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { Job } from '../job.collection';
import { isFeatured, isOpen } from '../job.logic';

export function JobTags({ job, children }: PropsWithChildren<{ job: Job }>) {
  const now = useNow();
  const open = isOpen(job, now);
  return (
    <Inline wrap>
      {open && isFeatured(job, now) && <Tag tone="warning" icon="star" label={text.jobs.featured} />}
      <Tag label={text.jobTypes[job.type]} />
      {!open && (
        <Tag
          tone={job.status === 'draft' ? 'warning' : 'danger'}
          label={job.status === 'draft' ? text.jobs.draft : text.jobs.closed}
        />
      )}
      {open && !job.listed && <Tag tone="accent" icon="checkmark-done" label={text.jobs.covered} />}
      {children}
    </Inline>
  );
}
