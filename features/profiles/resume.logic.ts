import { z } from 'zod';

import { APPARATUS, CLASS_TYPES, JOB_TYPES } from '@/constants/teaching';
import { listingCells } from '@/features/places/cells.logic';
import { chosenPlaceSchema, placeSchema } from '@/features/places/place.logic';
import { idSchema } from '@/utils/ids';
import { choicesSchema, listSchema, reason, textSchema, wholeNumberSchema } from '@/utils/schemas';

import { thumbnailSchema } from './photo.logic';

export const RESUME_LIMITS = {
  displayName: 60,
  headline: 80,
  bio: 2000,
  availability: 200,
  certifications: 20,
  history: 30,
  languages: 20,
};

const careerDate = z.iso.date(reason('chooseDate'));

export const certificationSchema = z.object({
  name: textSchema(1, 100),
  body: textSchema(1, 100),
  year: wholeNumberSchema(1950, new Date().getFullYear() + 1),
});

export const positionSchema = z
  .object({ studio: textSchema(1, 80), role: textSchema(1, 80), from: careerDate, to: careerDate.nullable() })
  .refine(({ from, to }) => to === null || from <= to, { path: ['to'], error: reason('endBeforeStart') });

export const resumeDraftSchema = z.object({
  displayName: textSchema(0, RESUME_LIMITS.displayName),
  photoUrl: thumbnailSchema,
  headline: textSchema(0, RESUME_LIMITS.headline),
  bio: textSchema(0, RESUME_LIMITS.bio),
  certifications: listSchema(certificationSchema, RESUME_LIMITS.certifications),
  apparatus: choicesSchema(APPARATUS),
  classTypes: choicesSchema(CLASS_TYPES),
  yearsTeaching: wholeNumberSchema(0, 60),
  languages: listSchema(z.string(), RESUME_LIMITS.languages).refine(
    (languages) => languages.join('').length <= 400,
    reason('tooLong', 400),
  ),
  history: listSchema(positionSchema, RESUME_LIMITS.history),
  place: placeSchema.nullable(),
  relocate: z.boolean(),
  jobTypesWanted: choicesSchema(JOB_TYPES),
  availability: textSchema(0, RESUME_LIMITS.availability),
  visible: z.boolean(),
});

export const publishableResumeSchema = resumeDraftSchema.extend({
  displayName: textSchema(2, RESUME_LIMITS.displayName),
  headline: textSchema(1, RESUME_LIMITS.headline),
  apparatus: choicesSchema(APPARATUS).min(1, reason('chooseOne')),
  place: chosenPlaceSchema,
  jobTypesWanted: choicesSchema(JOB_TYPES).min(1, reason('chooseOne')),
});

/** The place is stored as flat fields, which a draft may lack. */
export const resumeSchema = z.preprocess(
  (row: object) => ({ ...row, place: 'city' in row ? row : null }),
  resumeDraftSchema.extend({ id: idSchema, status: z.enum(['draft', 'published']) }),
);

export type ResumeForm = z.infer<typeof resumeDraftSchema>;
export type Resume = z.infer<typeof resumeSchema>;
export type Certification = z.infer<typeof certificationSchema>;
export type Position = z.infer<typeof positionSchema>;

export const BLANK_RESUME: ResumeForm = {
  displayName: '',
  photoUrl: null,
  headline: '',
  bio: '',
  certifications: [],
  apparatus: [],
  classTypes: [],
  yearsTeaching: 0,
  languages: [],
  history: [],
  place: null,
  relocate: false,
  jobTypesWanted: [],
  availability: '',
  visible: true,
};

export const storedResume = (userId: string, { place, ...resume }: ResumeForm, status: Resume['status']) => ({
  ...resume,
  ...place,
  userId,
  status,
  cells: place ? listingCells(place, resume.apparatus) : [],
});

/** What a card shows. */
export const summaryOf = ({
  id,
  displayName,
  photoUrl,
  headline,
  place,
  apparatus,
  yearsTeaching,
}: Resume) => ({
  id,
  displayName,
  photoUrl,
  headline,
  place,
  apparatus,
  yearsTeaching,
});

export type ResumeSummary = ReturnType<typeof summaryOf>;

export const splitLanguages = (typed: string) => [
  ...new Set(
    typed
      .split(/[,;/、，،\n]/)
      .map((language) => language.trim())
      .filter(Boolean),
  ),
];
