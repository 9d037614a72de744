import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { readDeviceCalendar } from '@/services/device-calendar';
import { createFormats } from '@/utils/date-formats';
import { MINUTE } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

const readDevice = () => ({ now: Date.now(), formats: createFormats(readDeviceCalendar()) });

const useClock = create(readDevice);

/** The time, to the minute. */
export const useNow = () => useClock((clock) => clock.now);
export const useToday = () => useClock((clock) => dateIn(clock.formats.zone, clock.now));
export const useFormats = () => useClock((clock) => clock.formats);

export const phoneZone = () => useClock.getState().formats.zone;

/** Timers stop in the background, where the zone or the clock style may also change. */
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
