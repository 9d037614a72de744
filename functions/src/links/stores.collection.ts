import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';

const storeUrlSchema = z.string().startsWith('https://').nullable().catch(null);

/** Where a shared link's page sends people who lack the app. Support writes it. */
export const storesCollection = defineCollection({
  path: 'config',
  id: 'stores',
  reader: z.object({ appStore: storeUrlSchema, googlePlay: storeUrlSchema }),
});
