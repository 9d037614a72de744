import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { text } from '@/localization';

import { PUSH_CHANNEL } from './push.logic';

export async function requestPushPermission() {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
      name: text.notices.channel,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if ((await Notifications.getPermissionsAsync()).canAskAgain) await Notifications.requestPermissionsAsync();
}

export const isPushAllowed = async () => (await Notifications.getPermissionsAsync()).granted;

/** A demo build has no Expo project, and so no token. */
export const readPushToken = async () =>
  Constants.expoConfig?.extra?.eas?.projectId ? (await Notifications.getExpoPushTokenAsync()).data : null;
