import { Fact } from '@/components/patterns/Fact';
import { AppText } from '@/components/primitives/AppText';
import { Stack } from '@/components/primitives/Layout';
import { useRegulars } from '@/features/regulars/use-regulars';
import { allLoaded } from '@/hooks/loadable.logic';
import { text } from '@/localization';
import { failureText } from '@/services/failure.logic';

import { describeAnswers } from '../cover-labels.logic';
import type { CoverRequest } from '../cover.collection';
import { useAsks } from '../use-requests';

const ICONS = {
  booked: 'checkmark-circle',
  offered: 'hand-right-outline',
  asked: 'hourglass-outline',
  declined: 'close-circle-outline',
  dropped: 'remove-circle-outline',
  notAsked: 'moon-outline',
} as const;

const BRIEF_NAMES = 3;

/** Who was asked, and who answered. A brief one leaves out those who were not asked. */
export function Answers({ request, brief }: { request: CoverRequest; brief?: boolean }) {
  const loaded = allLoaded(useAsks(request.id), useRegulars());
  const words = text.cover;
  if (!loaded.data)
    return (
      <Fact icon="hourglass-outline">
        {loaded.status === 'failed' ? failureText(loaded.error) : text.common.loading}
      </Fact>
    );

  const answers = describeAnswers(...loaded.data, brief ? BRIEF_NAMES : Infinity);
  const asked = answers.filter(({ state }) => state !== 'notAsked');
  const isAsking = request.status === 'open' && !request.done.includes('askRegulars');

  return (
    <Stack gap="xs">
      {asked.length === 0 && <Fact icon="heart-outline">{isAsking ? words.asking : words.nobodyAsked}</Fact>}
      {(brief ? asked : answers).map(({ state, line }) => (
        <Fact key={state} icon={ICONS[state]}>
          {line}
        </Fact>
      ))}
      {!brief && asked.length < answers.length && request.status === 'open' && (
        <AppText kind="caption" color="quiet">
          {words.notAskedHint}
        </AppText>
      )}
    </Stack>
  );
}
