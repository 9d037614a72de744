import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/patterns/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { Avatar } from '@/components/primitives/Avatar';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { CountBadge } from '@/components/primitives/CountBadge';
import { Inline, Stack } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { Thread } from '../message.collection';
import { otherMember } from '../message.logic';
import { useCounterpart } from '../use-threads';
import { useUnread } from '../use-unread';

export function ThreadRow({ thread, onOpen }: { thread: Thread; onOpen(otherId: string): void }) {
  const formats = useFormats();
  const now = useNow();
  const otherId = otherMember(thread.id, useAccount().userId);
  const { name, photoUrl, deleted } = useCounterpart(otherId, thread);
  const unread = useUnread();
  const [menuOpen, setMenuOpen] = useState(false);
  const count = unread.counts[thread.id] ?? 0;

  function clearBadge() {
    unread.clear(thread.id);
    setMenuOpen(false);
  }

  return (
    <>
      <Card
        testID="thread-row"
        onPress={() => onOpen(otherId)}
        onLongPress={() => setMenuOpen(true)}
        accessibilityHint={text.messages.holdHint}
      >
        <Inline gap="md">
          <Avatar name={deleted ? '' : name} image={photoUrl} />
          <Caption title={name} detail={thread.lastText} lines={1} />
          <Stack gap="xs" style={{ alignItems: 'flex-end', maxWidth: '35%' }}>
            <AppText kind="caption" color="quiet">
              {thread.lastMessageAt ? formats.instant(thread.lastMessageAt, now) : text.messages.unsent}
            </AppText>
            {count > 0 && (
              <View role="img" aria-label={text.messages.unread(count)}>
                <CountBadge count={count} />
              </View>
            )}
          </Stack>
        </Inline>
      </Card>
      {menuOpen && (
        <Sheet title={name} onClose={() => setMenuOpen(false)}>
          <Button look="tinted" icon="checkmark-done" label={text.messages.markRead} onPress={clearBadge} />
        </Sheet>
      )}
    </>
  );
}
