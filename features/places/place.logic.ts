import { z } from 'zod';

import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';
import { zoneSchema } from '@/utils/date-schemas';
import { distanceKm } from '@/utils/geo';
import { reason, textSchema } from '@/utils/schemas';

import { countryName } from './areas.logic';

export const RADII_KM = [10, 25, 50, 100];

export const placeSchema = z.object({
  city: textSchema(1, 120),
  country: z.string().regex(/^[A-Z]{2}$/),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  zone: zoneSchema,
});

/** For places that are only shown and measured to, whatever their zone. */
export const storedPlaceSchema = placeSchema.extend({
  city: z.string(),
  country: z.string(),
  zone: z.string(),
});

/** For forms, where no city is chosen at first. */
export const chosenPlaceSchema = placeSchema
  .nullable()
  .refine((place) => place !== null, reason('chooseCity'));

export type Place = z.infer<typeof placeSchema>;

export const POSITION_SOURCES = ['centre', 'phone', 'pasted'] as const;
export type PositionSource = (typeof POSITION_SOURCES)[number];

/** A city, with a position in it. One stored before positions had a source has none. */
export const pinnedPlaceSchema = placeSchema.extend({ positionFrom: z.enum(POSITION_SOURCES).nullish() });
export type PinnedPlace = z.infer<typeof pinnedPlaceSchema>;
export const storedPositionSourceSchema = z.enum(POSITION_SOURCES).nullable().catch(null).optional();

/** Further than this from its centre, a position is not in a city. */
export const CITY_RADIUS_KM = 60;

export const sameCity = (a: Place, b: Place) =>
  a.city === b.city && a.country === b.country && a.zone === b.zone && distanceKm(a, b) <= 2 * CITY_RADIUS_KM;

export const atCentreOf = (city: Place): PinnedPlace => ({ ...placeOf(city), positionFrom: 'centre' });

export const isPinned = ({ positionFrom }: PinnedPlace) =>
  positionFrom === 'phone' || positionFrom === 'pasted';

export const placeOf = ({ city, country, lat, lng, zone }: Place): Place => ({
  city,
  country,
  lat,
  lng,
  zone,
});

export function distanceLabel(km: number, formats: Formats) {
  return text.places.km(formats.number(km, Number(km.toFixed(1)) < 10 ? 1 : 0));
}

export const placeLabel = (place: Pick<Place, 'city' | 'country'>) =>
  `${place.city}, ${countryName(place.country)}`;
