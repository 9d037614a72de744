import * as Notifications from 'expo-notifications';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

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
