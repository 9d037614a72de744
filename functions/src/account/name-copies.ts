import { resumeSchema } from '@/features/profiles/resume.logic';
import { studioSchema } from '@/features/profiles/studio.logic';
import type { Reader } from '@/services/query.logic';

import { activeUser } from '../calls';
import { db, forEachMatch, inTransaction, matching, readOne } from '../database';

/** The name and picture that others see, or null for a deleted account. A draft résumé shows neither. */
export async function publicFace(reader: Reader, userId: string) {
  const user = await activeUser(reader, userId);
  if (!user) return null;
  if (user.role === 'studio') {
    const studio = await readOne(reader, `studios/${userId}`, studioSchema);
    return { name: studio?.name ?? '', photoUrl: studio?.logoUrl ?? null };
  }
  const resume = await readOne(reader, `resumes/${userId}`, resumeSchema);
  return resume?.status === 'published'
    ? { name: resume.displayName, photoUrl: resume.photoUrl }
    : { name: '', photoUrl: null };
}

type Face = Awaited<ReturnType<typeof publicFace>>;

/** Brings every copy of a name and picture up to date, which for a deleted account erases them. */
export async function refreshNameCopies(userId: string) {
  const asStudio = (face: Face) => ({ studioName: face?.name ?? '' });
  const copies = [
    [matching('jobs', { studioId: userId }), asStudio],
    [matching('bookings', { studioId: userId }), asStudio],
    [matching('bookings', { instructorId: userId }), (face: Face) => ({ instructorName: face?.name ?? '' })],
    [
      db.collection('threads').where('memberIds', 'array-contains', userId),
      (face: Face) => ({ [`members.${userId}`]: face }),
    ],
  ] as const;
  for (const [query, fieldsOf] of copies) {
    // Read with each write, so that a slow rename cannot put back a name that deletion has erased.
    await forEachMatch(query, ({ ref }) =>
      inTransaction(async (transaction, reader) =>
        transaction.update(ref, fieldsOf(await publicFace(reader, userId))),
      ),
    );
  }
}
