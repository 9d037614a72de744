import { applicationsCollection } from '@/features/hiring/application.collection';
import { resumesCollection, viewersCollection } from '@/features/profiles/resume.collection';
import { regularsCollection } from '@/features/regulars/regular.collection';

import { inTransaction, matching, refOf } from '../database';
import { readerOf, readMany } from '../reading';
import { openContact } from './contact';

/**
 * Sets what a studio may see of an instructor from what is stored now, so it is safe to repeat. A block hides her applications and takes her off
 * its regulars. Her hidden résumé is open only while an application stands, or since she asked to be a regular.
 * A withdrawn one keeps her name.
 */
export const syncStudioAccess = (studioId: string, instructorId: string) =>
  inTransaction(async (transaction) => {
    const regularSpec = regularsCollection.doc({ studioId, instructorId });
    const [contact, [resume], [regular], { docs: applications }] = await Promise.all([
      openContact(transaction, studioId, instructorId),
      readMany(readerOf(transaction), [resumesCollection.doc({ userId: instructorId })]),
      readerOf(transaction).get([regularSpec]),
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

    if (regular && !contact.isOpen) transaction.delete(refOf(regularSpec));

    const viewer = refOf(viewersCollection.doc({ instructorId, studioId }));
    const isApplicant = applications.some((application) => application.get('stage') !== 'withdrawn');
    if (contact.isOpen && (isApplicant || regular?.sheAsked)) transaction.set(viewer, {});
    else transaction.delete(viewer);
  });
