import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { DocumentSpec } from '@/services/collection.logic';
import { failureReason } from '@/services/failure.logic';
import { liveQuery } from '@/services/live-query';
import type { QuerySpec } from '@/services/query.logic';
import { documentSubscription, listSubscription, type ListResult } from '@/services/subscriptions';

import { allLoaded, mapLoaded, type Loadable } from './loadable.logic';
import { loadableOf } from './query-result';

const NOTHING = { status: 'ready', data: null } as const;

const eachResult = <Value>(results: UseQueryResult<Value>[]) => results.map(loadableOf);

/** Each loads and fails on its own. */
export const useEachLiveDocument = <Item>(specs: DocumentSpec<Item>[]): Loadable<Item | null>[] =>
  useQueries({
    queries: specs.map((spec) => liveQuery(documentSubscription(spec))),
    combine: eachResult<Item | null>,
  });

/** With no document named there is nothing to read, and the answer is null. */
export const useLiveDocument = <Item>(spec: DocumentSpec<Item> | null): Loadable<Item | null> =>
  useEachLiveDocument(spec ? [spec] : [])[0] ?? NOTHING;

function joinDocuments<Item>(results: UseQueryResult<Item | null>[]) {
  const readable = results.filter(({ error }) => failureReason(error) !== 'unreadable');
  return mapLoaded(allLoaded(...readable.map(loadableOf)), (items) => items.filter((item) => item !== null));
}

/** Those of several documents that exist and can be read. */
export const useLiveDocuments = <Item>(specs: DocumentSpec<Item>[]): Loadable<Item[]> =>
  useQueries({
    queries: specs.map((spec) => liveQuery(documentSubscription(spec))),
    combine: joinDocuments<Item>,
  });

const allResults = <Item>(results: UseQueryResult<ListResult<Item>>[]) =>
  allLoaded(...results.map(loadableOf));

export const useLiveQueries = <Item>(specs: QuerySpec<Item>[]): Loadable<ListResult<Item>[]> =>
  useQueries({ queries: specs.map((spec) => liveQuery(listSubscription(spec))), combine: allResults<Item> });

/** For a query whose limit is high enough to need no paging. */
export function useLiveItems<Item>(spec: QuerySpec<Item>): Loadable<Item[]> {
  const results = useLiveQueries([spec]);
  return useMemo(() => mapLoaded(results, (lists) => lists.flatMap(({ items }) => items)), [results]);
}
