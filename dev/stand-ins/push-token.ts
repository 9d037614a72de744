import { newDocumentId } from '@/services/documents';

const TOKEN_KEY = 'device/standInToken';

export const isPushAllowed = async () => true;

/** Each browser makes up a token, to which the server sends through `push-service.ts`. */
export async function readPushToken() {
  const token = localStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${newDocumentId()}]`;
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

export const requestPushPermission = async () => {};
