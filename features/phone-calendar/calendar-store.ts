import { create } from 'zustand';

import type { FailureReason } from '@/localization/en/failures';
import { createAccountStore } from '@/services/account-storage';
import type { Interval } from '@/utils/intervals';

import type { PhoneEvent, ReadingWindow } from './events.logic';

/** This phone's choices. With no `phoneId`, it is not connected. */
export type CalendarChoices = { phoneId: string | null; countedIds: string[]; targetId: string | null };

export const NOT_CONNECTED = { phoneId: null, countedIds: [], targetId: null, readAt: null };

export const useCalendarChoices = createAccountStore<CalendarChoices & { readAt: number | null }>(
  'calendar',
  NOT_CONNECTED,
);

export type Reading = { events: PhoneEvent[]; busy: Interval[]; window: ReadingWindow };

/** The last reading, if it worked, and what went wrong. Titles are kept in memory only. */
export const useLastReading = create(() => ({
  reading: null as Reading | null,
  problem: null as FailureReason | null,
}));
