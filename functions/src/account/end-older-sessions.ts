import { getAuth } from 'firebase-admin/auth';

import { endOlderSessionsCall } from '@/features/account/account.logic';
import { usersCollection } from '@/features/account/user.collection';
import { Refusal } from '@/services/failure.logic';

import { publicHandler } from '../calls';
import { inTransaction, refOf } from '../database';
import { devicesOf } from '../notifications/devices';
import { pushTokensCollection } from '../notifications/push.collection';
import { readerOf } from '../reading';
import { activeUser } from './active-user';

/**
 * A password reset stops other phones from renewing their tokens, but each token still holds for up to an hour.
 * This copies the time of the reset to where the rules and the calls can see it.
 */
export const endOlderSessions = publicHandler(endOlderSessionsCall, async (_input, signIn) => {
  if (!signIn) throw new Refusal('denied');
  const userId = signIn.uid;
  const validFrom = Date.parse((await getAuth().getUser(userId)).tokensValidAfterTime ?? '');

  await inTransaction(async (transaction) => {
    const reader = readerOf(transaction);
    const user = await activeUser(reader, userId);
    if (!user || !(validFrom > 1000 * user.sessionsFrom)) return;

    for (const { id, registeredAt } of await devicesOf(reader, userId)) {
      if (registeredAt < validFrom) transaction.delete(refOf(pushTokensCollection.doc({ deviceId: id })));
    }
    transaction.update(refOf(usersCollection.doc({ userId })), { sessionsFrom: validFrom / 1000 });
  });
});
