import { z } from 'zod';

import { APPARATUS, JOB_TYPES } from '@/constants/teaching';
import { rateSchema, storedRateSchema } from '@/features/pay/rate.logic';
import { placeSchema, storedPlaceSchema } from '@/features/places/place.logic';
import { siteCopySchema } from '@/features/profiles/site.logic';
import { defineCollection } from '@/services/collection.logic';
import { zoneSchema } from '@/utils/date-schemas';
import { idSchema } from '@/utils/ids';
import { choicesSchema, knownChoice, knownEntries, publicTextSchema, reason } from '@/utils/schemas';

import { readableClassesSchema, storedClassSetSchema } from './class-set.logic';
import { datedSchema, storedDatedSchema } from './timetable.logic';

export const JOB_LIMITS = { title: 80, description: 4000, payText: 120 };

const jobTypeSchema = knownChoice(JOB_TYPES);

export const jobDraftSchema = datedSchema.extend({
  title: publicTextSchema(4, JOB_LIMITS.title),
  type: jobTypeSchema.refine((type): boolean => type !== 'other', reason('chooseOne')),
  description: publicTextSchema(0, JOB_LIMITS.description),
  payText: publicTextSchema(0, JOB_LIMITS.payText),
  rate: rateSchema.nullable(),
  apparatus: choicesSchema(APPARATUS),
  /** The server takes all of this from the site, if it is at one. */
  place: placeSchema.extend({
    siteId: idSchema.nullish(),
    siteName: z.string().optional(),
    address: z.string().optional(),
  }),
});
export type JobForm = z.infer<typeof jobDraftSchema>;

export const jobSchema = storedDatedSchema.extend({
  ...storedPlaceSchema.shape,
  ...siteCopySchema.shape,
  zone: zoneSchema,
  id: idSchema,
  studioId: idSchema,
  /** Empty once the studio's account is deleted. */
  studioName: z.string(),
  title: z.string(),
  type: jobTypeSchema,
  description: z.string(),
  payText: z.string(),
  rate: storedRateSchema,
  apparatus: knownEntries(z.enum(APPARATUS)),
  status: z.enum(['draft', 'open', 'closed']).catch('closed'),
  /** Whether it takes applications, which is what instructors' lists ask for. */
  listed: z.boolean(),
  createdAt: z.number(),
  publishedAt: z.number().nullable(),
  /** When it last moved to another place. Offers made before then were for other classes. */
  movedAt: z.number().default(0),
  featured: z.boolean(),
  featuredUntil: z.number().nullable(),
  counts: z.record(z.string(), z.number()),
  taken: storedClassSetSchema,
  /** Classes that lost their instructor, until they are booked, posted again or dismissed. */
  released: readableClassesSchema,
  /** Shared by a job and all that were posted again from it. */
  originId: idSchema.nullable().default(null),
  leftOut: storedClassSetSchema.default([]),
  cancelled: storedClassSetSchema.default([]),
  /** Made by the server for a cover request, and never edited. */
  isCover: z.boolean().default(false),
  /** Until its request opens to all, only the studio's regulars can see it. */
  regularsOnly: z.boolean().default(false),
});
export type Job = z.infer<typeof jobSchema>;

export const jobsCollection = defineCollection({
  path: 'jobs',
  id: '{jobId}',
  reader: jobSchema,
  writable: { checkedBy: 'server', schema: jobDraftSchema },
  mayBeHidden: true,
});
