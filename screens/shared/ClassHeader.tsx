import type { PropsWithChildren, ReactNode } from 'react';

import { Fact } from '@/components/patterns/Fact';
import { AppText } from '@/components/primitives/AppText';
import { Inline, Stack } from '@/components/primitives/Layout';
import { classesOnDate, type ClassSet } from '@/engine/classes';
import { zoneNoteFor } from '@/features/jobs/class-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { apparatusLabel } from '@/features/profiles/apparatus.logic';
import { useFormats } from '@/hooks/use-clock';

type Props = PropsWithChildren<{
  date: string;
  classes: ClassSet;
  zone: string;
  job: Job | null | undefined;
  where: string | undefined;
  pay: ReactNode;
}>;

/** When, where and for how much. The children are its tags. */
export function ClassHeader({ date, classes, zone, job, where, pay, children }: Props) {
  const formats = useFormats();
  const times = classesOnDate(classes, zone, date).map(({ at, minutes }) => formats.span(at, minutes));

  return (
    <Stack gap="sm">
      <AppText kind="display" role="heading" maxFontSizeMultiplier={1.4}>
        {formats.longDay(date)}
      </AppText>
      <AppText kind="title">{times.join(', ')}</AppText>
      <Inline wrap>{children}</Inline>
      <Fact icon="globe-outline">{zoneNoteFor(classes, zone, formats)}</Fact>
      <Fact icon="location-outline">{where}</Fact>
      {pay}
      <Fact icon="barbell-outline">{job && apparatusLabel(job.apparatus)}</Fact>
    </Stack>
  );
}
