import { Meter } from '@/components/primitives/Meter';
import { useNow } from '@/features/dates/clock-store';
import { COUNTED_WEEKS } from '@/features/timetable/classes.logic';
import { text } from '@/localization';

import { coverOf } from '../job-classes.logic';
import type { Job } from '../job.logic';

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
