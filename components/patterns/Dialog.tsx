import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import type { Question } from '@/services/overlay-store';

import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Inline } from '../primitives/Layout';
import { AppText } from '../primitives/AppText';

export function Dialog({
  title,
  body,
  confirm,
  cancel = text.common.cancel,
  destructive,
  respond,
}: Question & { respond(yes: boolean): void }) {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      respond(false);
      return true;
    });
    return () => back.remove();
  }, [respond]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
    >
      <ScrollView contentContainerStyle={styles.middle}>
        <Card>
          <AppText kind="heading" role="heading">
            {title}
          </AppText>
          <AppText color="quiet">{body}</AppText>
          <Inline wrap>
            <Button look="bare" label={cancel} onPress={() => respond(false)} grow />
            <Button
              look={destructive ? 'danger' : 'filled'}
              label={confirm}
              onPress={() => respond(true)}
              grow
            />
          </Inline>
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: SPACE.xxl,
  },
});
