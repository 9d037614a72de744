type MessageRefusal = 'closed' | 'unanswered';

export type Outgoing = { clientId: string; threadId: string; text: string; refusal: MessageRefusal | null };

type OutboxStore = {
  getState(): { messages: Outgoing[] };
  setState(change: (state: { messages: Outgoing[] }) => { messages: Outgoing[] }): unknown;
};

export type Deliver = (message: Outgoing) => Promise<'delivered' | MessageRefusal>;

/** Sends one message at a time, oldest first. A message leaves the store only once the server holds it. */
export function createOutboxSender(store: OutboxStore, deliver: Deliver) {
  let sending: Promise<void> | null = null;
  let stopped = false;

  async function sendAll() {
    for (;;) {
      const next = store.getState().messages.find((message) => !message.refusal);
      if (!next || stopped) return;
      const outcome = await deliver(next);
      if (stopped) return;
      const settle = (message: Outgoing) => {
        if (message.clientId !== next.clientId) return [message];
        return outcome === 'delivered' ? [] : [{ ...message, refusal: outcome }];
      };
      store.setState(({ messages }) => ({ messages: messages.flatMap(settle) }));
    }
  }

  return {
    /** Rejects, keeping every message, if the connection fails. */
    flush: () => (sending ??= sendAll().finally(() => (sending = null))),
    stop() {
      stopped = true;
    },
  };
}
