import type { PropsWithChildren } from 'react';

import { CORNER, SPACE, type Tone, TONES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from '../primitives/Icon';
import { Inline, Stack } from '../primitives/Layout';
import { AppText } from '../primitives/AppText';

type Props = PropsWithChildren<{ message: string; tone?: Tone; icon?: IconName }>;

export function Callout({ message, tone = 'info', icon = 'information-circle-outline', children }: Props) {
  const [color, tint] = TONES[tone];
  return (
    <Stack
      gap="sm"
      style={{ padding: SPACE.md, borderRadius: CORNER.field, backgroundColor: usePalette()[tint] }}
    >
      <Inline>
        <Icon name={icon} color={color} />
        <AppText color={color} accessibilityLiveRegion="polite" grow>
          {message}
        </AppText>
      </Inline>
      {children}
    </Stack>
  );
}
