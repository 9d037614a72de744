import { onSnapshot } from 'firebase/firestore';

import type { DocumentSpec } from './collection.logic';
import { documentRef, parseOrSkip, queryOf, rowOfSnapshot } from './documents';
import { failureReason, Refusal } from './failure.logic';
import type { Subscription } from './live-query';
import type { QuerySpec } from './query.logic';
import { schemaForList } from './row.logic';

// Firestore's own cache starts empty, so its snapshots would wipe out what the device has kept.
const WITH_SOURCE = { includeMetadataChanges: true };

export const documentKey = ({ path }: DocumentSpec) => ['document', path];

/** A missing document is null. An unreadable or forbidden one fails, unless it is of a kind that may be hidden. */
export const documentSubscription = <Item>(spec: DocumentSpec<Item>): Subscription<Item | null> => ({
  key: documentKey(spec),
  listen: (next, fail) =>
    onSnapshot(
      documentRef(spec),
      WITH_SOURCE,
      (snapshot) => {
        if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
        const item = parseOrSkip(spec.schema, rowOfSnapshot(snapshot));
        if (item === null && snapshot.exists()) fail(new Refusal('unreadable'));
        else next(item);
      },
      (error) => (spec.mayBeHidden && failureReason(error) === 'denied' ? next(null) : fail(error)),
    ),
});

/** What a query returned. `isFull` means that it reached its limit, so there may be more. */
export type ListResult<Item> = { items: Item[]; unreadable: number; limit: number; isFull: boolean };

export const listSubscription = <Item>(spec: QuerySpec<Item>): Subscription<ListResult<Item>> => ({
  key: ['list', spec.path, spec.where, spec.orderBy, spec.limit],
  listen(next, fail, limit = spec.limit) {
    const parsed = new Map<string, Item | null>();
    return onSnapshot(
      queryOf({ ...spec, limit }),
      WITH_SOURCE,
      (snapshot) => {
        const schema = schemaForList(spec.schema, snapshot.size);
        for (const { doc } of snapshot.docChanges())
          parsed.set(doc.id, parseOrSkip(schema, rowOfSnapshot(doc)));
        if (snapshot.metadata.fromCache) return;
        const items = snapshot.docs.map(({ id }) => parsed.get(id) ?? null).filter((item) => item !== null);
        next({ items, unreadable: snapshot.size - items.length, limit, isFull: snapshot.size === limit });
      },
      fail,
    );
  },
});
