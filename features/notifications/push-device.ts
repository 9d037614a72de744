import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { text } from '@/localization';

import { PUSH_CHANNEL } from './preferences.logic';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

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

export const setIconBadge = async (count: number) => void (await Notifications.setBadgeCountAsync(count));

export const clearDeliveredPushes = () => Notifications.dismissAllNotificationsAsync();

/** Reports the tap that started the app, and each later one. */
export function onPushTapped(listener: (data: unknown) => void) {
  function report(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
