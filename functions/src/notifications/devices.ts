import { createHash } from 'node:crypto';

import { ROLES } from '@/features/account/account.logic';
import { forgetDeviceCall, registerDeviceCall } from '@/features/notifications/preferences.logic';

import { handler, publicHandler } from '../calls';
import { db } from '../database';

// One document per token, so that signing in takes the device from whoever had it.
const deviceOf = (token: string) => db.doc(`pushTokens/${createHash('sha256').update(token).digest('hex')}`);

export const registerDevice = handler(registerDeviceCall, ROLES, async ({ token }, caller) => {
  await deviceOf(token).set({ token, userId: caller.id });
});

/** Holding the token is proof enough, which lets a phone that signed out offline finish later. */
export const forgetDevice = publicHandler(forgetDeviceCall, async ({ token }) => {
  await deviceOf(token).delete();
});
