import { Expo } from 'expo-server-sdk';
import { FieldValue } from 'firebase-admin/firestore';

import { MINUTE } from '@/utils/dates';

import { matching } from '../database';
import { settleFailure } from './delivery';
import { askPushService } from './push-service';
import { pushDeliveriesCollection } from './push.collection';

const RECEIPT_DELAY = 15 * MINUTE;

/** A ticket only means that a push was queued. Its receipt is where most dead tokens show. */
export async function checkPushReceipts(now: number) {
  const due = matching(pushDeliveriesCollection)
    .where('sentAt', '<=', new Date(now - RECEIPT_DELAY))
    .limit(Expo.pushNotificationReceiptChunkSizeLimit);
  for (let batch; !(batch = await due.get()).empty;) {
    const ticketIds = batch.docs.map((sent) => sent.get('ticketId'));
    const receipts = await askPushService((service) => service.getPushNotificationReceiptsAsync(ticketIds));
    await Promise.all(
      batch.docs.map(async (sent) => {
        const receipt = receipts[sent.get('ticketId')];
        if (receipt?.status === 'error') await settleFailure(receipt.details?.error, sent.get('deviceId'));
        await sent.ref.update({ sentAt: FieldValue.delete() });
      }),
    );
  }
}
