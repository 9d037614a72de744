import { createAccountStore } from '@/services/account-storage';
import { newDocumentId } from '@/services/documents';

import type { Outgoing } from './outbox.logic';

/** Version 1 knew only one reason for a refusal. */
const nameRefusals = ({ messages }: { messages: { refused: boolean }[] }) => ({
  messages: messages.map(({ refused, ...message }) => ({ ...message, refusal: refused ? 'closed' : null })),
});

export const useOutbox = createAccountStore('outbox', { messages: [] as Outgoing[] }, [nameRefusals]);

/** By thread, the newest message that this device has marked read. */
export const useReadUpTo = createAccountStore<Record<string, number>>('readUpTo', {});

export function queueMessage(threadId: string, text: string) {
  const message = { clientId: newDocumentId(), threadId, text, refusal: null };
  useOutbox.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function discardMessage({ clientId }: Outgoing) {
  useOutbox.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientId !== clientId),
  }));
}

export function resendMessage({ clientId }: Outgoing) {
  useOutbox.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientId === clientId ? { ...message, refusal: null } : message,
    ),
  }));
}

export function markRead(threadId: string, upTo: number) {
  if (upTo > (useReadUpTo.getState()[threadId] ?? 0)) useReadUpTo.setState({ [threadId]: upTo });
}
