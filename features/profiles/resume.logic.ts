import { z } from 'zod';

import { APPARATUS, JOB_TYPES } from '@/constants/teaching';
import { listingCells } from '@/features/places/cells.logic';
import { chosenPlaceSchema } from '@/features/places/place.logic';
import { defineCall } from '@/services/call.logic';
import { choicesSchema, editSchema, publicTextSchema, reason } from '@/utils/schemas';

import { nameIndexOf } from './name-search.logic';
import { fullPhotoSchema } from './photo.collection';
import { RESUME_LIMITS, resumeDraftSchema, type Resume, type ResumeForm } from './resume.collection';

export const publishableResumeSchema = resumeDraftSchema.extend({
  displayName: publicTextSchema(2, RESUME_LIMITS.displayName),
  headline: publicTextSchema(1, RESUME_LIMITS.headline),
  apparatus: choicesSchema(APPARATUS).min(1, reason('chooseOne')),
  place: chosenPlaceSchema,
  jobTypesWanted: choicesSchema(JOB_TYPES).min(1, reason('chooseOne')),
});

export const BLANK_RESUME: ResumeForm = {
  displayName: '',
  photoUrl: null,
  headline: '',
  bio: '',
  certifications: [],
  insuranceExpires: null,
  firstAidExpires: null,
  apparatus: [],
  classTypes: [],
  yearsTeaching: null,
  languages: [],
  history: [],
  place: null,
  relocate: false,
  jobTypesWanted: [],
  availability: '',
};

export const resumeFormOf = ({ id, status, visible, ...form }: Resume): ResumeForm => form;

export const storedResumeFields = ({ place, ...resume }: ResumeForm) => ({
  ...resume,
  ...place,
  nameIndex: nameIndexOf(resume.displayName),
  cells: place ? listingCells(place, resume.apparatus) : [],
});

/** What a card shows. */
export type ResumeSummary = Pick<
  Resume,
  'id' | 'displayName' | 'photoUrl' | 'headline' | 'place' | 'apparatus' | 'yearsTeaching'
>;

export const splitLanguages = (typed: string) => [
  ...new Set(
    typed
      .split(/[,;/、，،\n]/)
      .map((language) => language.trim())
      .filter(Boolean),
  ),
];

/** Answers false, and writes nothing, for a draft of a résumé that is already published. */
export const saveResumeCall = defineCall(
  'saveResume',
  z.object({ edit: editSchema(resumeDraftSchema), publish: z.boolean(), photo: fullPhotoSchema.nullable() }),
)<boolean>();

export const setVisibilityCall = defineCall('setVisibility', z.object({ visible: z.boolean() }))<void>();
