import { documentAt, transact } from '@/services/documents';
import { firestore } from '@/services/firebase';
import { pairId } from '@/utils/ids';

import { messageDeliverer } from './deliver-source';
import { useOutbox } from './messaging-store';
import { createOutboxSender } from './outbox.logic';

export const outboxSenderFor = (userId: string) =>
  createOutboxSender(useOutbox, messageDeliverer(firestore, userId));

/** A marker only moves forward, since another device may have read further. */
export const sendReadMarker = (userId: string, threadId: string, upTo: number) =>
  transact(async (transaction) => {
    const marker = await transaction.get(documentAt(`readMarkers/${pairId(threadId, userId)}`));
    if ((marker.get('lastReadAt')?.toMillis() ?? 0) < upTo)
      transaction.set(marker.ref, { threadId, userId, lastReadAt: new Date(upTo) });
  });
