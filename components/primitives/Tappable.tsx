import { createContext, useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/constants/tokens';

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?(): unknown;
};

/** With a mouse, the end of a drag would also press whatever is under it. */
export const DraggingContext = createContext(false);

/** Large enough for a thumb, and shows that it was pressed. */
export function Tappable({ style, onPress, ...props }: TappableProps) {
  const dragging = useContext(DraggingContext);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => dragging || onPress?.()}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.75, transform: [{ scale: 0.98 }] },
        props.disabled && { opacity: 0.6 },
      ]}
    />
  );
}
