import { createContext, useContext } from 'react';

import { useLiveDocument } from '@/hooks/use-live';

import type { Role } from './account.logic';
import { usersCollection } from './user.collection';

export type Account = { userId: string; role: Role; purchaseToken: string };

export const AccountContext = createContext<Account | null>(null);

export function useAccount() {
  const account = useContext(AccountContext);
  if (!account) throw new Error('This needs a signed-in account with a role.');
  return account;
}

export const useStoredUser = (userId: string) => useLiveDocument(usersCollection.doc({ userId }));
