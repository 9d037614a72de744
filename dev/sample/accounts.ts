import { getAuth } from 'firebase-admin/auth';

import type { Role } from '@/features/account/account.logic';
import { usersCollection } from '@/features/account/user.collection';
import { newUser } from '@/functions/src/account/choose-role';
import { refOf } from '@/functions/src/database';

import { SAMPLE_PASSWORD } from './people';

export async function addAccount(id: string, role: Role, email = `${id}@example.com`) {
  await refOf(usersCollection.doc({ userId: id })).set(newUser(id, email, role));
  await getAuth().createUser({ uid: id, email, password: SAMPLE_PASSWORD });
  return { id, email };
}

export const signedInAs = (uid: string) => ({ uid, token: {} });
