import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

Object.assign(globalThis, globalThis.nodeGlobals);
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${picker}Picker`] = {};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

jest.mock('expo-calendar', () => jest.requireActual('@/dev/stand-ins/expo-calendar'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      extra: { ...jest.requireActual('@/app.config').default.extra, eas: { projectId: 'test' } },
    },
  },
}));

jest.mock('expo-notifications', () => {
  const permission = { granted: false, canAskAgain: true };
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: jest.fn(async () => Object.assign(permission, { granted: true })),
    getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[jest]' }),
    setBadgeCountAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
    dismissNotificationAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(async () => []),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  };
});
