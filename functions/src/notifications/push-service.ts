import { Expo } from 'expo-server-sdk';
import pTimeout from 'p-timeout';

import { serviceKeys } from '../settings';

const DEADLINE = 10_000;

/** The SDK sets no deadline of its own. */
export const askPushService = <Answer>(request: (service: Expo) => Promise<Answer>): Promise<Answer> =>
  pTimeout(request(new Expo({ accessToken: serviceKeys().expoAccessToken })), { milliseconds: DEADLINE });
