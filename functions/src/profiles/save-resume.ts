import { resumeDraftSchema, resumesCollection } from '@/features/profiles/resume.collection';
import {
  BLANK_RESUME,
  publishableResumeSchema,
  saveResumeCall,
  setVisibilityCall,
  storedResumeFields,
} from '@/features/profiles/resume.logic';
import { applyEdit } from '@/utils/edits';

import { transactionHandler } from '../calls';
import { refOf, serverTime } from '../database';
import { readForEdit, requireValid } from '../editing';
import { hideAtOnce } from '../matching/refresh';
import { savePhoto } from './save-photo';

export const saveResume = transactionHandler(
  saveResumeCall,
  ['instructor'],
  async ({ edit, publish, photo }, { id: userId }, transaction) => {
    const { raw, stored, preview, save } = await readForEdit(transaction, resumesCollection.doc({ userId }));
    if (!publish && stored?.status === 'published') return false;

    const before = { ...BLANK_RESUME, ...raw, place: stored?.place ?? null };
    const after = applyEdit(before, edit);
    const fields = {
      ...storedResumeFields(after),
      userId,
      visible: stored?.visible ?? true,
      status: publish ? 'published' : 'draft',
    };
    requireValid<unknown>(publish ? publishableResumeSchema : resumeDraftSchema, preview(fields));

    save({ ...fields, updatedAt: serverTime });
    savePhoto(transaction, userId, { before: before.photoUrl, after: after.photoUrl }, photo);
    return true;
  },
);

/** Reads nothing of the résumé, so that hiding one is never refused. */
export const setVisibility = transactionHandler(
  setVisibilityCall,
  ['instructor'],
  async ({ visible }, { id: userId }, transaction) => {
    const resume = await transaction.get(refOf(resumesCollection.doc({ userId })));
    if (!visible) await hideAtOnce(transaction, userId, 'profile.visible');
    const blank = { ...storedResumeFields(BLANK_RESUME), userId, status: 'draft', updatedAt: serverTime };
    if (resume.exists) transaction.update(resume.ref, { visible });
    else transaction.create(resume.ref, { ...blank, visible });
  },
);
