import { z } from 'zod';

import { APPARATUS, CLASS_TYPES, JOB_TYPES } from '@/constants/teaching';
import { placeSchema, storedPlaceSchema } from '@/features/places/place.logic';
import { defineCollection } from '@/services/collection.logic';
import { anyDateSchema } from '@/utils/date-schemas';
import { DAY } from '@/utils/dates';
import { idSchema } from '@/utils/ids';
import {
  choicesSchema,
  knownEntries,
  listSchema,
  publicTextSchema,
  reason,
  wholeNumberSchema,
} from '@/utils/schemas';

import { storedImageSchema, thumbnailSchema } from './photo.collection';

export const RESUME_LIMITS = {
  displayName: 60,
  headline: 80,
  bio: 2000,
  availability: 200,
  certifications: 20,
  history: 30,
  languages: 20,
};

const EARLIEST_YEAR = 1950;

export const certificationSchema = z.object({
  name: publicTextSchema(1, 100),
  body: publicTextSchema(1, 100),
  year: wholeNumberSchema(EARLIEST_YEAR, new Date().getFullYear() + 1),
  expires: anyDateSchema.nullish(),
});

export type Certification = z.infer<typeof certificationSchema>;

/** A month's first day, though format 4 stored any. A day's margin takes in every zone's today. */
const pastMonthSchema = z.iso
  .date({ error: reason('chooseMonth'), abort: true })
  .refine(
    (date) => date >= `${EARLIEST_YEAR}` && Date.parse(date.slice(0, 7)) < Date.now() + DAY,
    reason('pastMonth', EARLIEST_YEAR),
  );

export const positionSchema = z
  .object({
    studio: publicTextSchema(1, 80),
    role: publicTextSchema(1, 80),
    from: pastMonthSchema,
    to: pastMonthSchema.nullable(),
  })
  .refine(({ from, to }) => to === null || from.slice(0, 7) <= to.slice(0, 7), {
    path: ['to'],
    error: reason('endBeforeStart'),
  });

export type Position = z.infer<typeof positionSchema>;

export const resumeDraftSchema = z.object({
  displayName: publicTextSchema(0, RESUME_LIMITS.displayName),
  photoUrl: thumbnailSchema,
  headline: publicTextSchema(0, RESUME_LIMITS.headline),
  bio: publicTextSchema(0, RESUME_LIMITS.bio),
  certifications: listSchema(certificationSchema, RESUME_LIMITS.certifications),
  insuranceExpires: anyDateSchema.nullable(),
  firstAidExpires: anyDateSchema.nullable(),
  apparatus: choicesSchema(APPARATUS),
  classTypes: choicesSchema(CLASS_TYPES),
  yearsTeaching: wholeNumberSchema(0, 60).nullable(),
  languages: listSchema(publicTextSchema(0, 400), RESUME_LIMITS.languages).refine(
    (languages) => languages.join('').length <= 400,
    reason('tooLong', 400),
  ),
  history: listSchema(positionSchema, RESUME_LIMITS.history),
  place: placeSchema.nullable(),
  relocate: z.boolean(),
  jobTypesWanted: choicesSchema(JOB_TYPES),
  availability: publicTextSchema(0, RESUME_LIMITS.availability),
});

export type ResumeForm = z.infer<typeof resumeDraftSchema>;

const storedResumeSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  photoUrl: storedImageSchema,
  headline: z.string(),
  bio: z.string(),
  certifications: knownEntries(
    z.object({ name: z.string(), body: z.string(), year: z.number(), expires: anyDateSchema.nullish() }),
  ),
  insuranceExpires: anyDateSchema.nullable().default(null),
  firstAidExpires: anyDateSchema.nullable().default(null),
  apparatus: knownEntries(z.enum(APPARATUS)),
  classTypes: knownEntries(z.enum(CLASS_TYPES)),
  yearsTeaching: z.number().nullable(),
  languages: knownEntries(z.string()),
  history: knownEntries(
    z.object({ studio: z.string(), role: z.string(), from: anyDateSchema, to: anyDateSchema.nullable() }),
  ),
  place: storedPlaceSchema.nullable(),
  relocate: z.boolean(),
  jobTypesWanted: knownEntries(z.enum(JOB_TYPES)),
  availability: z.string(),
  visible: z.boolean(),
  status: z.enum(['draft', 'published']),
});

/** The place is stored as flat fields, which a draft may lack. */
export const resumeSchema = z.preprocess(
  (row: { city?: unknown } | null) => ({ ...row, place: row?.city === undefined ? null : row }),
  storedResumeSchema,
);
export type Resume = z.infer<typeof resumeSchema>;

export const resumesCollection = defineCollection({
  path: 'resumes',
  id: '{userId}',
  reader: resumeSchema,
  writable: { checkedBy: 'server', schema: resumeDraftSchema },
  mayBeHidden: true,
});

/** The studios that may see her résumé even when it is hidden, because she applied to them or asked to be a regular. */
export const viewersCollection = defineCollection({
  path: 'resumes/{instructorId}/viewers',
  id: '{studioId}',
  reader: z.object({}),
});
