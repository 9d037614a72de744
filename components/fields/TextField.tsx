import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { SPACE, TOUCH_TARGET, TYPE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { FieldFrame, useFieldBox } from './FieldFrame';

type Props = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    label: string;
    hint?: string;
    limit?: number;
    button?: ReactNode;
  };

/** Text past `limit` is counted and then refused, since cutting it would lose the end of a paste. */
export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  limit = Infinity,
  button,
  ...input
}: Props) {
  const palette = usePalette();
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={value.length > limit * 0.8 ? text.common.characters(value.length, limit) : hint}
    >
      <View style={{ justifyContent: 'center' }}>
        <TextInput
          {...input}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          placeholderTextColor={palette.quiet}
          style={[
            useFieldBox(error),
            TYPE.input,
            { color: palette.ink },
            input.multiline && styles.tall,
            Boolean(button) && styles.besideButton,
          ]}
        />
        {button ? <View style={styles.button}>{button}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  besideButton: { paddingRight: TOUCH_TARGET + SPACE.sm },
  button: { position: 'absolute', right: SPACE.xs },
  tall: { minHeight: 120, maxHeight: 240, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
