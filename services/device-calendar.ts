import { getCalendars, getLocales } from 'expo-localization';

export function readDeviceCalendar() {
  const [calendar] = getCalendars();
  return {
    locale: getLocales()[0].languageTag,
    // Expo counts from Sunday, and the app from Monday.
    firstWeekday: (((calendar.firstWeekday ?? 2) + 5) % 7) + 1,
    uses24Hours: calendar.uses24hourClock ?? true,
    zone: calendar.timeZone ?? 'UTC',
  };
}
