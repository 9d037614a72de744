import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { jobSchema, jobsCollection } from '@/features/jobs/job.collection';
import {
  messageSchema,
  messagesCollection,
  sendersCollection,
} from '@/features/messaging/message.collection';
import { threadIdOf } from '@/features/messaging/message.logic';
import { db, refOf, serverTime } from '@/functions/src/database';
import { readerOf } from '@/functions/src/reading';

export const readJob = async (jobId: string) =>
  jobSchema.parse((await readerOf().get([jobsCollection.doc({ jobId })]))[0]);

export async function storeMessage(senderId: string, recipientId: string, text: string) {
  const [clientId, threadId] = [randomUUID(), threadIdOf(senderId, recipientId)];
  const message = messagesCollection.doc({ threadId, clientId });
  const sender = sendersCollection.doc({ threadId, userId: senderId });
  await db
    .batch()
    .set(refOf(message), { clientId, threadId, senderId, text, sentAt: serverTime })
    .set(refOf(sender), { count: FieldValue.increment(1), lastClientId: clientId }, { merge: true })
    .commit();
  return messageSchema.parse((await readerOf().get([message]))[0]);
}
