import type { PropsWithChildren } from 'react';

import { CORNER, SPACE, type Tone, TONES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from '../primitives/Icon';
import { Inline, Stack } from '../primitives/Layout';
import { Words } from '../primitives/Words';

type Props = PropsWithChildren<{ message: string; tone?: Tone; icon?: IconName }>;

export function Callout({ message, tone = 'info', icon = 'information-circle-outline', children }: Props) {
  const [color, tint] = TONES[tone];
  return (
    <Stack
      gap="small"
      style={{ padding: SPACE.snug, borderRadius: CORNER.field, backgroundColor: usePalette()[tint] }}
    >
      <Inline>
        <Icon name={icon} color={color} />
        <Words color={color} accessibilityLiveRegion="polite" grow>
          {message}
        </Words>
      </Inline>
      {children}
    </Stack>
  );
}
