import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createOutboxSender } from './outbox.logic';

const outboxOf = (ids: string[]) =>
  createStore(() => ({
    messages: ids.map((clientId) => ({ clientId, threadId: 'a_b', text: clientId, refusal: null })),
  }));

describe('the outbox', () => {
  it('delivers in order through lost requests, lost acknowledgements and restarts', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom('fine', 'lost request', 'lost answer', 'restart')),
        async (mishaps) => {
          const ids = [...'abcdefgh'];
          const [store, server] = [outboxOf(ids), new Set<string>()];
          while (store.getState().messages.length > 0) {
            const sender = createOutboxSender(store, async ({ clientId }) => {
              const mishap = mishaps.pop();
              if (mishap !== 'lost request') server.add(clientId);
              if (mishap === 'restart') sender.stop();
              if (mishap?.startsWith('lost')) throw new Error(mishap);
              return 'delivered';
            });
            await Promise.allSettled([sender.flush(), sender.flush()]);
          }
          expect([...server]).toEqual(ids);
        },
      ),
    );
  });

  it('keeps a refused message’s text, and goes on to the next', async () => {
    const store = outboxOf(['refused', 'fine']);
    await createOutboxSender(store, async ({ clientId }) =>
      clientId === 'refused' ? 'closed' : 'delivered',
    ).flush();
    expect(store.getState().messages).toMatchObject([{ text: 'refused', refusal: 'closed' }]);
  });
});
