import * as Notifications from 'expo-notifications';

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
