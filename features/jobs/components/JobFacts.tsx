import { Fact } from '@/components/patterns/Fact';
import { Stack } from '@/components/primitives/Layout';
import { describePay } from '@/features/pay/rate.logic';
import { sitePlaceLabel } from '@/features/profiles/site.logic';
import { useFormats, useNow } from '@/hooks/use-clock';

import { describeJobTimes } from '../job-labels.logic';
import type { Job } from '../job.collection';

export function JobFacts({ job, where = sitePlaceLabel(job) }: { job: Job; where?: string }) {
  const formats = useFormats();
  const { dates, times } = describeJobTimes(job, formats, useNow());

  return (
    <Stack gap="xs">
      <Fact icon="location-outline">{where}</Fact>
      <Fact icon="calendar-outline">{dates}</Fact>
      <Fact icon="time-outline">{times}</Fact>
      <Fact icon="cash-outline">{describePay(job, formats)}</Fact>
    </Stack>
  );
}
