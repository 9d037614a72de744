import { ActivityIndicator, StyleSheet } from 'react-native';

import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

const LOOKS = {
  filled: { color: 'onAccent', fill: 'accent' },
  tinted: { color: 'accent', fill: 'accentTint' },
  bare: { color: 'accent', fill: null },
  warning: { color: 'danger', fill: null },
  danger: { color: 'danger', fill: 'dangerTint' },
} as const;

type Props = {
  label: string;
  onPress(): unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  grow?: boolean;
};

export function Button({ label, onPress, look = 'filled', icon, busy, disabled, grow }: Props) {
  const palette = usePalette();
  const { color, fill } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.pill, fill && { backgroundColor: palette[fill] }, grow && { flexGrow: 1 }]}
    >
      {busy ? (
        <ActivityIndicator color={palette[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText kind="strong" color={color} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 46,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.pill,
  },
});
