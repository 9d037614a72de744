import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/constants/tokens';

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?(): unknown;
};

/** Large enough for a thumb, and shows that it was pressed. */
export function Tappable({ style, onPress, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.75, transform: [{ scale: 0.98 }] },
        props.disabled && { opacity: 0.6 },
      ]}
    />
  );
}
