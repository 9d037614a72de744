import { ROLES } from '@/features/account/account.logic';
import { forgetDeviceCall, registerDeviceCall } from '@/features/notifications/push.logic';
import { whereEqual } from '@/services/query.logic';

import { publicHandler, transactionHandler } from '../calls';
import { refOf, serverTime } from '../database';
import { readerOf, readList, type Reader } from '../reading';
import { sha256 } from '../sha256';
import { pushTokensCollection } from './push.collection';

export const MAX_DEVICES = 10;

/** Her devices, the most recently registered first. */
export async function devicesOf(reader: Reader, userId: string) {
  const query = pushTokensCollection.query({ where: whereEqual({ userId }), limit: 10 * MAX_DEVICES });
  return (await readList(reader, query)).sort((a, b) => b.registeredAt - a.registeredAt);
}

/** The phone in her hand always gets its pushes. Past the limit, the one unused for longest loses them. */
export const registerDevice = transactionHandler(
  registerDeviceCall,
  ROLES,
  async ({ token, calendar, language }, caller, transaction) => {
    const others = (await devicesOf(readerOf(transaction), caller.id)).filter(
      (device) => device.token !== token,
    );
    for (const { id } of others.slice(MAX_DEVICES - 1))
      transaction.delete(refOf(pushTokensCollection.doc({ deviceId: id })));
    transaction.set(refOf(pushTokensCollection.doc({ deviceId: sha256(token) })), {
      token,
      calendar,
      language,
      userId: caller.id,
      registeredAt: serverTime,
    });
  },
);

/** Holding the token is proof enough, which lets a phone that signed out offline finish later. */
export const forgetDevice = publicHandler(forgetDeviceCall, async ({ token }) => {
  await refOf(pushTokensCollection.doc({ deviceId: sha256(token) })).delete();
});
