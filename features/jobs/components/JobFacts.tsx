import { Fact } from '@/components/patterns/Fact';
import { Stack } from '@/components/primitives/Layout';
import { describePay } from '@/features/pay/rate.logic';
import { sitePlaceLabel } from '@/features/profiles/site.logic';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { describeDates, describeSlots } from '../class-labels.logic';
import type { Job } from '../job.collection';

export function JobFacts({ job, where = sitePlaceLabel(job) }: { job: Job; where?: string }) {
  const formats = useFormats();
  const zoneNote = formats.zoneNote(job.zone, useNow());
  const times =
    job.timetable && [describeSlots(job.timetable.weekly, formats), zoneNote].filter(Boolean).join(' · ');
  return (
    <Stack gap="xs">
      <Fact icon="location-outline">{where}</Fact>
      <Fact icon="calendar-outline">{describeDates(job, formats)}</Fact>
      <Fact icon="time-outline">{times ?? text.timetable.toBeAgreed}</Fact>
      <Fact icon="cash-outline">{describePay(job, formats)}</Fact>
    </Stack>
  );
}
