import { z } from 'zod';

import { deviceCalendarSchema } from '@/features/notifications/push.logic';
import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';
import { languageSchema } from '@/utils/schemas';

export const deviceSchema = z.object({
  id: z.string(),
  token: z.string(),
  calendar: deviceCalendarSchema,
  language: languageSchema,
});
export type Device = z.infer<typeof deviceSchema>;

/** One document per token, so that signing in takes the device from whoever had it. */
export const pushTokensCollection = defineCollection({
  path: 'pushTokens',
  id: '{deviceId}',
  reader: deviceSchema.extend({ userId: idSchema, registeredAt: z.number().default(0) }),
});

/** One push to one device, recorded so that a repeated trigger does not send it again. */
export const pushDeliveriesCollection = defineCollection({
  path: 'pushDeliveries',
  id: '{key}_{deviceId}',
  reader: z.object({ claimedAt: z.number(), done: z.boolean().default(false) }),
});
