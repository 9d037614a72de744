import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import { Words } from '@/components/primitives/Words';
import { CORNER, SHADOW, SPACE } from '@/constants/tokens';
import { useFormats, useNow } from '@/features/dates/clock-store';
import { useOnline } from '@/hooks/use-online';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';

import { discardMessage, resendMessage } from '../messaging-store';
import type { Outgoing } from '../outbox.logic';
import type { Bubble } from '../use-threads';

function Delivery({ outgoing }: { outgoing: Outgoing }) {
  const online = useOnline();
  if (!outgoing.refused)
    return (
      <Words kind="caption" color="quiet">
        {online ? text.messages.sending : text.messages.waiting}
      </Words>
    );
  return (
    <Inline wrap gap={null} style={{ justifyContent: 'flex-end' }}>
      <Words kind="tag" color="danger" role="alert">
        {text.messages.refused}
      </Words>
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
    <Stack gap="hair" testID="message" style={{ alignItems: bubble.mine ? 'flex-end' : 'flex-start' }}>
      {bubble.mine ? (
        <View style={look}>
          <Words color="onAccent" selectable>
            {bubble.text}
          </Words>
        </View>
      ) : (
        <Tappable style={look} onLongPress={onReport} accessibilityHint={text.messages.reportHint}>
          <Words>{bubble.text}</Words>
        </Tappable>
      )}
      {bubble.outgoing ? (
        <Delivery outgoing={bubble.outgoing} />
      ) : (
        <Words kind="caption" color="quiet">
          {formats.instant(bubble.sentAt, now)}
        </Words>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', padding: SPACE.snug, borderRadius: CORNER.card, boxShadow: SHADOW.resting },
});
