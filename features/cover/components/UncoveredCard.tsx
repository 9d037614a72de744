import { Fact } from '@/components/patterns/Fact';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Inline } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import { pendingCount } from '@/features/hiring/standing.logic';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { Uncovered } from '../attention.logic';
import { describeAudience, describeFirstClass, describeTerms } from '../cover-labels.logic';
import { Answers } from './Answers';

type Props = Pick<Uncovered, 'job' | 'request' | 'classes'> & { onPress(): void };

/** Classes without an instructor, and how the search for one stands. For the studio. */
export function UncoveredCard({ job, request, classes, onPress }: Props) {
  const formats = useFormats();
  const now = useNow();
  const waiting = pendingCount(job);

  return (
    <Card testID="uncovered" onPress={onPress} style={{ gap: SPACE.xs, paddingVertical: SPACE.md }}>
      <Inline>
        <Icon name="warning" color="warning" />
        <Caption
          title={describeFirstClass(classes, job.zone, formats)}
          detail={`${job.title} · ${describeTerms(job, formats)}`}
        />
      </Inline>
      {request && <Answers request={request} brief />}
      <Fact icon="megaphone-outline">
        {request ? describeAudience(request, formats, now) : text.cover.notAskedYet}
      </Fact>
      <Fact icon="person-outline">{waiting > 0 && text.cover.applicants(waiting)}</Fact>
    </Card>
  );
}
