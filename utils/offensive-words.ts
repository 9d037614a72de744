import phrases from './data/offensive-words.json';
import { fold } from './fold';

const OFFENSIVE = new RegExp(` (${phrases.join('|')}) `);

/** The first word or phrase from the list, in any of the three languages. Only whole words count. */
export const offensiveWordIn = (typed: string) =>
  OFFENSIVE.exec(` ${fold(typed).replace(/[^a-z0-9]+/g, ' ')} `)?.[1] ?? null;
