import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import { text } from '@/localization';
import { withDeadline } from '@/services/deadline';
import { readDeviceCalendar } from '@/services/device-calendar';
import { callServer } from '@/services/server-calls';

import { readPushToken } from './push-token';
import { forgetDeviceCall, registerDeviceCall } from './push.logic';

const REGISTERED_KEY = 'device/pushToken';

// In order, so that a late sign-out cannot undo the next account's sign-in.
const inOrder = pLimit(1);

export const registerDevice = () =>
  inOrder(async () => {
    const token = await withDeadline(readPushToken());
    if (!token) return;
    await AsyncStorage.setItem(REGISTERED_KEY, token);
    await callServer(registerDeviceCall, { token, calendar: readDeviceCalendar(), language: text.language });
  });

export const forgetDevice = () =>
  inOrder(async () => {
    const token = await AsyncStorage.getItem(REGISTERED_KEY);
    if (!token) return;
    await callServer(forgetDeviceCall, { token });
    await AsyncStorage.removeItem(REGISTERED_KEY);
  });
