import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import { CORNER, SHADOW, SPACE } from '@/constants/tokens';
import { useFormats, useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';

import { discardMessage, resendMessage } from '../messaging-store';
import type { Outgoing } from '../outbox.logic';
import type { Bubble } from '../use-threads';

function Delivery({ outgoing }: { outgoing: Outgoing }) {
  const online = useOnline();
  if (!outgoing.refusal)
    return (
      <AppText kind="caption" color="quiet">
        {online ? text.messages.sending : text.messages.waiting}
      </AppText>
    );
  return (
    <Inline wrap gap={null} style={{ justifyContent: 'flex-end' }}>
      <AppText kind="tag" color="danger" role="alert">
        {text.messages.refusals[outgoing.refusal]}
      </AppText>
      <Button look="bare" label={text.common.retry} onPress={() => resendMessage(outgoing)} />
      <Button look="bare" label={text.messages.discard} onPress={() => discardMessage(outgoing)} />
    </Inline>
  );
}

export function MessageBubble({ bubble, onReport }: { bubble: Bubble; onReport(): void }) {
  const palette = usePalette();
  const formats = useFormats();
  const now = useNow();
  const look = [styles.bubble, { backgroundColor: bubble.mine ? palette.accent : palette.card }];
  return (
    <Stack gap="xs" testID="message" style={{ alignItems: bubble.mine ? 'flex-end' : 'flex-start' }}>
      {bubble.mine ? (
        <View style={look}>
          <AppText color="onAccent" selectable>
            {bubble.text}
          </AppText>
        </View>
      ) : (
        <Tappable style={look} onLongPress={onReport} accessibilityHint={text.messages.reportHint}>
          <AppText>{bubble.text}</AppText>
        </Tappable>
      )}
      {bubble.outgoing ? (
        <Delivery outgoing={bubble.outgoing} />
      ) : (
        <AppText kind="caption" color="quiet">
          {formats.instant(bubble.sentAt, now)}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', padding: SPACE.md, borderRadius: CORNER.card, boxShadow: SHADOW.resting },
});
