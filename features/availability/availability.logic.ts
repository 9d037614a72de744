import { z } from 'zod';

import { DEFAULT_TRAVEL } from '@/engine/journeys';
import { isPinned, placeSchema, sameCity, type Place } from '@/features/places/place.logic';
import { defineCall } from '@/services/call.logic';
import { currencyOf } from '@/utils/currencies';
import { samePoint } from '@/utils/geo';
import { editSchema } from '@/utils/schemas';
import { isKnownZone } from '@/utils/time-zones';

import { availabilitySchema, type Availability } from './availability.collection';

export const DEFAULT_RADIUS_KM = 25;
const DEFAULT_GAP_MINUTES = 30;

export const blankAvailability = (home: Place): Availability => ({
  home,
  radiusKm: DEFAULT_RADIUS_KM,
  gapMinutes: DEFAULT_GAP_MINUTES,
  travel: DEFAULT_TRAVEL,
  minimumPay: null,
  weeklyCapMinutes: null,
  discoverable: true,
  alertCountries: [],
  hours: [],
  overrides: [],
  timeOff: [],
  trips: [],
  commitments: [],
});

/** The currency in which a plan counts her pay. */
export const ownCurrency = ({ minimumPay, home }: Availability) =>
  minimumPay?.currency ?? currencyOf(home.country);

/** A position of her own holds until her résumé names another city. */
export const isHomeIn = (city: Place, { home }: Availability) =>
  isPinned(home) ? sameCity(home, city) : samePoint(home, city);

/** What holds until she stores her own. Null without a home city in a zone that this build knows. */
export const defaultAvailability = (resume: { place: Place | null } | null | undefined) =>
  resume?.place && isKnownZone(resume.place.zone) ? blankAvailability(resume.place) : null;

/** `home` is for her first edit, when nothing is stored yet. The answer is what is now stored. */
export const saveAvailabilityCall = defineCall(
  'saveAvailability',
  z.object({ edit: editSchema(availabilitySchema), home: placeSchema }),
)<Availability>();
