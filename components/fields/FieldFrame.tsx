import { type PropsWithChildren, useContext, useEffect, useRef } from 'react';
import { type TextStyle, View, type ViewStyle } from 'react-native';

import { CORNER, FIELD_HEIGHT, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useFailedSubmits } from '@/hooks/use-schema-form';

import { AppText } from '../primitives/AppText';
import { RevealContext } from './FormScroll';

export function useFieldBox(error?: string): ViewStyle & TextStyle {
  const palette = usePalette();
  return {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: error ? palette.danger : palette.outline,
    backgroundColor: palette.card,
  };
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<{ label?: string; hint?: string | null; error?: string }>) {
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);
  const refusal = useFailedSubmits();
  const hasError = Boolean(error);

  useEffect(() => {
    if (hasError && frame.current) reveal(frame.current, refusal);
  }, [hasError, refusal, reveal]);

  return (
    <View ref={frame} collapsable={false} style={{ gap: 6 }}>
      {label ? (
        <AppText kind="label" color="quiet">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText kind="tag" color="danger" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText kind="caption" color="quiet">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
