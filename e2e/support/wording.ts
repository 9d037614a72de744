import { readFileSync } from 'node:fs';
import moment from 'moment-timezone';

import { CATALOGUES, type Language } from '@/localization';
import { unique } from '@/utils/lists';

import { Phone } from './phone';

const wordsIn = (words: string) => words.toLowerCase().match(/\p{L}{2,}/gu) ?? [];

/** Every word that a catalogue can write, taking its sentences with and without their values. */
function vocabularyOf(part: unknown): string[] {
  if (typeof part === 'string') return wordsIn(part);
  if (typeof part !== 'function') return Object.values(part ?? {}).flatMap(vocabularyOf);
  return ['', 1, 2, '1', ['1', '2']].flatMap((value) => {
    try {
      return vocabularyOf(part(value, value, value, value));
    } catch {
      return [];
    }
  });
}

function vocabularyIn(language: Language) {
  const names = moment.localeData(CATALOGUES[language].dates.locale);
  const countries = JSON.parse(readFileSync('features/places/data/countries.json', 'utf8'));
  const dates = [names.months(), names.monthsShort(), names.weekdays(), names.weekdaysShort()];
  return new Set(
    vocabularyOf([CATALOGUES[language], dates, Object.values(countries).map((country) => country[language])]),
  );
}

/** The texts and spoken labels in front, and in the tab bar. */
const SHOWN = `(front) => [front, ...document.querySelectorAll('[data-testid^=tab-]')].flatMap((root) => [...root.querySelectorAll('*')])`;

/** Makes a function that gives the English words on a screen, apart from those in what people wrote. */
export function englishFinder(language: Language, stored: string) {
  // Each language is named in itself.
  const own = vocabularyIn(language).add('english');
  const english = new Set([...vocabularyIn('en')].filter((word) => !own.has(word)));
  // Keys, ids and choices begin with a small letter and have no space.
  const written = unique(
    [...stored.matchAll(/("(?:[^"\\]|\\.)*")(:?)/g)].flatMap(([, quoted, colon]): string[] =>
      colon ? [] : [JSON.parse(quoted)],
    ),
  )
    .flatMap((value) => value.split('\n'))
    .filter((value) => /^\p{Lu}\p{Ll}| |@|\.com/u.test(value))
    .sort((a, b) => b.length - a.length);

  return async ({ front }: Phone) => {
    const shown = await front.evaluate(
      (root, find) =>
        eval(find)(root).flatMap((one) => [
          one.getAttribute('aria-label'),
          one.getAttribute('placeholder'),
          one.matches('textarea')
            ? ''
            : [...one.childNodes]
                .filter((node) => node.nodeType === 3)
                .map((node) => node.data)
                .join(''),
        ]),
      SHOWN,
    );
    // The week's grid names a studio by a word or two of its name.
    const ownWords = (line: string) =>
      written.some((value) => value.includes(line) && value.length < 40)
        ? ''
        : written.reduce((rest, value) => rest.replaceAll(value, ' '), line);
    return unique<string>(shown.filter(Boolean)).filter((line) =>
      wordsIn(ownWords(line)).some((word) => english.has(word)),
    );
  };
}

/** Texts that are clipped, that pass the screen's side, or that have a word broken over two lines. */
export const cutOffTexts = ({ front }: Phone): Promise<string[]> =>
  front.evaluate((root, find) => {
    function breaksAWord(node) {
      const range = document.createRange();
      return [...node.data.matchAll(/\p{L}+/gu)].some(({ index, 0: word }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      });
    }

    return eval(find)(root).flatMap((one) => {
      const nodes = [...one.childNodes].filter((node) => node.nodeType === 3 && /\p{L}/u.test(node.data));
      if (nodes.length === 0 || one.matches('textarea') || !one.checkVisibility()) return [];
      const { left, right } = one.getBoundingClientRect();
      const isClipped = one.scrollWidth > one.clientWidth + 1 || one.scrollHeight > one.clientHeight + 4;
      return isClipped ||
        left < -1 ||
        right > innerWidth + 1 ||
        (!one.textContent.includes('@') && nodes.some(breaksAWord))
        ? [one.textContent]
        : [];
    });
  }, SHOWN);
