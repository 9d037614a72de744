import { expect, it } from 'vitest';

import { distanceKm } from '@/utils/geo';

import { parseCoordinates } from './coordinates.logic';

it.each([
  '51.5072, -0.1276',
  ' (51.5072,-0.1276) ',
  '51.5072 −0.1276',
  '51,5072, -0,1276',
  '51,5072; -0,1276',
  '51.5072° N, 0.1276° W',
  '51,5072° N 0,1276° W',
  '0.1276W 51.5072N',
  'N 51.5072 W 0.1276',
  '51°30\'25.9"N 0°07\'39.4"W',
  '51°30′25.9″N, 0°07′39.4″W',
  'geo:51.5072,-0.1276?z=17',
  'https://maps.apple.com/?ll=51.5072%2C-0.1276',
  'https://www.google.com/maps/@51.5072,-0.1276,17z',
  'https://www.google.com/maps/place/Studio/@51.4,-0.2,12z/data=!3d51.5072!4d-0.1276',
])('reads %s', (pasted) => {
  expect(distanceKm(parseCoordinates(pasted)!, { lat: 51.5072, lng: -0.1276 })).toBeLessThan(0.01);
});

it.each([
  '',
  '51,5',
  '51.5072',
  '12 High Street',
  '91.0, 0.5',
  '51.5, 181.0',
  'https://maps.app.goo.gl/abc',
  '1.5, '.repeat(5000),
])('refuses what is no position (%#)', (pasted) => expect(parseCoordinates(pasted)).toBeNull());
