import { documentAt, transact } from '@/services/documents';

import { writePhoto } from './photo-source';
import { storedStudio } from './studio.logic';

export const saveStudio = (userId: string, form: Parameters<typeof storedStudio>[1]) =>
  transact(async (transaction) => {
    transaction.set(documentAt(`studios/${userId}`), storedStudio(userId, form));
    writePhoto(transaction, userId, form.logoUrl);
  });
