import type { PropsWithChildren } from 'react';

import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Inline, Stack } from '../primitives/Layout';
import { OfflineNote } from './OfflineNote';

/** The main actions, below the scrolling content. `offlineNote` says why they are disabled without a connection. */
export function ActionBar({ children, offlineNote }: PropsWithChildren<{ offlineNote?: string }>) {
  return (
    <Stack
      gap="sm"
      style={{
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.sm,
        borderTopWidth: 1,
        borderColor: usePalette().line,
      }}
    >
      <OfflineNote note={offlineNote} />
      <Inline wrap>{children}</Inline>
    </Stack>
  );
}
