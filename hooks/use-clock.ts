import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { setLanguage } from '@/localization';
import { readDeviceCalendar } from '@/services/device-calendar';
import { currentLanguage, useLanguageChoice } from '@/services/language-store';
import { createFormats } from '@/utils/date-formats';
import { MINUTE } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

function readDevice() {
  const language = currentLanguage();
  setLanguage(language);
  return { now: Date.now(), language, formats: createFormats(readDeviceCalendar()) };
}

const useClock = create(readDevice);
useLanguageChoice.subscribe(() => useClock.setState(readDevice()));

/** The time, to the minute. */
export const useNow = () => useClock((clock) => clock.now);
export const useToday = () => useClock((clock) => dateIn(clock.formats.zone, clock.now));
export const useFormats = () => useClock((clock) => clock.formats);

export const useLanguage = () => useClock((clock) => clock.language);

export const phoneZone = () => useClock.getState().formats.zone;

/** Timers stop in the background, where the language, the zone or the clock style may also change. */
export function useRunningClock() {
  useEffect(() => {
    const timer = setInterval(() => useClock.setState({ now: Date.now() }), MINUTE);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') useClock.setState(readDevice());
    });
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);
}
