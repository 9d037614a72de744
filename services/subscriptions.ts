import { onSnapshot } from 'firebase/firestore';
import { z } from 'zod';

import { documentAt, parseDocument, queryOf } from './documents';
import type { QuerySpec } from './query.logic';

/** Something to listen to, and the key under which its last value is kept. */
export type Subscription<Value> = {
  key: unknown[];
  listen(next: (value: Value) => void, fail: (error: Error) => void): () => void;
};

// Firestore's own cache starts empty, so its snapshots would wipe out what the device has kept.
const WITH_SOURCE = { includeMetadataChanges: true };

export const documentKey = (path: string) => ['document', path];

/** A document that is missing, malformed or closed to this user is null. */
export const documentSubscription = <Item>(
  path: string,
  schema: z.ZodType<Item>,
): Subscription<Item | null> => ({
  key: documentKey(path),
  listen: (next, fail) =>
    onSnapshot(
      documentAt(path),
      WITH_SOURCE,
      (snapshot) => {
        if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites)
          next(parseDocument(schema, snapshot));
      },
      (error) => (error.code === 'permission-denied' ? next(null) : fail(error)),
    ),
});

export const listSubscription = <Item>(
  spec: QuerySpec,
  schema: z.ZodType<Item>,
): Subscription<(Item | null)[]> => ({
  key: ['list', spec],
  listen(next, fail) {
    const parsed = new Map<string, Item | null>();
    return onSnapshot(
      queryOf(spec),
      WITH_SOURCE,
      (snapshot) => {
        for (const { doc } of snapshot.docChanges()) parsed.set(doc.id, parseDocument(schema, doc));
        if (!snapshot.metadata.fromCache) next(snapshot.docs.map(({ id }) => parsed.get(id) ?? null));
      },
      fail,
    );
  },
});
