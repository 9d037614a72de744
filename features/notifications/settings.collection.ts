import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';
import { pastInstantSchema } from '@/utils/date-schemas';

const preferencesSchema = z.object({
  pushMessages: z.boolean().default(true),
  pushNotices: z.boolean().default(true),
  jobAlerts: z.boolean().default(true),
  coverStartsByItself: z.boolean().default(true),
  coverOpensToAll: z.boolean().default(true),
  coverNeedsConfirming: z.boolean().default(false),
  noticesReadAt: z.number().default(0),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export const settingsCollection = defineCollection({
  path: 'settings',
  id: '{userId}',
  reader: preferencesSchema,
  writable: {
    checkedBy: 'rules',
    schema: z.object({
      pushMessages: z.boolean(),
      pushNotices: z.boolean(),
      jobAlerts: z.boolean(),
      coverStartsByItself: z.boolean(),
      coverOpensToAll: z.boolean(),
      coverNeedsConfirming: z.boolean(),
      noticesReadAt: pastInstantSchema,
    }),
  },
});
