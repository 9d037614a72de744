import { documentAt, transact } from '@/services/documents';

import type { Preferences } from './preferences.logic';

export const savePreferences = (userId: string, { noticesReadAt, ...switches }: Partial<Preferences>) =>
  transact(async (transaction) =>
    transaction.set(
      documentAt(`settings/${userId}`),
      { ...switches, ...(noticesReadAt ? { noticesReadAt: new Date(noticesReadAt) } : {}) },
      { merge: true },
    ),
  );
