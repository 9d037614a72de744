import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import { afterAll } from 'vitest';

import {
  applicationRecord,
  availabilityRecord,
  jobRecord,
  resumeRecord,
  studioRecord,
} from '@/dev/sample/records';
import { classSetOf } from '@/engine/timetable';
import { JPEG_PREFIX } from '@/features/profiles/photo.collection';
import type { Filter } from '@/services/query.logic';
import { block } from '@/tests/support/dates';
import { memo } from '@/utils/memo';

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: 'demo-rules',
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
afterAll(() => environment.cleanup());

/** Maya has applied to Northlight. Hannah and Rival are another instructor and another studio. */
const ROLE_OF = { maya: 'instructor', hannah: 'instructor', north: 'studio', rival: 'studio' };
export const VISITORS = [...Object.keys(ROLE_OF), 'signed-out'];

export const firestoreOf = memo(
  (visitor: string) =>
    (visitor === 'signed-out'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(visitor)
    ).firestore() as unknown as Firestore,
);

export const NOW = serverTimestamp();
export const EARLIER = new Date('2026-01-01');
export const JPEG = `${JPEG_PREFIX}/9j/4AAQ`;

const northlight = { id: 'north', name: 'Northlight Pilates' };
const job = { ...jobRecord(northlight, block([2], ['18:00'])), createdAt: NOW, publishedAt: NOW };

const classes = classSetOf(job);

/** A valid document of each kind that users write, directly or through a call. */
export const WRITTEN = {
  'settings/maya': { pushMessages: false },
  'resumes/maya': { ...resumeRecord('maya'), updatedAt: NOW },
  'studios/north': studioRecord('north'),
  'photos/maya': { image: JPEG },
  'photos/north': { image: JPEG },
  'jobs/open': job,
  'jobs/draft': { ...job, status: 'draft', listed: false, publishedAt: null },
  'applications/open_maya': {
    ...applicationRecord({ ...job, id: 'open' }, 'maya'),
    createdAt: NOW,
    stageChangedAt: NOW,
    offeredAt: NOW,
  },
  'availability/maya': availabilityRecord(),
  'availability/maya/acceptedConflicts/open': { off: classes, far: classes, clash: classes, travel: classes },
  'threads/maya_north/senders/maya': { count: 1, lastClientId: 'one' },
  'threads/maya_north/messages/one': {
    clientId: 'one',
    threadId: 'maya_north',
    senderId: 'maya',
    text: 'Hello',
    sentAt: NOW,
  },
  'readMarkers/maya_north_maya': { threadId: 'maya_north', userId: 'maya', lastReadAt: EARLIER },
  'blocks/maya_pest': { blockerId: 'maya', blockedId: 'pest', blockedName: 'Pest', createdAt: NOW },
  'reports/one': { reporterId: 'maya', targetType: 'job', targetId: 'open', reason: 'Spam', createdAt: NOW },
};

const users = Object.entries(ROLE_OF).map(([id, role]) => [
  `users/${id}`,
  { role, email: `${id}@example.com`, deletedAt: null },
]);

/** Writes past the rules, merging into what is there. Null deletes. */
export const store = (documents: Record<string, object | null>) =>
  environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore() as unknown as Firestore;
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(documents)) {
      if (data) batch.set(doc(firestore, path), data, { merge: true });
      else batch.delete(doc(firestore, path));
    }
    return batch.commit();
  });

export async function startOver(documents: Record<string, object | null> = {}) {
  await environment.clearFirestore();
  await store({
    ...Object.fromEntries(users),
    ...WRITTEN,
    'threads/maya_north/senders/north': { count: 1, lastClientId: 'one' },
    'studios/rival': studioRecord('rival'),
    'resumes/hannah': resumeRecord('hannah'),
    ...documents,
  });
}

const isAllowed = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

export const may = (visitor: string, signedInAt?: number) => {
  const firestore = signedInAt
    ? (environment
        .authenticatedContext(visitor, { auth_time: signedInAt })
        .firestore() as unknown as Firestore)
    : firestoreOf(visitor);
  const at = (path: string) => doc(firestore, path);
  return {
    get: (path: string) => isAllowed(getDoc(at(path))),
    list: (path: string, filters: Filter[]) =>
      isAllowed(getDocs(query(collection(firestore, path), ...filters.map((filter) => where(...filter))))),
    set: (path: string, data: object) => isAllowed(setDoc(at(path), data)),
    update: (path: string, data: object) => isAllowed(updateDoc(at(path), data)),
    delete: (path: string) => isAllowed(deleteDoc(at(path))),
  };
};
