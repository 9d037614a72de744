import {
  doc,
  getDocFromServer,
  increment,
  serverTimestamp,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';

import type { DocumentSpec } from '@/services/collection.logic';
import { failureReason } from '@/services/failure.logic';

import { MAX_UNANSWERED_MESSAGES, messagesCollection, sendersCollection } from './message.collection';
import { otherMember } from './message.logic';
import type { Deliver, Outgoing } from './outbox.logic';

export function messageDeliverer(firestore: Firestore, senderId: string): Deliver {
  const refOf = ({ path }: DocumentSpec) => doc(firestore, path);
  const read = (spec: DocumentSpec) => getDocFromServer(refOf(spec));

  /** Resending a message whose acknowledgement was lost is denied too. */
  async function explainDenial({ threadId, clientId }: Outgoing) {
    const [message, mine, theirs] = await Promise.all([
      read(messagesCollection.doc({ threadId, clientId })),
      read(sendersCollection.doc({ threadId, userId: senderId })),
      read(sendersCollection.doc({ threadId, userId: otherMember(threadId, senderId) })),
    ]);
    if (message.exists()) return 'delivered';
    return mine.get('count') >= MAX_UNANSWERED_MESSAGES && !theirs.exists() ? 'unanswered' : 'closed';
  }

  return async (message) => {
    const { clientId, threadId, text } = message;
    const sender = sendersCollection.doc({ threadId, userId: senderId });
    try {
      await writeBatch(firestore)
        .set(refOf(messagesCollection.doc(message)), {
          clientId,
          threadId,
          senderId,
          text,
          sentAt: serverTimestamp(),
        })
        .set(refOf(sender), { count: increment(1), lastClientId: clientId }, { merge: true })
        .commit();
      return 'delivered';
    } catch (error) {
      if (failureReason(error) !== 'denied') throw error;
      return explainDenial(message);
    }
  };
}
