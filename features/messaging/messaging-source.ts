import { documentRef } from '@/services/documents';
import { firestore } from '@/services/firebase';
import { writeOnce } from '@/services/writes';

import { messageDeliverer } from './deliver-source';
import { readMarkersCollection } from './message.collection';
import { useOutbox } from './messaging-store';
import { createOutboxSender } from './outbox.logic';

export const outboxSenderFor = (userId: string) =>
  createOutboxSender(useOutbox, messageDeliverer(firestore, userId));

/** A marker only moves forward, since another device may have read further. */
export function sendReadMarker(userId: string, threadId: string, upTo: number) {
  const document = readMarkersCollection.doc({ threadId, userId });
  return writeOnce({ document, isDone: (marker) => (marker?.lastReadAt ?? 0) >= upTo }, (transaction) =>
    transaction.set(documentRef(document), { threadId, userId, lastReadAt: new Date(upTo) }, { merge: true }),
  );
}
