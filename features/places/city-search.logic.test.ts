import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { isKnownZone } from '@/utils/time-zones';

import { searchCities } from './city-search.logic';
import { distanceLabel } from './place.logic';

const cities = JSON.parse(readFileSync('features/places/data/cities.json', 'utf8'));
const found = (typed: string) => searchCities(cities, typed).map(({ city, region }) => `${city}, ${region}`);

describe('finding a city', () => {
  it.each([
    ['munchen', 'Munich, Bavaria'],
    ['München', 'Munich, Bavaria'],
    ['München'.normalize('NFD'), 'Munich, Bavaria'],
    ['  MUNICH ', 'Munich, Bavaria'],
    ['sao paulo', 'São Paulo, São Paulo'],
    ['Byron Bay', 'Byron Bay, New South Wales'],
    ['portland maine', 'Portland, Maine'],
    ['London, Canada', 'London, Ontario'],
    ['東京', 'Tokyo, Tokyo'],
  ])('puts the right one first for "%s"', (typed, city) => expect(found(typed)[0]).toBe(city));

  it('tells the Portlands apart', () => {
    expect(found('portland')).toEqual(
      expect.arrayContaining(['Portland, Oregon', 'Portland, Maine', 'Portland, Victoria']),
    );
  });

  it.each(['', ' | ', '.*', 'qqqzzz'])('finds nothing for "%s"', (typed) => expect(found(typed)).toEqual([]));

  it('knows the zone of every city', () =>
    expect(cities.zones.filter((zone: string) => !isKnownZone(zone))).toEqual([]));
});

it.each([
  [2.04, '2.0 km'],
  [9.94, '9.9 km'],
  [9.96, '10 km'],
  [10.5, '11 km'],
])('shows %s as %s', (km, label) => expect(distanceLabel(km)).toBe(label));
