import { z } from 'zod';

import { defineCollection } from './collection.logic';

export const versionSchema = z.string().regex(/^\d+\.\d+\.\d+$/);

/** Anyone may read this, signed in or not. Support writes it. */
export const configCollection = defineCollection({
  path: 'config',
  id: 'app',
  reader: z.object({
    minVersion: versionSchema,
    updateUrl: z.string().startsWith('https://').nullable().catch(null),
  }),
});
