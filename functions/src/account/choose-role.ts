import { randomUUID } from 'node:crypto';

import { chooseRoleCall, type Role } from '@/features/account/account.logic';
import { usersCollection } from '@/features/account/user.collection';
import { Refusal } from '@/services/failure.logic';

import { publicHandler } from '../calls';
import { inTransaction, refOf, serverTime } from '../database';
import { readerOf, readOne } from '../reading';

export const newUser = (authId: string, email: string, role: Role) => ({
  authId,
  email,
  role,
  purchaseToken: randomUUID(),
  createdAt: serverTime,
  deletedAt: null,
});

export const chooseRole = publicHandler(chooseRoleCall, async ({ role }, signIn) => {
  if (!signIn) throw new Refusal('denied');
  await inTransaction(async (transaction) => {
    const spec = usersCollection.doc({ userId: signIn.uid });
    const user = await readOne(readerOf(transaction), spec);
    if (!user) transaction.create(refOf(spec), newUser(signIn.uid, signIn.token.email ?? '', role));
    else if (user.deletedAt !== null) throw new Refusal('denied');
    else if (user.role !== role) throw new Refusal('roleFixed');
  });
});
