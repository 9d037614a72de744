import { randomUUID } from 'node:crypto';

import { chooseRoleCall, type Role, userSchema } from '@/features/account/account.logic';
import { Refusal } from '@/services/failure.logic';

import { publicHandler } from '../calls';
import { inTransaction, db, readOne, serverTime } from '../database';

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
  await inTransaction(async (transaction, reader) => {
    const path = `users/${signIn.uid}`;
    const user = await readOne(reader, path, userSchema);
    if (!user) transaction.create(db.doc(path), newUser(signIn.uid, signIn.token.email ?? '', role));
    else if (user.deletedAt !== null) throw new Refusal('denied');
    else if (user.role !== role) throw new Refusal('roleFixed');
  });
});
