import { doc, type Firestore, getDocFromServer, serverTimestamp, setDoc } from 'firebase/firestore';

import { failureReason } from '@/services/failure.logic';

import type { Deliver } from './outbox.logic';

export const messageDeliverer =
  (firestore: Firestore, senderId: string): Deliver =>
  async ({ clientId, threadId, text }) => {
    const message = doc(firestore, 'threads', threadId, 'messages', clientId);
    try {
      await setDoc(message, { clientId, threadId, senderId, text, sentAt: serverTimestamp() });
      return 'delivered';
    } catch (error) {
      if (failureReason(error) !== 'denied') throw error;
      // Resending a message whose acknowledgement was lost is denied too.
      return (await getDocFromServer(message)).exists() ? 'delivered' : 'refused';
    }
  };
