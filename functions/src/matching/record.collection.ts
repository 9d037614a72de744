import { z } from 'zod';

import { APPARATUS } from '@/constants/teaching';
import { storedPlaceSchema } from '@/features/places/place.logic';
import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';
import { knownEntries } from '@/utils/schemas';

import { deviceSchema } from '../notifications/push.collection';

const profileSchema = z.object({
  displayName: z.string(),
  headline: z.string(),
  place: storedPlaceSchema,
  yearsTeaching: z.number().nullable(),
  apparatus: knownEntries(z.enum(APPARATUS)),
  jobTypesWanted: z.array(z.string()),
  relocate: z.boolean(),
  visible: z.boolean(),
});

const recordSchema = z.object({
  id: idSchema,
  profile: profileSchema,
  discoverable: z.boolean(),
  /** See `packWeek`. */
  week: z.string(),
  wantsAlerts: z.boolean(),
  /** The phones that an alert is pushed to. */
  devices: z.array(deviceSchema),
  /** The last day's alerts, each with the limit that it counts against. The one part that is not derived. */
  alertsSent: z.array(z.object({ id: z.string(), limit: z.string(), at: z.number() })).default([]),
});
export type MatchingRecord = z.infer<typeof recordSchema>;

/** All that matching needs of an instructor with a published résumé, in one read. Only the server sees it. */
export const matchingCollection = defineCollection({
  path: 'matching',
  id: '{userId}',
  reader: recordSchema,
});
