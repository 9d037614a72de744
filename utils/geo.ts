export const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;

export type Point = { lat: number; lng: number };
export type ZonedPoint = Point & { zone: string };
export type Circle = { centre: Point; radiusKm: number };

export const samePoint = (a: Point, b: Point) => a.lat === b.lat && a.lng === b.lng;

export function distanceKm(a: Point, b: Point) {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const isInside = (point: Point, circle: Circle | null) =>
  !circle || distanceKm(circle.centre, point) <= circle.radiusKm;
