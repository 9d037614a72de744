import { View } from 'react-native';

import { CORNER } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): unknown;
  count?: number;
  filled?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, count = 0, filled, disabled }: Props) {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        { alignItems: 'center', borderRadius: CORNER.pill },
        filled && { backgroundColor: palette.accent },
      ]}
    >
      <Icon name={icon} size={22} color={filled ? 'onAccent' : 'ink'} />
      <View style={{ position: 'absolute', top: 2, right: 0 }}>
        <CountBadge count={count} />
      </View>
    </Tappable>
  );
}
