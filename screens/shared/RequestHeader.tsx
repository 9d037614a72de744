import { Fact } from '@/components/patterns/Fact';
import { Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { isSubset } from '@/engine/class-sets';
import { spanOf, type ClassSet } from '@/engine/classes';
import type { CoverRequest } from '@/features/cover/cover.collection';
import { requestStateOf } from '@/features/cover/request-state.logic';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { describePay } from '@/features/pay/rate.logic';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { ClassHeader } from './ClassHeader';
import { useWorkPlace } from './use-my-origin';

const STATE_LOOKS = {
  open: { tone: 'warning', icon: 'warning' },
  covered: { tone: 'accent', icon: 'checkmark-done' },
  cancelled: { tone: 'neutral' },
  missed: { tone: 'danger' },
} as const;

/** When, where and for how much. While it is open, the classes are those that are left. */
export function RequestHeader({ request, job, open }: { request: CoverRequest; job: Job; open: ClassSet }) {
  const formats = useFormats();
  const state = requestStateOf(request, job, useNow());
  const classes = open.length > 0 ? open : request.classes;
  const { from, to } = spanOf(classes);

  return (
    <Stack gap="sm">
      <ClassHeader
        date={from}
        classes={classes}
        zone={job.zone}
        job={job}
        where={useWorkPlace(job)}
        pay={<Fact icon="cash-outline">{describePay(job, formats) || text.pay.notStated}</Fact>}
      >
        {state === 'covered' && !isSubset(request.classes, job.taken) ? (
          <Tag label={text.cover.notAllCovered} />
        ) : (
          <Tag {...STATE_LOOKS[state]} label={text.cover.states[state]} />
        )}
        {from !== to && <Tag label={text.cover.until(describeAmount(classes), formats.day(to))} />}
      </ClassHeader>
      <Fact icon="chatbox-outline">{request.note}</Fact>
    </Stack>
  );
}
