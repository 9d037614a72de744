import { Fact } from '@/components/patterns/Fact';
import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { SPACE } from '@/constants/tokens';
import { describeFirstClass, describeTerms } from '@/features/cover/cover-labels.logic';
import { useWaitingRequests } from '@/features/cover/use-waiting-requests';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';

import { useRoutes } from '../routes';

const TONES_BY_STATE = { asked: 'warning', notAsked: 'neutral', offered: 'info' } as const;

/** With a job's id, just that job's. */
export function WaitingRequests({ jobId }: { jobId?: string }) {
  const navigation = useRoutes();
  const formats = useFormats();

  return useWaitingRequests()
    .filter(({ job }) => !jobId || job.id === jobId)
    .map(({ ask, job, classes }) => (
      <Card
        key={ask.id}
        testID="waiting-request"
        onPress={() => navigation.navigate('CoverRequest', { requestId: ask.requestId })}
        style={{ gap: SPACE.xs, paddingVertical: SPACE.md }}
      >
        <Inline wrap style={{ justifyContent: 'space-between' }}>
          <AppText kind="strong">{text.cover.needsYou(job.studioName)}</AppText>
          <Tag tone={TONES_BY_STATE[ask.state]} label={text.cover.tags[ask.state]} />
        </Inline>
        <Fact icon="time-outline">{describeFirstClass(classes, job.zone, formats)}</Fact>
        <Fact icon="location-outline">{describeTerms(job, formats)}</Fact>
      </Card>
    ));
}
