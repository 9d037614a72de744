import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '@/features/account/use-account';
import { useResume } from '@/features/profiles/use-resumes';
import { useStudio } from '@/features/profiles/use-studios';
import { useHiddenUsers, useWithoutHidden } from '@/features/safety/use-blocks';
import { mapList } from '@/hooks/loadable.logic';
import { useLiveDocument } from '@/hooks/use-live';
import { useLiveList } from '@/hooks/use-live-list';
import { useInForeground } from '@/hooks/use-online';
import { text } from '@/localization';
import { uniqueById } from '@/utils/lists';

import { threadsCollection, type Thread } from './message.collection';
import { messagesQuery, otherMember, threadIdOf, threadsQuery } from './message.logic';
import { markRead, useOutbox } from './messaging-store';
import type { Outgoing } from './outbox.logic';

export type Bubble = { id: string; text: string; mine: boolean } & (
  { sentAt: number; outgoing?: undefined } | { outgoing: Outgoing }
);

/** Her threads, led by any that exist only in the outbox so far. */
export function useThreads() {
  const { userId } = useAccount();
  const stored = useLiveList(threadsQuery(userId));
  const queued = uniqueById(
    useOutbox().messages.map(({ threadId, text }): Thread => ({
      id: threadId,
      members: {},
      lastText: text,
      lastMessageAt: 0,
    })),
  );
  const all = mapList(stored, (threads) => [
    ...queued.filter(({ id }) => !threads.some((thread) => thread.id === id)),
    ...threads,
  ]);
  return useWithoutHidden(all, (thread) => otherMember(thread.id, userId));
}

/** Threads that a block has ended, which stay readable so that either side can report the other. */
export function useBlockedThreads() {
  const { userId } = useAccount();
  const hidden = useHiddenUsers().data ?? [];
  return mapList(useLiveList(threadsQuery(userId)), (threads) =>
    threads.filter(({ id }) => hidden.includes(otherMember(id, userId))),
  );
}

/** The other member's name and picture, from the profile until the thread exists. */
export function useCounterpart(otherId: string, thread: Thread | null | undefined) {
  const { role } = useAccount();
  const member = thread?.members[otherId];
  const studio = useStudio(member === undefined && role === 'instructor' ? otherId : null).data;
  const resume = useResume(member === undefined && role === 'studio' ? otherId : null).data;
  if (member === null) return { name: text.common.deletedUser, photoUrl: null, deleted: true };
  const name =
    member?.name ||
    studio?.name ||
    resume?.displayName ||
    text.account.roles[role === 'studio' ? 'instructor' : 'studio'].title;
  return { name, photoUrl: member?.photoUrl ?? studio?.logoUrl ?? resume?.photoUrl, deleted: false };
}

/** A thread's messages, newest first, marked read while they are on screen. */
export function useConversation(otherId: string) {
  const { userId } = useAccount();
  const threadId = threadIdOf(userId, otherId);
  const thread = useLiveDocument(threadsCollection.doc({ threadId })).data;
  const messages = useLiveList(messagesQuery(threadId));
  const outgoing = useOutbox().messages.filter((message) => message.threadId === threadId);

  const focused = useIsFocused();
  const watching = useInForeground() && focused;
  const newestAt = messages.data?.find(({ senderId }) => senderId !== userId)?.sentAt;
  useEffect(() => {
    if (watching && newestAt) markRead(threadId, newestAt);
  }, [watching, newestAt, threadId]);

  const bubbles: Bubble[] = [
    ...outgoing
      .map((message) => ({ id: message.clientId, text: message.text, mine: true, outgoing: message }))
      .reverse(),
    ...(messages.data ?? [])
      .filter(({ id }) => !outgoing.some(({ clientId }) => clientId === id))
      .map((message) => ({ ...message, mine: message.senderId === userId })),
  ];
  return { threadId, counterpart: useCounterpart(otherId, thread), messages, bubbles };
}
