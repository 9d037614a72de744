import { z } from 'zod';

/** Only threads with unread messages are listed. `newestAt` is the server's time of the newest. */
export const unreadSchema = z.object({
  threads: z.record(z.string(), z.object({ count: z.number(), newestAt: z.number() })).default({}),
});

export type UnreadThreads = z.infer<typeof unreadSchema>['threads'];

export const unreadPath = (userId: string) => `users/${userId}/state/unread`;

/** The server's counts, less the threads that this device has since read to the end. */
export const unreadCounts = (threads: UnreadThreads, readUpTo: Record<string, number> = {}) =>
  Object.fromEntries(
    Object.entries(threads)
      .filter(([id, { newestAt }]) => newestAt > (readUpTo[id] ?? 0))
      .map(([id, { count }]) => [id, count]),
  );

export const totalUnread = (counts: Record<string, number>) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);
