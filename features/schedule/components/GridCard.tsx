import type { PropsWithChildren } from 'react';

import { Card } from '@/components/primitives/Card';
import { SPACE } from '@/constants/tokens';

/** Wider than other cards, so that seven columns each stay large enough for a thumb. */
export function GridCard({ children }: PropsWithChildren) {
  return (
    <Card
      style={{
        marginHorizontal: -SPACE.sm,
        paddingHorizontal: 2,
        paddingVertical: SPACE.sm,
        gap: SPACE.sm,
      }}
    >
      {children}
    </Card>
  );
}
