import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { withDeadline } from '@/services/deadline';
import { Refusal } from '@/services/failure.logic';
import { MINUTE } from '@/utils/dates';
import type { Point } from '@/utils/geo';

const RECENT_ENOUGH = 10 * MINUTE;
const LONGEST_WAIT = 8000;

/** Asks for permission if need be. */
export async function requirePosition() {
  if (!(await requestForegroundPermissionsAsync()).granted) throw new Refusal('locationDenied');
  const position = await readPosition({ sheAsked: true });
  if (!position) throw new Refusal('noPosition');
  return position;
}

/** Null without permission, or when the phone cannot tell in time. Rounded to about 100 metres.
 * Android offers to turn location on only if `sheAsked`, since declining refocuses the app, which would ask again.
 */
export async function readPosition({ sheAsked = false } = {}): Promise<Point | null> {
  try {
    if (!(await getForegroundPermissionsAsync()).granted) return null;
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: RECENT_ENOUGH })) ??
      (await withDeadline(
        getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: sheAsked }),
        LONGEST_WAIT,
      ));
    return { lat: Number(coords.latitude.toFixed(3)), lng: Number(coords.longitude.toFixed(3)) };
  } catch {
    return null;
  }
}
