import { createContext, type PropsWithChildren, useCallback, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FIELD_HEIGHT, SPACE } from '@/constants/tokens';
import { useFailedSubmits } from '@/hooks/use-schema-form';

/** How far down the view a revealed error ends: under one labelled field, and clear of a keyboard. */
const ERROR_ENDS_AT = 2 * FIELD_HEIGHT + SPACE.xxl;

export const RevealContext = createContext((_field: View, _refusal: number) => {});

/** Scrolls, keeps the focused field above the keyboard, and brings a refused form's first error into view. */
export function FormScroll({
  children,
  liftedAboveKeyboard,
}: PropsWithChildren<{ liftedAboveKeyboard?: boolean }>) {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const lastRefusal = useRef(useFailedSubmits.getState());

  const reveal = useCallback((field: View, refusal: number) => {
    if (refusal === lastRefusal.current || !content.current) return;
    lastRefusal.current = refusal;
    field.measureLayout(content.current, (_left, top, _width, height) =>
      scroll.current?.scrollTo({ y: Math.max(0, top + height - ERROR_ENDS_AT) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scroll}
      enabled={!liftedAboveKeyboard}
      bottomOffset={SPACE.xxxl}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <View
        ref={content}
        collapsable={false}
        style={{ gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm }}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
