import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Chip } from '@/components/primitives/Chip';
import { Inline } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { ThreadRow } from '@/features/messaging/components/ThreadRow';
import { useThreads } from '@/features/messaging/use-threads';
import { useUnread } from '@/features/messaging/use-unread';
import { text } from '@/localization';

import { useRoutes } from '../routes';
import { TabScreen } from './TabScreen';

export function MessagesScreen() {
  const navigation = useRoutes();
  const { role } = useAccount();
  const { total, clearAll } = useUnread();
  return (
    <TabScreen
      title={text.tabs.Messages}
      toolbar={
        <Inline>
          <Chip
            icon="checkmark-done"
            label={text.messages.clearAll}
            onPress={clearAll}
            disabled={total === 0}
          />
        </Inline>
      }
    >
      <ItemList
        list={useThreads()}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={text.messages.none}
            body={text.messages.noneBody[role]}
          />
        }
        renderItem={(thread) => (
          <ThreadRow thread={thread} onOpen={(otherId) => navigation.navigate('Thread', { otherId })} />
        )}
      />
    </TabScreen>
  );
}
