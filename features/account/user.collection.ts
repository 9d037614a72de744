import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';

import { ROLES } from './account.logic';

const userSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES).nullable(),
  /** Given to the app stores with a purchase, to tie it to this account. */
  purchaseToken: z.string().nullable(),
  deletedAt: z.number().nullable(),
  /** In seconds, as a token's `auth_time` is. Whoever signed in before this is refused. */
  sessionsFrom: z.number().default(0),
});

export const usersCollection = defineCollection({ path: 'users', id: '{userId}', reader: userSchema });
