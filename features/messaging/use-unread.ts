import { useAccount } from '@/features/account/use-account';
import { useLiveDocument } from '@/hooks/use-live';

import { unreadCollection, type UnreadThreads } from './message.collection';
import { markRead, useReadUpTo } from './messaging-store';
import { totalUnread, unreadCounts } from './unread.logic';

const NONE: UnreadThreads = {};

export const useUnreadThreads = () =>
  useLiveDocument(unreadCollection.doc(useAccount())).data?.threads ?? NONE;

/** Every badge reads this, and all of them share its one listener. */
export function useUnread() {
  const threads = useUnreadThreads();
  const counts = unreadCounts(threads, useReadUpTo());
  const clear = (threadId: string) => markRead(threadId, threads[threadId]?.newestAt ?? 0);
  return { counts, total: totalUnread(counts), clear, clearAll: () => Object.keys(threads).forEach(clear) };
}
