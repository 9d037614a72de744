import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushTargetSchema } from './notice.logic';

/** Decides which pushes show while the app is open. Without a handler, none does. */
export function showPushesWhen(isWanted: (data: unknown) => boolean) {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const wanted = isWanted(request.content.data);
      return {
        shouldShowBanner: wanted,
        shouldShowList: wanted,
        shouldPlaySound: wanted,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

export async function setIconBadge(count: number) {
  // On Android, a badge of 0 also empties the tray, unread news and all.
  const wouldLoseNews =
    Platform.OS === 'android' &&
    count === 0 &&
    (await Notifications.getPresentedNotificationsAsync()).length > 0;
  if (!wouldLoseNews) await Notifications.setBadgeCountAsync(count);
}

export async function clearMessagePushes() {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (pushTargetSchema.safeParse(request.content.data?.target).data?.kind === 'message')
      await Notifications.dismissNotificationAsync(request.identifier);
  }
}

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
