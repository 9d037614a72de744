import { Expo } from 'expo-server-sdk';

import { serviceKeys, underEmulators } from '../settings';

export function pushService() {
  if (underEmulators() && !process.env.EXPO_BASE_URL) {
    throw new Error('Under the emulators, EXPO_BASE_URL must name a stand-in for the push service.');
  }
  return new Expo({ accessToken: serviceKeys().expoAccessToken });
}
