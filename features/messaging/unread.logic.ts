import type { UnreadThreads } from './message.collection';

/** The server's counts, less the threads that this device has since read to the end. */
export const unreadCounts = (threads: UnreadThreads, readUpTo: Record<string, number> = {}) =>
  Object.fromEntries(
    Object.entries(threads)
      .filter(([id, { newestAt }]) => newestAt > (readUpTo[id] ?? 0))
      .map(([id, { count }]) => [id, count]),
  );

export const totalUnread = (counts: Record<string, number>) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);
