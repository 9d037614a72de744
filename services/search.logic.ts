import { PAGE_SIZE, type QuerySpec } from './query.logic';

/** A query, the filter that only the device can apply, and the most documents that one page may add. */
export type Search<Item> = { query: QuerySpec<Item>; keep: (item: Item) => boolean; readBudget: number };

/** How many matches a search wants, and how long its query may grow to find them. */
export type SearchGoal = { matches: number; maxLimit: number };

/** Cells reach past a circle's edge. Reading a little more at once is cheaper than reading twice. */
export const firstLimit = (hasArea: boolean) => (hasArea ? 1.4 * PAGE_SIZE : PAGE_SIZE);

export const firstGoal = (search: { readBudget: number }): SearchGoal => ({
  matches: PAGE_SIZE,
  maxLimit: search.readBudget,
});

/** A longer query is read whole, so each page doubles the matches, which keeps the total within twice the last. */
export const nextGoal = (search: { readBudget: number }, limit: number, found: number): SearchGoal => ({
  matches: Math.max(PAGE_SIZE, 2 * found),
  maxLimit: limit + search.readBudget,
});

/** The limit that should reach the goal, going by the hit rate so far. Null when there is no reason to read on. */
export function nextLimit(goal: SearchGoal, read: { limit: number; isFull: boolean }, found: number) {
  if (!read.isFull || found >= goal.matches || read.limit >= goal.maxLimit) return null;
  const MARGIN = 1.2;
  return Math.min(goal.maxLimit, Math.ceil((MARGIN * goal.matches * read.limit) / Math.max(found, 3)));
}
