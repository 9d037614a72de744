import { expect, it } from 'vitest';

import { bestLanguage, CATALOGUES, inLanguage } from '@/localization';
import { createFormats } from '@/utils/date-formats';

function entriesOf(part: unknown, path = ''): [string, unknown][] {
  if (typeof part !== 'object' || part === null) return [[path, part]];
  return Object.entries(part).flatMap(([name, inner]) => entriesOf(inner, `${path}.${name}`));
}

const MARKS = ['101', '202', '303', '404'];

/** Which of its values a sentence shows. Null for one that takes other kinds of value. */
function valuesShownBy(write) {
  try {
    const written = JSON.stringify(write(...MARKS));
    return MARKS.filter((mark) => written.includes(mark));
  } catch {
    return null;
  }
}

it.each(['es', 'pt'] as const)('shows in %s every value that the English sentence shows', (language) => {
  const translated = new Map(entriesOf(CATALOGUES[language]));
  const sentences = entriesOf(CATALOGUES.en).filter(([, words]) => typeof words === 'function');

  expect(sentences.length).toBeGreaterThan(200);
  for (const [path, write] of sentences)
    expect([path, valuesShownBy(translated.get(path))]).toEqual([path, valuesShownBy(write)]);
});

it.each([
  ['en', 'de-DE', ['Wed 13 Jan', 'Wednesday 13 January', 'January 2027', '1.234,5']],
  ['es', 'es-MX', ['mié. 13 ene.', 'Miércoles, 13 de enero', 'Enero de 2027', '1,234.5']],
  ['pt', 'en-US', ['qua 13 jan', 'Quarta-feira, 13 de janeiro', 'Janeiro de 2027', '1.234,5']],
] as const)('writes dates and numbers in %s on a phone set to %s', (language, locale, written) => {
  const { day, longDay, month, number } = inLanguage(language, () =>
    createFormats({ locale, firstWeekday: 1, uses24Hours: true, zone: 'UTC' }, Date.parse('2027-01-10')),
  );
  expect([day('2027-01-13'), longDay('2027-01-13'), month('2027-01-13'), number(1234.5, 1)]).toEqual(written);
});

it('follows the first of the phone’s languages that it has', () => {
  expect([['ca-ES', 'es-ES', 'en'], ['PT'], ['de'], []].map(bestLanguage)).toEqual(['es', 'pt', 'en', 'en']);
});
