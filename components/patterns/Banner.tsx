import type { ComponentProps } from 'react';

import { SPACE } from '@/constants/tokens';

import { Inline, Stack } from '../primitives/Layout';
import { Callout } from './Callout';

/** A message that stays under a screen's title, with its action beside it. */
export function Banner({ children, ...callout }: ComponentProps<typeof Callout>) {
  return (
    <Inline gap={null} style={{ paddingLeft: SPACE.lg, paddingBottom: SPACE.sm }}>
      <Stack role="alert" grow>
        <Callout {...callout} />
      </Stack>
      {children}
    </Inline>
  );
}
