import type { PropsWithChildren } from 'react';

import { IconButton } from '@/components/primitives/IconButton';
import { Inline } from '@/components/primitives/Layout';
import { AppText } from '@/components/primitives/AppText';
import { text } from '@/localization';

type Props = PropsWithChildren<{
  title: string;
  unit: 'month' | 'week' | 'day';
  onStep(by: 1 | -1): void;
  atStart?: boolean;
  atEnd?: boolean;
}>;

export function Stepper({ title, unit, onStep, atStart, atEnd, children }: Props) {
  return (
    <Inline gap={null}>
      <AppText
        kind="heading"
        role="heading"
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={1.4}
        grow
      >
        {title}
      </AppText>
      {children}
      <IconButton
        icon="chevron-back"
        label={text.calendar.previous[unit]}
        onPress={() => onStep(-1)}
        disabled={atStart}
      />
      <IconButton
        icon="chevron-forward"
        label={text.calendar.next[unit]}
        onPress={() => onStep(1)}
        disabled={atEnd}
      />
    </Inline>
  );
}
