type LocaleWithWeek = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

// In browsers, expo-localization reports neither the week start nor the clock.
export function readDeviceCalendar() {
  const { locale, hour12, timeZone } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    locale,
    firstWeekday: (new Intl.Locale(locale) as LocaleWithWeek).getWeekInfo?.().firstDay ?? 1,
    uses24Hours: !hour12,
    zone: timeZone,
  };
}
