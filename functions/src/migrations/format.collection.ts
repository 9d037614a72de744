import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';

/** The format that the stored data has been brought to. With no document, it is 1. */
export const formatCollection = defineCollection({
  path: 'config',
  id: 'format',
  reader: z.object({ version: z.int().min(1) }),
});
