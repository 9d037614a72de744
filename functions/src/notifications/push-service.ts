import { Expo } from 'expo-server-sdk';

import { serviceKeys } from '../settings';

export const pushService = () => new Expo({ accessToken: serviceKeys().expoAccessToken });
