import type { Filter, QuerySpec } from '@/services/query.logic';
import type { Search } from '@/services/search.logic';
import { wordBeginningsOf } from '@/utils/words';

/** A map and not a list, since Firestore can match several of a map's keys at once, but only one of a list's entries. */
export const nameIndexOf = (name: string) =>
  Object.fromEntries(wordBeginningsOf(name).map((beginning) => [beginning, true]));

export const whereNameHas = (words: string[]): Filter[] =>
  words.map((word) => [`nameIndex.${word}`, '==', true]);

/** The index answers it whole, so the phone drops nothing. */
export const exactSearch = <Item>(query: QuerySpec<Item>): Search<Item> => ({
  query,
  keep: () => true,
  readBudget: 300,
});
