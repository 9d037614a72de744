import { type PropsWithChildren, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Tone } from '@/constants/tokens';

import { Tag } from '../primitives/Tag';
import { DraggingContext } from '../primitives/Tappable';

type SwipeAction = { label: string; tone: Tone; run(): void };
type Props = PropsWithChildren<{ rightwards: SwipeAction | null; leftwards: SwipeAction | null }>;

const ACTION_WIDTH = 120;

export function SwipeRow({ rightwards, leftwards, children }: Props) {
  const row = useRef<SwipeableMethods>(null);
  const [dragging, setDragging] = useState(false);

  const underlay = (action: SwipeAction) => (
    <View aria-hidden style={{ width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' }}>
      {dragging && <Tag tone={action.tone} label={action.label} />}
    </View>
  );

  function finish(direction: SwipeDirection) {
    row.current?.close();
    (direction === SwipeDirection.RIGHT ? rightwards : leftwards)?.run();
  }

  return (
    <Swipeable
      ref={row}
      leftThreshold={ACTION_WIDTH * 0.8}
      rightThreshold={ACTION_WIDTH * 0.8}
      renderLeftActions={rightwards ? () => underlay(rightwards) : undefined}
      renderRightActions={leftwards ? () => underlay(leftwards) : undefined}
      onSwipeableOpenStartDrag={() => setDragging(true)}
      onSwipeableClose={() => setDragging(false)}
      onSwipeableOpen={finish}
    >
      <DraggingContext value={dragging}>{children}</DraggingContext>
    </Swipeable>
  );
}
