import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { init } from '@sentry/react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import moment from 'moment-timezone';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DateTimeField } from '@/components/fields/DateTimeField';
import { clearMessagePushes, setIconBadge } from '@/features/notifications/push-device';
import { readPosition, requirePosition } from '@/features/places/position-source';
import { startCrashReports } from '@/services/crash-reports';
import { settings } from '@/services/settings';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 51.5, longitude: -0.1 } })),
}));

it('lets Android offer to turn location on only when she asked for it', async () => {
  await readPosition();
  await requirePosition();
  expect(
    Location.getCurrentPositionAsync.mock.calls.map(([options]) => options.mayShowUserSettingsDialog),
  ).toEqual([false, true]);
});

it('never empties Android’s tray with a badge of 0, and takes out only the pushes of messages', async () => {
  const push = (identifier: string, target: object) => ({
    request: { identifier, content: { data: { target } } },
  });
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    push('hire', { kind: 'stage', jobId: 'job' }),
    push('chat', { kind: 'message', senderId: 'north' }),
  ]);

  await setIconBadge(2);
  await setIconBadge(0);
  expect(Notifications.setBadgeCountAsync.mock.calls.flat()).toEqual(
    Platform.OS === 'android' ? [2] : [2, 0],
  );
  await clearMessagePushes();
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['chat']]);
});

it('starts Sentry so that no report can pass by the mask', () => {
  startCrashReports();
  expect(init).not.toHaveBeenCalled();

  settings.sentryDsn = 'https://key@example.com/1';
  startCrashReports();
  const [{ beforeSend, ...options }] = init.mock.lastCall;
  expect(beforeSend({ message: 'No maya@example.com', user: { id: 'maya' } })).toMatchObject({
    message: 'No [e-mail]',
    user: undefined,
  });
  expect(options).toMatchObject({
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    maxBreadcrumbs: 0,
  });
});

it.each(['00:00', '23:30'])(
  'opens the native picker on the stored date west of UTC, and takes one picked at %s',
  (time) => {
    const onChange = jest.fn();
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    render(
      <SafeAreaProvider>
        <DateTimeField mode="date" label="Date" value="2027-03-14" onChange={onChange} />
      </SafeAreaProvider>,
    );
    fireEvent.press(screen.getByRole('button'));

    const picker =
      Platform.OS === 'android' ? open.mock.lastCall[0] : screen.UNSAFE_getByType(DateTimePicker).props;
    const zone = picker.timeZoneName ?? 'Pacific/Honolulu';
    expect(moment.tz(picker.value, zone).format('YYYY-MM-DD')).toBe('2027-03-14');
    act(() => picker.onValueChange({}, moment.tz(`2027-03-20T${time}`, zone).toDate()));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
    expect(onChange).toHaveBeenCalledWith('2027-03-20');
  },
);
