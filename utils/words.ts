import { fold } from './fold';
import { unique } from './lists';

/** More than anyone types to find a name, and few enough for one query. */
const MAX_TYPED_WORDS = 6;

export const wordsOf = (typed: string) => fold(typed).split(' ').filter(Boolean);

/** The words of a search, the longest first. */
export const searchWordsOf = (typed: string) =>
  unique(wordsOf(typed))
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_TYPED_WORDS);

/** "O’Brien" can be found as one word or as two. */
const findableWordsOf = (name: string) => unique([...wordsOf(name), ...wordsOf(name.replace(/['’.]/g, ' '))]);

/** Cuts between code points, so that no character is halved. */
export const beginningOf = (word: string, length: number) => [...word].slice(0, length).join('');

export const wordBeginningsOf = (name: string, maxLength = Infinity) =>
  unique(
    findableWordsOf(name).flatMap((word) =>
      Array.from({ length: Math.min(maxLength, [...word].length) }, (_, index) =>
        beginningOf(word, index + 1),
      ),
    ),
  );

export function hasWordsBeginning(name: string, beginnings: string[]) {
  const words = findableWordsOf(name);
  return beginnings.every((beginning) => words.some((word) => word.startsWith(beginning)));
}
