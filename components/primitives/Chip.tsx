import { StyleSheet } from 'react-native';

import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

type Props = {
  label: string;
  onPress(): unknown;
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  spokenLabel?: string;
  icon?: IconName;
  disabled?: boolean;
};

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  spokenLabel,
  icon,
  disabled,
}: Props) {
  const palette = usePalette();
  const color = selected ? 'accent' : 'ink';
  const shownIcon = selected && role !== 'button' ? 'checkmark' : icon;
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.chip,
        {
          backgroundColor: selected ? palette.accentTint : palette.card,
          borderColor: selected ? palette.accent : palette.line,
        },
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
      <AppText color={color}>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.pill,
    borderWidth: 1.5,
  },
});
