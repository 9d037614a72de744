import { useState } from 'react';

import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Chip } from '@/components/primitives/Chip';
import { Inline } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { ThreadRow } from '@/features/messaging/components/ThreadRow';
import { useBlockedThreads, useThreads } from '@/features/messaging/use-threads';
import { useUnread } from '@/features/messaging/use-unread';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { text } from '@/localization';

import { useRoutes } from '../routes';
import { TabScreen } from './TabScreen';

export function MessagesScreen() {
  const navigation = useRoutes();
  const { role } = useAccount();
  const { total, clearAll } = useUnread();
  const [threads, blockedThreads] = [useThreads(), useBlockedThreads()];
  const hasBlocks = Boolean(useHiddenUsers().data?.length);
  const [wantsBlocked, setWantsBlocked] = useState(false);
  const showsBlocked = hasBlocks && wantsBlocked;
  const whenEmpty = showsBlocked
    ? text.messages.noBlockedThreads
    : { title: text.messages.none, body: text.messages.noneBody[role] };
  return (
    <TabScreen
      title={text.tabs.Messages}
      toolbar={
        <Inline wrap>
          <Chip
            icon="checkmark-done"
            label={text.messages.clearAll}
            onPress={clearAll}
            disabled={total === 0}
          />
          {hasBlocks && (
            <Chip
              role="checkbox"
              label={text.messages.blockedThreads}
              selected={showsBlocked}
              onPress={() => setWantsBlocked(!showsBlocked)}
            />
          )}
        </Inline>
      }
    >
      <ItemList
        list={showsBlocked ? blockedThreads : threads}
        empty={<EmptyState icon="chatbubbles-outline" {...whenEmpty} />}
        renderItem={(thread) => (
          <ThreadRow
            thread={thread}
            onOpen={(otherId, name) => navigation.navigate('Thread', { otherId, name })}
          />
        )}
      />
    </TabScreen>
  );
}
