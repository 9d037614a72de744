import { View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/tokens';

type Props = ViewProps & { gap?: keyof typeof SPACE | null; grow?: boolean };

export function Stack({ gap = 'md', grow, style, ...props }: Props) {
  return <View {...props} style={[gap && { gap: SPACE[gap] }, grow && { flex: 1 }, style]} />;
}

export function Inline({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
