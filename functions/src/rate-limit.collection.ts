import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';

/** When each recent use was made, by a key that names it. */
export const rateLimitsCollection = defineCollection({
  path: 'users/{userId}/rateLimits',
  id: '{name}',
  reader: z.object({ uses: z.record(z.string(), z.number()).catch({}) }),
});
