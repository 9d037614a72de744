import { useAccount } from '@/features/account/use-account';
import { useResume } from '@/features/profiles/use-resumes';
import { useStudio } from '@/features/profiles/use-studios';
import { useHiddenUsers, useWithoutHidden } from '@/features/safety/use-blocks';
import { mapList, type PagedList } from '@/hooks/loadable.logic';
import { useLiveDocument } from '@/hooks/use-live';
import { useLiveList } from '@/hooks/use-live-list';
import { text } from '@/localization';
import { unique, uniqueById } from '@/utils/lists';

import { threadsCollection, type Thread } from './message.collection';
import { messagesQuery, otherMember, threadIdOf, threadsQuery } from './message.logic';
import { useOutbox } from './messaging-store';
import type { Outgoing } from './outbox.logic';

export type Bubble = { id: string; text: string; mine: boolean } & (
  { sentAt: number; outgoing?: undefined } | { outgoing: Outgoing }
);

/** Her threads, led by those with an unsent message. These stay after a block, so that she can delete it. */
export function useThreads(): PagedList<Thread> {
  const { userId } = useAccount();
  const stored = useLiveList(threadsQuery(userId));
  const visible = useWithoutHidden(stored, (thread) => otherMember(thread.id, userId));
  const unsentIds = unique(
    useOutbox()
      .messages.map(({ threadId }) => threadId)
      .reverse(),
  );
  const withUnsent = unsentIds.map(
    (id) =>
      stored.data?.find((thread) => thread.id === id) ?? { id, members: {}, lastText: '', lastMessageAt: 0 },
  );

  if (visible.status === 'failed' && withUnsent.length > 0)
    return { status: 'ready', data: withUnsent, more: 'failed', loadMore: visible.retry };
  return mapList(visible, (threads) => uniqueById([...withUnsent, ...threads]));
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
export function useCounterpart(otherId: string, thread: Thread | null | undefined, knownName?: string) {
  const { role } = useAccount();
  const member = thread?.members[otherId];
  const studio = useStudio(member === undefined && role === 'instructor' ? otherId : null).data;
  const resume = useResume(member === undefined && role === 'studio' ? otherId : null).data;
  if (member === null) return { name: text.common.deletedUser, photoUrl: null, deleted: true };
  const name =
    member?.name ||
    studio?.name ||
    resume?.displayName ||
    knownName ||
    text.account.roles[role === 'studio' ? 'instructor' : 'studio'].title;
  return { name, photoUrl: member?.photoUrl ?? studio?.logoUrl ?? resume?.photoUrl, deleted: false };
}

/** A thread's messages, newest first. */
export function useConversation(otherId: string, knownName?: string) {
  const { userId } = useAccount();
  const threadId = threadIdOf(userId, otherId);
  const thread = useLiveDocument(threadsCollection.doc({ threadId })).data;
  const messages = useLiveList(messagesQuery(threadId));
  const outgoing = useOutbox().messages.filter((message) => message.threadId === threadId);

  const bubbles: Bubble[] = [
    ...outgoing
      .map((message) => ({ id: message.clientId, text: message.text, mine: true, outgoing: message }))
      .reverse(),
    ...(messages.data ?? [])
      .filter(({ id }) => !outgoing.some(({ clientId }) => clientId === id))
      .map((message) => ({ ...message, mine: message.senderId === userId })),
  ];
  return { threadId, counterpart: useCounterpart(otherId, thread, knownName), messages, bubbles };
}
