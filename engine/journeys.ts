import { distanceKm, type Point } from '@/utils/geo';

export const TRAVEL_MODES = ['walk', 'bike', 'transit', 'drive'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** The quickest, which rules out the least. */
export const DEFAULT_TRAVEL: TravelMode = 'drive';

/** Minutes for each km of a straight line. Motors gain speed once out of town. */
const PACES = {
  walk: { inTown: 15, beyond: 15 },
  bike: { inTown: 5, beyond: 5 },
  transit: { inTown: 4, beyond: 1.5 },
  drive: { inTown: 3, beyond: 1 },
};
const TOWN_KM = 10;
export const SAME_SITE_KM = 0.2;
const LONGEST_JOURNEY_MINUTES = 240;

/** Whose class it is, and where, as far as these are known. */
export type Stop = { studioId: string | null; point: Point | null };

type Traveller = { gapMinutes: number; travel: TravelMode };

export function journeyMinutes(km: number, travel: TravelMode) {
  const { inTown, beyond } = PACES[travel];
  const minutes = inTown * Math.min(km, TOWN_KM) + beyond * Math.max(0, km - TOWN_KM);
  return Math.min(minutes, LONGEST_JOURNEY_MINUTES);
}

/** The time that she needs between two classes, for fit, the plan and hiring alike. */
export function minutesNeeded(a: Stop, b: Stop, { gapMinutes, travel }: Traveller) {
  const km = a.point && b.point ? distanceKm(a.point, b.point) : 0;
  if (a.studioId !== null && a.studioId === b.studioId && km <= SAME_SITE_KM) return 0;
  return Math.max(gapMinutes, journeyMinutes(km, travel));
}

export const mostMinutesNeeded = ({ gapMinutes }: Traveller) => Math.max(gapMinutes, LONGEST_JOURNEY_MINUTES);
