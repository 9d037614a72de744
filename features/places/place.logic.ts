import { z } from 'zod';

import { zoneSchema } from '@/features/dates/date-schemas.logic';
import { reason, textSchema } from '@/features/validation/rules.logic';
import { text } from '@/localization';

import countries from './data/countries.json';

export const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;
export const RADII_KM = [10, 25, 50, 100];

export const placeSchema = z.object({
  city: textSchema(1, 120),
  country: z.string().regex(/^[A-Z]{2}$/),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  zone: zoneSchema,
});

/** For forms, where no city is chosen at first. */
export const chosenPlaceSchema = placeSchema
  .nullable()
  .refine((place) => place !== null, reason('chooseCity'));

export type Place = z.infer<typeof placeSchema>;
export type Point = Pick<Place, 'lat' | 'lng'>;
export type ZonedPoint = Point & Pick<Place, 'zone'>;

export const placeOf = ({ city, country, lat, lng, zone }: Place): Place => ({
  city,
  country,
  lat,
  lng,
  zone,
});

export const samePoint = (a: Point, b: Point) => a.lat === b.lat && a.lng === b.lng;

export function distanceKm(a: Point, b: Point) {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function distanceLabel(km: number) {
  const tenths = km.toFixed(1);
  return text.places.km(Number(tenths) < 10 ? tenths : Math.round(km));
}

export const COUNTRY_NAMES: Record<string, string> = countries;

export const countryName = (code: string) => COUNTRY_NAMES[code] ?? code;

export const placeLabel = (place: Pick<Place, 'city' | 'country'>) =>
  `${place.city}, ${countryName(place.country)}`;
