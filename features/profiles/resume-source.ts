import { serverTimestamp } from 'firebase/firestore';

import { documentAt, transact } from '@/services/documents';

import { writePhoto } from './photo-source';
import { type Resume, type ResumeForm, storedResume } from './resume.logic';

/** Resolves to false, and writes nothing, for a draft of a résumé that is already published. */
export const saveResume = (userId: string, form: ResumeForm, status: Resume['status']) =>
  transact(async (transaction) => {
    const resume = documentAt(`resumes/${userId}`);
    if (status === 'draft' && (await transaction.get(resume)).get('status') === 'published') return false;
    transaction.set(resume, { ...storedResume(userId, form, status), updatedAt: serverTimestamp() });
    writePhoto(transaction, userId, form.photoUrl);
    return true;
  });
