import { type PropsWithChildren, useContext, useEffect, useRef } from 'react';
import { type TextStyle, View, type ViewStyle } from 'react-native';

import { CORNER, FIELD_HEIGHT, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useRefusals } from '@/hooks/use-schema-form';

import { Words } from '../primitives/Words';
import { RevealContext } from './FormScroll';

export function useFieldBox(error?: string): ViewStyle & TextStyle {
  const palette = usePalette();
  return {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACE.snug,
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
  const refusal = useRefusals();
  const hasError = Boolean(error);

  useEffect(() => {
    if (hasError && frame.current) reveal(frame.current, refusal);
  }, [hasError, refusal, reveal]);

  return (
    <View ref={frame} collapsable={false} style={{ gap: 6 }}>
      {label ? (
        <Words kind="label" color="quiet">
          {label}
        </Words>
      ) : null}
      {children}
      {error ? (
        <Words kind="tag" color="danger" role="alert">
          {error}
        </Words>
      ) : null}
      {hint && !error ? (
        <Words kind="caption" color="quiet">
          {hint}
        </Words>
      ) : null}
    </View>
  );
}
