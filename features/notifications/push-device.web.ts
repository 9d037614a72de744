import { newDocumentId } from '@/services/documents';
import { settings } from '@/services/settings';

// Expo's push service does not reach browsers. Under the emulators, each one makes up a token for the stand-in.
const TOKEN_KEY = 'device/standInToken';

export const requestPushPermission = async () => {};
export const isPushAllowed = async () => settings.emulators !== undefined;
export const clearDeliveredPushes = async () => {};
export const onPushTapped = () => () => {};

export async function readPushToken() {
  const token = localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${newDocumentId()}]`;
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

export const setIconBadge = async (count: number) => navigator.setAppBadge?.(count);
