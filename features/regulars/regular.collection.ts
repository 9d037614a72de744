import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';
import { knownChoice } from '@/utils/schemas';

const regularSchema = z.object({
  id: z.string(),
  studioId: idSchema,
  studioName: z.string(),
  instructorId: idSchema,
  instructorName: z.string(),
  /** `asked` waits for the studio. Only `regular` lets her book herself. */
  status: knownChoice(['asked', 'regular']),
  /** Asking opens her résumé to the studio, even if it is hidden from Talent. */
  sheAsked: z.boolean(),
});
export type Regular = z.infer<typeof regularSchema>;

export const regularsCollection = defineCollection({
  path: 'regulars',
  id: '{studioId}_{instructorId}',
  reader: regularSchema,
});
