import { Meter } from '@/components/primitives/Meter';
import { COUNTED_WEEKS } from '@/engine/classes';
import { coverOf } from '@/engine/openings';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { Job } from '../job.collection';

export function CoverMeter({ job }: { job: Job }) {
  const { covered, total } = coverOf(job, useNow());
  if (total === 0 || job.status === 'draft') return null;
  return (
    <Meter
      label={text.jobs.cover(covered, total, job.endDate ? null : COUNTED_WEEKS)}
      value={covered}
      max={total}
    />
  );
}
