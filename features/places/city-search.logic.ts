import { z } from 'zod';

import { defineCall } from '@/services/call.logic';
import { distanceKm } from '@/utils/geo';
import { memo } from '@/utils/memo';
import { wordsOf } from '@/utils/words';

import { regionAt, regionMatches } from './areas.logic';
import { sameCity, type Place } from './place.logic';

/**
 * Rows are `|own name|other spellings…|;other names…;⇥name⇥region⇥lat⇥lng⇥zone⇥population`, largest place first,
 * with names folded. They are searched as text, and only matches are parsed.
 */
export type CityList = { rows: string[]; zones: string[] };
export type City = Place & { region: string };

export const MAX_TYPED_PLACE = 100;
const MAX_QUERY_WORDS = 8;

/** Above the most namesakes that one region has, so that each can be reached. */
const MAX_NAMESAKES = 100;
const MAX_OF_OTHER_KINDS = 10;

export function parseCityRow(list: CityList, row: string) {
  const [, name = '', regionIndex, lat, lng, zoneIndex, population] = row.split('\t');
  const { country, name: region } = regionAt(Number(regionIndex));
  const zone = list.zones[Number(zoneIndex)] ?? '';
  const city: City = { city: name, country, region, zone, lat: Number(lat), lng: Number(lng) };
  return { city, population: Number(population) };
}

/** The ways in which a row can hold a name. One point of `weight` counts as much as ten times the people. */
function matchesOf(name: string, isWhole: boolean) {
  const ownName = { text: `|${name}|`, weight: 2, limit: MAX_NAMESAKES };
  // Short other names are mostly airport codes, which would bury the city being typed.
  const otherName = { text: `;${name};`, weight: name.length > 3 ? 1 : -0.5, limit: MAX_OF_OTHER_KINDS };
  const partly = (text: string, weight: number) => ({ text, weight, limit: MAX_OF_OTHER_KINDS });

  if (isWhole) return [ownName, otherName, partly(`|${name} `, 0)];
  return [ownName, otherName, partly(`|${name}`, 0.5), partly(`;${name}`, -1), partly(` ${name}`, -1)];
}

function* scoredMatches(list: CityList, rows: string[], name: string, areaWords: string[]) {
  const isInArea = memo((regionIndex: string) => regionMatches(Number(regionIndex), areaWords));

  for (const { text, weight, limit } of matchesOf(name, areaWords.length > 0)) {
    let count = 0;
    for (const row of rows) {
      if (!row.includes(text) || !isInArea(row.split('\t', 3)[2] ?? '')) continue;
      const { city, population } = parseCityRow(list, row);
      yield { row, city, score: weight + Math.log10(Math.max(population, 100)) };
      if (++count === limit) break;
    }
  }
}

/** Words after the name narrow by region or country: "portland maine", "Sydney NSW", "Madrid, España". */
export function searchCities(list: CityList, typed: string): City[] {
  const words = wordsOf(typed).slice(0, MAX_QUERY_WORDS);
  const [firstWord] = words;
  if (!firstWord) return [];

  const rows = list.rows.filter((row) => row.includes(firstWord));
  const bestFirst = words
    .flatMap((_word, index) => [
      ...scoredMatches(list, rows, words.slice(0, index + 1).join(' '), words.slice(index + 1)),
    ])
    .sort((a, b) => b.score - a.score);
  return [...new Map(bestFirst.map(({ row, city }) => [row, city])).values()];
}

/** The centre of the city that a place is in, among what a search for its name found. */
export const centreAmong = (cities: City[], place: Place) =>
  cities
    .filter((city) => sameCity(city, place))
    .sort((a, b) => distanceKm(a, place) - distanceKm(b, place))[0];

/** The same search, over the whole list. */
export const searchCitiesCall = defineCall(
  'searchCities',
  z.object({ typed: z.string().max(2 * MAX_TYPED_PLACE) }),
)<City[]>();
