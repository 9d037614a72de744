import { text, type Language } from '@/localization';
import { fold } from '@/utils/fold';
import { unique } from '@/utils/lists';
import { memo } from '@/utils/memo';

import countryTable from './data/countries.json';
import regionTable from './data/regions.json';

type CountryNames = Record<Language, string> & { searchNames: string[] };
const COUNTRIES: Record<string, CountryNames> = countryTable;

export const countryName = (code: string) => COUNTRIES[code]?.[text.language] ?? code;

export function regionAt(index: number) {
  const [country = '', name = '', otherNames = ''] = regionTable[index] ?? [];
  return { country, name, otherNames };
}

const searchTextOf = memo((index: number) => {
  const { country, name, otherNames } = regionAt(index);
  return ` ${fold(name)} ${otherNames} ${COUNTRIES[country]?.searchNames.join(' ')}`;
});

/** Whether each word begins a name or code of the region or its country. */
export const regionMatches = (index: number, words: string[]) =>
  words.every((word) => searchTextOf(index).includes(` ${word}`));

const foldedRegionAt = memo((index: number) => fold(regionAt(index).name));

/** The countries that were most likely meant, by any of their names or else by a region's, such as "England". */
export function searchCountries(typed: string) {
  const wanted = fold(typed);
  if (!wanted) return [];

  const byName = (matches: (name: string) => boolean) =>
    Object.keys(COUNTRIES).filter((code) => COUNTRIES[code]?.searchNames.some(matches));
  const byRegion = (matches: (name: string) => boolean) =>
    regionTable.flatMap((_region, index) => (matches(foldedRegionAt(index)) ? regionAt(index).country : []));
  const isIt = (name: string) => name === wanted;
  const beginsIt = (name: string) => ` ${name}`.includes(` ${wanted}`);

  const named = unique([...byName(isIt), ...byName(beginsIt)]);
  if (named.length > 0) return named;
  const withThatRegion = unique(byRegion(isIt));
  return withThatRegion.length > 0 ? withThatRegion : unique(byRegion(beginsIt));
}

/** The one country that typed text can mean, or null if it is not clear. */
export function countryMeantBy(typed: string) {
  const found = searchCountries(typed);
  const exact = found.filter((code) => COUNTRIES[code]?.searchNames.includes(fold(typed)));
  const [only, another] = exact.length > 0 ? exact : found;
  return only && !another ? only : null;
}
