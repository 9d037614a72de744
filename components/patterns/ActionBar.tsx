import type { PropsWithChildren } from 'react';

import { SPACE } from '@/constants/tokens';
import { useOnline } from '@/hooks/use-online';
import { usePalette } from '@/hooks/use-palette';

import { Inline, Stack } from '../primitives/Layout';
import { AppText } from '../primitives/AppText';

/** The main actions, below the scrolling content. `offlineNote` says why they are disabled without a connection. */
export function ActionBar({ children, offlineNote }: PropsWithChildren<{ offlineNote?: string }>) {
  const online = useOnline();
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
      {offlineNote && !online ? (
        <AppText kind="tag" color="danger" centred>
          {offlineNote}
        </AppText>
      ) : null}
      <Inline wrap>{children}</Inline>
    </Stack>
  );
}
