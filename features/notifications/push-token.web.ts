// Expo's push service does not reach browsers.
export const isPushAllowed = async () => false;
export const readPushToken = async () => null;
export const requestPushPermission = async () => {};
