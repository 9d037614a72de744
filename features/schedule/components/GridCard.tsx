import type { PropsWithChildren } from 'react';

import { Card } from '@/components/primitives/Card';
import { SPACE } from '@/constants/tokens';

import type { CalendarDay } from '../calendar.logic';
import { Legend } from './Marks';

/** Wider than other cards, so that seven columns each stay large enough for a thumb. */
export function GridCard({ days, children }: PropsWithChildren<{ days: CalendarDay[] }>) {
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
      <Legend days={days} />
    </Card>
  );
}
