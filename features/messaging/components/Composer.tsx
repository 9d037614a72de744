import { StyleSheet, TextInput, View } from 'react-native';
import { z } from 'zod';

import { FieldFrame, useFieldBox } from '@/components/fields/FieldFrame';
import { IconButton } from '@/components/primitives/IconButton';
import { Inline } from '@/components/primitives/Layout';
import { SPACE, TOUCH_TARGET, TYPE } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';

import { messageTextSchema } from '../message.collection';
import { queueMessage } from '../messaging-store';

const composerSchema = z.object({ typed: messageTextSchema });

export function Composer({ threadId, onSent }: { threadId: string; onSent(): void }) {
  const palette = usePalette();
  const form = useDraftForm(`message/${threadId}`, { typed: '' });
  const { value, onChange, error } = form.field('typed');

  const send = useAction(async () => {
    const message = await form.validate(composerSchema);
    if (!message) return;
    queueMessage(threadId, message.typed);
    form.discard();
    onSent();
  });

  return (
    <View style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }}>
      <FieldFrame error={error}>
        <Inline>
          <TextInput
            multiline
            aria-label={text.messages.message}
            placeholder={text.messages.message}
            placeholderTextColor={palette.quiet}
            value={value}
            onChangeText={onChange}
            style={[useFieldBox(error), TYPE.input, styles.input, { color: palette.ink }]}
          />
          <IconButton
            filled
            icon="arrow-up"
            label={text.messages.send}
            onPress={send.run}
            disabled={!value.trim()}
          />
        </Inline>
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: TOUCH_TARGET, maxHeight: 140, paddingVertical: SPACE.sm },
});
