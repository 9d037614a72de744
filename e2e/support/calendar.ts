import { CALENDAR_KEY, type CalendarState } from '@/dev/sample/calendar';

import { Phone } from './phone';

/** What the stand-in for the phone's calendar holds. */
export const calendarOf = async ({ page }: Phone): Promise<CalendarState> =>
  JSON.parse((await page.evaluate((key) => localStorage.getItem(key), CALENDAR_KEY)) ?? 'null');

export const setCalendar = ({ page }: Phone, state: CalendarState) =>
  page.evaluate(
    ([key = '', value = '']) => localStorage.setItem(key, value),
    [CALENDAR_KEY, JSON.stringify(state)],
  );

export const changeCalendar = async (phone: Phone, changes: Partial<CalendarState>) =>
  setCalendar(phone, { ...(await calendarOf(phone)), ...changes });

/** As when the app comes back to the front. */
export const leaveAndReturn = ({ page }: Phone) =>
  page.evaluate(`(async () => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
      await new Promise((resume) => setTimeout(resume, 100));
    }
  })()`);
