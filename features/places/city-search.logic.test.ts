import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { allPlaces } from '@/functions/src/all-places';
import cases from '@/tests/cases/places.json';
import { british } from '@/tests/support/dates';
import { distanceKm } from '@/utils/geo';
import { isKnownZone } from '@/utils/time-zones';

import { countryMeantBy } from './areas.logic';
import { parseCityRow, searchCities, type CityList } from './city-search.logic';
import largeCities from './data/cities.json';
import { distanceLabel } from './place.logic';

const firstIn = (list: CityList, typed: string) =>
  searchCities(list, typed).map(({ city, region }) => `${city}, ${region}`)[0];

describe('finding a city', () => {
  it.each([
    ['munchen', 'Munich, Bavaria'],
    ['München'.normalize('NFD'), 'Munich, Bavaria'],
    ['  MUNICH ', 'Munich, Bavaria'],
    ['Goettingen', 'Göttingen, Lower Saxony'],
    ['sao paulo', 'São Paulo, São Paulo'],
    ['Belo Horizonte/MG', 'Belo Horizonte, Minas Gerais'],
    ['birmingham alabama', 'Birmingham, Alabama'],
    ['London, Canada', 'London, Ontario'],
    ['London ON', 'London, Ontario'],
    ['Londres, Inglaterra', 'London, England'],
    ['Perth WA', 'Perth, Western Australia'],
    ['Saint Louis, MO', 'St. Louis, Missouri'],
    ['New York, NY', 'New York City, New York'],
    ['Lisboa', 'Lisbon, Lisbon'],
    ['Roma', 'Rome, Lazio'],
    ['Lon', 'London, England'],
    ['東京', 'Tokyo, Tokyo'],
  ])('puts the right one first for "%s", on the phone and on the server', (typed, city) => {
    expect([firstIn(largeCities, typed), firstIn(allPlaces(), typed)]).toEqual([city, city]);
  });

  it.each(cases)('finds $typed', ({ typed, expected }) => {
    const [first] = searchCities(allPlaces(), typed);
    expect(first.country).toBe(expected.country);
    expect(distanceKm(first, expected)).toBeLessThan(15);
  });

  it('finds any place by its name, region and country', () => {
    fc.assert(
      fc.property(fc.nat(allPlaces().rows.length - 1), (index) => {
        const { city } = parseCityRow(allPlaces(), allPlaces().rows[index]);
        expect(searchCities(allPlaces(), `${city.city}, ${city.region}, ${city.country}`)).toContainEqual(
          city,
        );
      }),
    );
  });

  it.each(['', ' | ', ';', '.*', 'qqqzzz'])('finds nothing for "%s"', (typed) =>
    expect(searchCities(allPlaces(), typed)).toEqual([]),
  );

  it('knows the zone of every place', () =>
    expect(allPlaces().zones.filter((zone) => !isKnownZone(zone))).toEqual([]));
});

it.each([
  ['Turkey', 'TR'],
  ['türkiye', 'TR'],
  ['England', 'GB'],
  ['U.K.', 'GB'],
  ['Deutschland', 'DE'],
  ['Alemanha', 'DE'],
  ['España', 'ES'],
  ['日本', 'JP'],
  ['Holland', 'NL'],
  ['Niger', 'NE'],
  ['portug', 'PT'],
  ['united', null],
  ['Atlantis', null],
  ['', null],
])('takes the country "%s" for %s', (typed, country) => expect(countryMeantBy(typed)).toBe(country));

it.each([
  [2.04, '2.0 km'],
  [9.94, '9.9 km'],
  [9.96, '10 km'],
  [10.5, '11 km'],
])('shows %s as %s', (km, label) => expect(distanceLabel(km, british)).toBe(label));
