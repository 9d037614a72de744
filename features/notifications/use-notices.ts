import { useState } from 'react';

import { useAccount } from '@/features/account/use-account';
import { mapLoaded } from '@/hooks/loadable.logic';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { useLiveDocument } from '@/hooks/use-live';
import { useLiveList } from '@/hooks/use-live-list';

import type { Notice } from './notice.collection';
import { noticesQuery } from './notice.logic';
import { markNoticesRead } from './preferences-source';
import { DEFAULT_PREFERENCES, settingsCollection } from './settings.collection';

export const usePreferences = () =>
  mapLoaded(useLiveDocument(settingsCollection.doc(useAccount())), (stored) => stored ?? DEFAULT_PREFERENCES);

export const useNotices = () => useLiveList(noticesQuery(useAccount().userId));

export function useUnreadNoticeCount() {
  const readAt = usePreferences().data?.noticesReadAt ?? Infinity;
  return useNotices().data?.filter(({ createdAt }) => createdAt > readAt).length ?? 0;
}

/** Marks notices read as they are shown, and tells which were new when the screen opened. */
export function useReadingNotices(newestAt = 0) {
  const { userId } = useAccount();
  const readAt = usePreferences().data?.noticesReadAt ?? 0;
  const [readAtOpening] = useState(readAt);
  useBackgroundTask(async () => newestAt > readAt && markNoticesRead(userId, newestAt), newestAt);
  return (notice: Notice) => notice.createdAt > readAtOpening;
}
