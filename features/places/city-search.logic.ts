import { fold } from '@/utils/fold';
import { distanceKm } from '@/utils/geo';

import { COUNTRY_NAMES, countryName, sameCity, type Place } from './place.logic';

/**
 * Rows are `|folded name|other names…|⇥name⇥region⇥lat⇥lng⇥zone`, largest place first, where region and
 * zone index the other two lists. They are searched as text, and only matches are parsed.
 */
export type CityList = { rows: string[]; regions: string[][]; zones: string[] };
export type City = Place & { region: string };

const MAX_RESULTS = 30;
const MAX_QUERY_WORDS = 8;
const COUNTRY_NICKNAMES: Record<string, string[]> = { GB: ['uk'], US: ['usa'], AE: ['uae'] };

export function parseCityRow(list: CityList, row: string) {
  const [, city = '', regionIndex, lat, lng, zoneIndex] = row.split('\t');
  const [country = '', regionCode = '', region = ''] = list.regions[Number(regionIndex)] ?? [];
  const zone = list.zones[Number(zoneIndex)] ?? '';
  return { regionCode, city: { city, country, region, zone, lat: Number(lat), lng: Number(lng) } };
}

function liesIn({ city, regionCode }: ReturnType<typeof parseCityRow>, words: string[]) {
  const names = [
    city.region,
    regionCode,
    countryName(city.country),
    city.country,
    ...(COUNTRY_NICKNAMES[city.country] ?? []),
  ];
  return words.every((word) => ` ${fold(names.join(' '))}`.includes(` ${word}`));
}

function findNamed(list: CityList, name: string, areaWords: string[]) {
  const candidates = list.rows.filter((row) => row.includes(name));
  const bestFirst = [
    // Short alternate names are mostly airport codes, which would bury the city being typed.
    (row: string) => (name.length > 3 ? row.includes(`|${name}|`) : false),
    (row: string) => row.startsWith(`|${name}|`),
    (row: string) => row.startsWith(`|${name}`),
    (row: string) => row.includes(`|${name}`),
    (row: string) => row.includes(` ${name}`),
  ];
  const found = new Map<string, City>();
  for (const matches of bestFirst) {
    for (const row of candidates) {
      if (found.size === MAX_RESULTS) break;
      const parsed = matches(row) && parseCityRow(list, row);
      if (parsed && liesIn(parsed, areaWords)) found.set(row, parsed.city);
    }
  }
  return [...found.values()];
}

/** Words after the name narrow by region or country: "portland maine", "London, UK". */
export function searchCities(list: CityList, typed: string): City[] {
  const words = fold(typed).split(' ').filter(Boolean).slice(0, MAX_QUERY_WORDS);
  for (let length = words.length; length > 0; length--) {
    const cities = findNamed(list, words.slice(0, length).join(' '), words.slice(length));
    if (cities.length > 0) return cities;
  }
  return [];
}

/** The centre of the city that a place is in. */
export function centreOf(list: CityList, place: Place) {
  const namesakes = list.rows
    .filter((row) => row.includes(`\t${place.city}\t`))
    .map((row) => parseCityRow(list, row).city);
  return namesakes
    .filter((city) => sameCity(city, place))
    .sort((a, b) => distanceKm(a, place) - distanceKm(b, place))[0];
}

export function searchCountries(typed: string) {
  const wanted = fold(typed);
  const namesOf = (code: string) =>
    ` ${fold([countryName(code), ...(COUNTRY_NICKNAMES[code] ?? [])].join(' '))}`;
  return wanted ? Object.keys(COUNTRY_NAMES).filter((code) => namesOf(code).includes(` ${wanted}`)) : [];
}
