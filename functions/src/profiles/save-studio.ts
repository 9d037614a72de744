import { studioFormSchema, studiosCollection } from '@/features/profiles/studio.collection';
import { saveStudioCall, storedStudio, studioFormOf } from '@/features/profiles/studio.logic';
import { Refusal } from '@/services/failure.logic';
import { applyEdit } from '@/utils/edits';

import { transactionHandler } from '../calls';
import { readForEdit, requireValid } from '../editing';
import { savePhoto } from './save-photo';

export const saveStudio = transactionHandler(
  saveStudioCall,
  ['studio'],
  async ({ edit, photo }, { id: userId }, transaction) => {
    const { raw, stored, preview, save } = await readForEdit(transaction, studiosCollection.doc({ userId }));

    const before = { ...studioFormOf(stored), ...raw };
    const after = applyEdit(before, edit);
    if (!after.place) throw new Refusal('badRequest');
    const fields = storedStudio(userId, { ...after, place: after.place });
    requireValid(studioFormSchema, studioFormOf(preview(fields)));

    save(fields);
    savePhoto(transaction, userId, { before: before.logoUrl, after: after.logoUrl }, photo);
  },
);
