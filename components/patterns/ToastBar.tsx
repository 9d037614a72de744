import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, SHADOW, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import { hideToast, type Toast } from '@/services/overlay-store';

import { Button } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Inline } from '../primitives/Layout';
import { AppText } from '../primitives/AppText';

const SECONDS_SHOWN = { success: 3, failure: 10 };

/** Sits under the title, where neither the keyboard nor the main action is. */
export function ToastBar({ toast }: { toast: Toast }) {
  const palette = usePalette();
  const { message, failed, retry } = toast;
  const color = failed ? 'danger' : 'accent';

  useEffect(() => {
    void notificationAsync(toast.failed ? NotificationFeedbackType.Error : NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => hideToast(toast),
      1000 * SECONDS_SHOWN[toast.failed ? 'failure' : 'success'],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const look = {
    top: useSafeAreaInsets().top + 56,
    backgroundColor: palette.card,
    borderColor: palette[color],
  };
  return (
    <Inline role="alert" style={[styles.bar, look, !failed && styles.passive]}>
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} color={color} />
      <AppText grow>{message}</AppText>
      {retry && <Button look="tinted" label={text.common.retry} onPress={retry} />}
      {failed && <IconButton icon="close" label={text.common.dismiss} onPress={() => hideToast(toast)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    minHeight: 52,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: CORNER.card,
    boxShadow: SHADOW.raised,
  },
  passive: { pointerEvents: 'none', paddingRight: SPACE.md },
});
