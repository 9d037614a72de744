import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';

import { ROLES } from './account.logic';

const userSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES).nullable(),
  /** Given to the app stores with a purchase, to tie it to this account. */
  purchaseToken: z.string().nullable(),
  deletedAt: z.number().nullable(),
});

export const usersCollection = defineCollection({ path: 'users', id: '{userId}', reader: userSchema });
