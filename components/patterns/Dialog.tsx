import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import type { Question } from '@/services/overlay-store';

import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Inline } from '../primitives/Layout';
import { Words } from '../primitives/Words';

export function Dialog({
  title,
  body,
  confirm,
  cancel = text.common.cancel,
  destructive,
  answer,
}: Question & { answer(yes: boolean): void }) {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      answer(false);
      return true;
    });
    return () => back.remove();
  }, [answer]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
    >
      <ScrollView contentContainerStyle={styles.middle}>
        <Card>
          <Words kind="heading" role="heading">
            {title}
          </Words>
          <Words color="quiet">{body}</Words>
          <Inline wrap>
            <Button look="bare" label={cancel} onPress={() => answer(false)} grow />
            <Button
              look={destructive ? 'danger' : 'filled'}
              label={confirm}
              onPress={() => answer(true)}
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
    padding: SPACE.wide,
  },
});
