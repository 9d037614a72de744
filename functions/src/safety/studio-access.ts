import { applicationsCollection } from '@/features/hiring/application.collection';
import { resumesCollection, viewersCollection } from '@/features/profiles/resume.collection';

import { inTransaction, matching, refOf } from '../database';
import { readerOf, readMany } from '../reading';
import { openContact } from './contact';

/**
 * Sets what a studio may see of an instructor from what is stored now, so it is safe to repeat. A block hides
 * her applications, and her hidden résumé is open only while one of them stands. A withdrawn one keeps her name.
 */
export const syncStudioAccess = (studioId: string, instructorId: string) =>
  inTransaction(async (transaction) => {
    const [contact, [resume], { docs: applications }] = await Promise.all([
      openContact(transaction, studioId, instructorId),
      readMany(readerOf(transaction), [resumesCollection.doc({ userId: instructorId })]),
      transaction.get(
        matching(applicationsCollection, { studioId, instructorId }).select(
          'stage',
          'blocked',
          'instructorName',
        ),
      ),
    ]);

    for (const application of applications) {
      if (application.get('blocked') !== contact.isBlocked)
        transaction.update(application.ref, { blocked: contact.isBlocked });
      const needsName = application.get('stage') === 'withdrawn' && !application.get('instructorName');
      if (needsName && contact.isOpen && resume)
        transaction.update(application.ref, { instructorName: resume.displayName });
    }

    const viewer = refOf(viewersCollection.doc({ instructorId, studioId }));
    const isApplicant = applications.some((application) => application.get('stage') !== 'withdrawn');
    if (contact.isOpen && isApplicant) transaction.set(viewer, {});
    else transaction.delete(viewer);
  });
