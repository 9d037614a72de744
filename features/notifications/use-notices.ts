import { useEffect, useState } from 'react';

import { useAccount } from '@/features/account/use-account';
import { mapLoaded } from '@/hooks/loadable.logic';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { useIsWatching } from '@/hooks/use-is-watching';
import { useLiveDocument, useLiveQueries } from '@/hooks/use-live';
import { useLiveList } from '@/hooks/use-live-list';
import { PAGE_SIZE } from '@/services/query.logic';

import type { Notice } from './notice.collection';
import { noticesQuery, unreadNoticesQuery } from './notice.logic';
import { useNoticesSeen } from './notices-store';
import { markNoticesRead } from './preferences-source';
import { DEFAULT_PREFERENCES, settingsCollection } from './settings.collection';

export const usePreferences = () =>
  mapLoaded(useLiveDocument(settingsCollection.doc(useAccount())), (stored) => stored ?? DEFAULT_PREFERENCES);

export const useNotices = () => useLiveList(noticesQuery(useAccount().userId));

/** On this phone or another. Until that is known, nothing counts as unread. */
function useNoticesReadAt() {
  const stored = usePreferences().data?.noticesReadAt ?? Infinity;
  return Math.max(stored, useNoticesSeen().upTo);
}

export function useUnreadNoticeCount() {
  const { userId } = useAccount();
  const readAt = useNoticesReadAt();
  const countUnread = (notices: Notice[] = []) =>
    notices.filter(({ createdAt }) => createdAt > readAt).length;

  const inList = countUnread(useNotices().data);
  const mayBeMore = inList >= PAGE_SIZE;
  const [unread] = useLiveQueries(mayBeMore ? [unreadNoticesQuery(userId, readAt)] : []).data ?? [];
  return Math.max(inList, countUnread(unread?.items));
}

/** Marks notices read as they are shown, and tells which were new when the screen opened. */
export function useReadingNotices(newestAt = 0) {
  const [readAtOpening] = useState(useNoticesReadAt());
  const watching = useIsWatching();
  useEffect(() => {
    if (watching && newestAt > useNoticesSeen.getState().upTo) useNoticesSeen.setState({ upTo: newestAt });
  }, [watching, newestAt]);
  return (notice: Notice) => notice.createdAt > readAtOpening;
}

export function useNoticeSync() {
  const { userId } = useAccount();
  const { upTo } = useNoticesSeen();
  const isDue = upTo > (usePreferences().data?.noticesReadAt ?? Infinity);
  useBackgroundTask(async () => isDue && markNoticesRead(userId, upTo), isDue && upTo);
}
