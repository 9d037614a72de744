import { Pressable, Switch } from 'react-native';

import { PALETTES, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import type { FieldProps } from '@/hooks/use-schema-form';

import { Caption } from '../primitives/Caption';
import { Inline } from '../primitives/Layout';
import { FieldFrame } from './FieldFrame';

// The web build has a colour of its own for the thumb when on.
const THUMB = { thumbColor: PALETTES.light.card, activeThumbColor: PALETTES.light.card };

type Props = FieldProps<boolean> & { label: string; hint?: string };

export function SwitchField({ label, hint, value, onChange, error }: Props) {
  const palette = usePalette();
  return (
    <FieldFrame error={error}>
      <Inline gap="md">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onChange(!value)}
          style={{ flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET }}
        >
          <Caption title={label} detail={hint} />
        </Pressable>
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette.outline, true: palette.accent }}
          ios_backgroundColor={palette.outline}
          {...THUMB}
        />
      </Inline>
    </FieldFrame>
  );
}
