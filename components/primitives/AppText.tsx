import { Text, type TextProps } from 'react-native';

import { type Palette, TYPE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

type Props = TextProps & {
  kind?: keyof typeof TYPE;
  color?: keyof Palette;
  centred?: boolean;
  grow?: boolean;
};

export function AppText({ kind = 'body', color = 'ink', centred, grow, style, ...props }: Props) {
  const palette = usePalette();
  return (
    <Text
      {...props}
      style={[
        TYPE[kind],
        { color: palette[color], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        centred && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
