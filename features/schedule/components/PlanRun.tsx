import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/IconButton';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import { setOfClass, spanOf, type ClassSet } from '@/engine/classes';
import type { Run } from '@/engine/planner/runs';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';
import { JobCaption } from '@/features/jobs/components/JobCaption';
import type { Job } from '@/features/jobs/job.collection';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { OPEN_END } from '@/utils/dates';

type Props = { run: Run<Job>; later: ClassSet; onOpen(): void; onDrop(): void };

/** `later` is what her offer would add after the plan's weeks. */
export function PlanRun({ run: { job, weekday, classes }, later, onOpen, onDrop }: Props) {
  const formats = useFormats();
  const words = text.plan;
  const amount = text.common.classes(classes.length);
  const { to } = spanOf(later);
  const lastDate = to === OPEN_END ? null : formats.shortDate(to);

  return (
    <Inline gap={null} testID="plan-run">
      <Stack gap="xs" grow>
        <Tappable onPress={onOpen}>
          <JobCaption job={job} />
        </Tappable>
        <ClassSummary classes={classes.flatMap(setOfClass)} zone={job.zone} />
        <AppText kind="tag" color="accent">
          {later.length > 0 ? words.thenCarriesOn(amount, lastDate) : amount}
        </AppText>
      </Stack>
      <IconButton
        icon="close-circle-outline"
        label={words.drop(job.title, formats.longWeekday(weekday))}
        onPress={onDrop}
      />
    </Inline>
  );
}
