import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import { ask, useOverlays } from '@/services/overlay-store';

import { FormScroll } from '../fields/FormScroll';
import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';
import { Inline } from '../primitives/Layout';
import { ActionBar } from './ActionBar';
import { OverlayHost } from './OverlayHost';

type Props = PropsWithChildren<{
  title: string;
  onClose(): void;
  actions?: ReactNode;
  /** Stays above the actions while the content scrolls. */
  notice?: ReactNode;
  offlineNote?: string;
  /** Asks before closing. */
  unsaved?: boolean;
  /** Keeps its height while the content changes. */
  tall?: boolean;
}>;

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, actions, notice, offlineNote, unsaved, tall, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const id = useId();
  const covered = useOverlays(({ hosts }) => hosts.slice(0, -1).includes(id));

  async function close() {
    const { question } = useOverlays.getState();
    if (question) question.respond(false);
    else if (!unsaved || (await ask({ ...text.common.discardQuestion, destructive: true }))) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={close}
    >
      <OverlayHost id={id}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.scrim }}>
          <Pressable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={close}
            style={{ flexGrow: tall ? 0 : 1, minHeight: insets.top + SPACE.xxl }}
          />
          <View
            style={[
              styles.panel,
              { backgroundColor: palette.card, paddingBottom: insets.bottom },
              tall && { flex: 1 },
            ]}
          >
            <Inline style={styles.header}>
              <AppText kind="title" role="heading" maxFontSizeMultiplier={1.4} numberOfLines={2} grow>
                {title}
              </AppText>
              <IconButton icon="close" label={text.common.close} onPress={close} />
            </Inline>
            <FormScroll liftedAboveKeyboard>{children}</FormScroll>
            {notice ? <ScrollView style={styles.notice}>{notice}</ScrollView> : null}
            {actions && <ActionBar offlineNote={offlineNote}>{actions}</ActionBar>}
          </View>
        </KeyboardAvoidingView>
      </OverlayHost>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  notice: { flexGrow: 0, flexShrink: 0, maxHeight: 200, margin: SPACE.lg, marginVertical: SPACE.sm },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingTop: SPACE.md },
});
