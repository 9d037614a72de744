import { Callout } from '@/components/patterns/Callout';
import { DEFAULT_PREFERENCES } from '@/features/notifications/settings.collection';
import { usePreferences } from '@/features/notifications/use-notices';
import { text } from '@/localization';
import { failureText } from '@/services/failure.logic';

import { describeCount } from '../cover-labels.logic';
import type { CoverTarget } from '../cover.logic';
import { useRegularsCount } from '../use-requests';

/** How many regulars a request would ask, before it is sent. */
export function FreeRegulars({ target }: { target: CoverTarget | null }) {
  const count = useRegularsCount(target);
  const { coverOpensToAll } = usePreferences().data ?? DEFAULT_PREFERENCES;
  const words = text.cover.count;

  if (!count) return <Callout tone="neutral" icon="heart-outline" message={words.chooseTime} />;
  if (count.status === 'loading')
    return <Callout tone="neutral" icon="heart-outline" message={words.counting} />;
  if (count.status === 'failed')
    return <Callout tone="warning" icon="warning" message={words.failed(failureText(count.error))} />;

  const asksSomeone = count.data.free + count.data.withoutHours > 0;
  return (
    <Callout
      tone={asksSomeone ? 'accent' : 'warning'}
      icon="heart-outline"
      message={describeCount(count.data, coverOpensToAll)}
    />
  );
}
