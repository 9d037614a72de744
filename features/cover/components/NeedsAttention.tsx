import { useState } from 'react';

import { Callout } from '@/components/patterns/Callout';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Stack } from '@/components/primitives/Layout';
import type { Loadable } from '@/hooks/loadable.logic';
import { text } from '@/localization';

import type { Uncovered } from '../attention.logic';
import { UncoveredCard } from './UncoveredCard';

const SHOWN_AT_FIRST = 3;
const SHOWN_AT_ONCE = 10;

type Props = { uncovered: Loadable<Uncovered[]>; onOpen(entry: Uncovered): void };

export function NeedsAttention({ uncovered, onOpen }: Props) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (uncovered.status === 'failed')
    return (
      <Callout tone="warning" icon="warning" message={text.cover.attentionFailed}>
        <Button look="bare" label={text.common.retry} onPress={uncovered.retry} />
      </Callout>
    );

  const all = uncovered.data ?? [];
  if (all.length === 0) return null;
  // A request is never folded away, since the studio is waiting on it.
  const visible = all.filter(({ request }, index) => request || index < shown);

  return (
    <Stack gap="sm">
      <AppText kind="heading" role="heading">
        {text.cover.attention}
      </AppText>
      {visible.map((entry) => (
        <UncoveredCard key={entry.id} {...entry} onPress={() => onOpen(entry)} />
      ))}
      {all.length > visible.length && (
        <Button
          look="tinted"
          label={text.cover.showMore(all.length - visible.length)}
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      )}
    </Stack>
  );
}
