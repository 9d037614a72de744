import { Fact } from '@/components/patterns/Fact';
import { Stack } from '@/components/primitives/Layout';
import { openClassSet } from '@/engine/openings';
import { workTypeOf } from '@/engine/skills';
import { describePay } from '@/features/pay/rate.logic';
import { sitePlaceLabel } from '@/features/profiles/site.logic';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { BRIEF, describeClasses, describeDates, describeSlots } from '../class-labels.logic';
import type { Job } from '../job.collection';

export function JobFacts({ job, where = sitePlaceLabel(job) }: { job: Job; where?: string }) {
  const formats = useFormats();
  const now = useNow();
  // With only freed dates open, the job's own dates and timetable would promise far more than there is.
  const freed =
    workTypeOf(job, now) === job.type
      ? null
      : describeClasses(openClassSet(job, now), formats, BRIEF).join('\n');
  const slots = job.timetable && (freed ?? describeSlots(job.timetable.weekly, formats));
  const times = slots && [slots, formats.zoneNote(job.zone, now)].filter(Boolean).join(' · ');
  return (
    <Stack gap="xs">
      <Fact icon="location-outline">{where}</Fact>
      <Fact icon="calendar-outline">{!freed && describeDates(job, formats)}</Fact>
      <Fact icon="time-outline">{times ?? text.timetable.toBeAgreed}</Fact>
      <Fact icon="cash-outline">{describePay(job, formats)}</Fact>
    </Stack>
  );
}
