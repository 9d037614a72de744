import type { PropsWithChildren } from 'react';

import { SPACE } from '@/constants/tokens';
import { useOnline } from '@/hooks/use-online';
import { usePalette } from '@/hooks/use-palette';

import { Inline, Stack } from '../primitives/Layout';
import { Words } from '../primitives/Words';

/** The main actions, below the scrolling content. `offlineNote` says why they are disabled without a connection. */
export function ActionBar({ children, offlineNote }: PropsWithChildren<{ offlineNote?: string }>) {
  const online = useOnline();
  return (
    <Stack
      gap="small"
      style={{
        paddingHorizontal: SPACE.base,
        paddingVertical: SPACE.small,
        borderTopWidth: 1,
        borderColor: usePalette().line,
      }}
    >
      {offlineNote && !online ? (
        <Words kind="tag" color="danger" centred>
          {offlineNote}
        </Words>
      ) : null}
      <Inline wrap>{children}</Inline>
    </Stack>
  );
}
