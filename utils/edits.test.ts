import fc from 'fast-check';
import { expect, it } from 'vitest';

import { applyEdit, editBetween, mergeList } from './edits';

const anyForm = fc.record({
  headline: fc.constantFrom('a', 'b'),
  bio: fc.constantFrom('a', 'b'),
  tags: fc.shuffledSubarray([...'abcde']),
  entries: fc.shuffledSubarray([1, 2, 3].map((year) => ({ name: 'Mat', year }))),
});

it('gives the edited form when nothing else has changed', () => {
  fc.assert(
    fc.property(anyForm, anyForm, (before, after) => {
      expect(applyEdit(before, editBetween(before, after))).toEqual(after);
    }),
  );
});

it('changes only what was edited, and nothing more when repeated', () => {
  fc.assert(
    fc.property(anyForm, anyForm, anyForm, (before, mine, theirs) => {
      const edit = editBetween(before, mine);
      const merged = applyEdit(theirs, edit);
      const hasTag = (tag: string) =>
        (mine.tags.includes(tag) === before.tags.includes(tag) ? theirs : mine).tags.includes(tag);

      expect(merged.bio).toBe(mine.bio === before.bio ? theirs.bio : mine.bio);
      expect([...merged.tags].sort()).toEqual([...'abcde'].filter(hasTag));
      expect(applyEdit(merged, edit)).toEqual(merged);
    }),
  );
});

it('keeps what a newer build added to an entry, in whatever order its fields are stored', () => {
  const [kept, removed] = [
    { name: 'Mat', year: 1 },
    { name: 'Tower', year: 2 },
  ];
  const stored = [
    { verified: true, year: 1, name: 'Mat' },
    { verified: false, year: 2, name: 'Tower' },
  ];
  expect(mergeList(stored, [kept, removed], [kept])).toEqual([stored[0]]);
});
