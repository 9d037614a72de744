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
import { Tag } from '@/components/primitives/Tag';
import { useAccount } from '@/features/account/use-account';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { Thread } from '../message.collection';
import { otherMember } from '../message.logic';
import { useOutbox } from '../messaging-store';
import type { Outgoing } from '../outbox.logic';
import { useCounterpart } from '../use-threads';
import { useUnread } from '../use-unread';

/** When the last message came or, if some are unsent, what has become of them. */
function ThreadStatus({ thread, unsent }: { thread: Thread; unsent: Outgoing[] }) {
  const formats = useFormats();
  const now = useNow();
  if (unsent.some(({ refusal }) => refusal)) return <Tag tone="danger" label={text.messages.refused} />;
  return (
    <AppText kind="caption" color="quiet">
      {unsent.length > 0 ? text.messages.unsent : formats.instant(thread.lastMessageAt, now)}
    </AppText>
  );
}

export function ThreadRow({
  thread,
  onOpen,
}: {
  thread: Thread;
  onOpen(otherId: string, name: string): void;
}) {
  const unsent = useOutbox().messages.filter(({ threadId }) => threadId === thread.id);
  const { role, userId } = useAccount();
  const otherId = otherMember(thread.id, userId);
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
        onPress={() => onOpen(otherId, name)}
        onLongPress={() => setMenuOpen(true)}
        accessibilityHint={text.messages.holdHint}
      >
        <Inline gap="md">
          <Avatar name={deleted ? '' : name} image={photoUrl} isLogo={role === 'instructor'} />
          <Caption title={name} detail={unsent.at(-1)?.text ?? thread.lastText} lines={1} />
          <Stack gap="xs" style={{ alignItems: 'flex-end', maxWidth: '35%' }}>
            <ThreadStatus thread={thread} unsent={unsent} />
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
