import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Layout';
import type { Run } from '@/engine/planner/runs';
import type { Job } from '@/features/jobs/job.collection';
import { useFormats } from '@/hooks/use-clock';
import { datesIn, type DateRange } from '@/utils/dates';

import { summaryOfPlan } from '../plan-summary.logic';

export function PlanHeadline({ runs, range }: { runs: Run<Job>[]; range: DateRange }) {
  const { classes, money, detail } = summaryOfPlan(runs, datesIn(range).length / 7, useFormats());

  return (
    <Stack gap={null} testID="plan-headline" accessibilityLiveRegion="polite">
      <AppText kind="display" color="accent" maxFontSizeMultiplier={1.4}>
        {classes}
      </AppText>
      {money ? <AppText kind="title">{money}</AppText> : null}
      <AppText color="quiet">{detail}</AppText>
    </Stack>
  );
}
