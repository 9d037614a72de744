import { BUSY_MONTHS } from '@/features/availability/busy-times.logic';
import { Refusal } from '@/services/failure.logic';
import { addDays, addMonths, dayNumber, MINUTE, type DateRange } from '@/utils/dates';
import { intersectIntervals, joinIntervals, type Interval } from '@/utils/intervals';
import { clockIn, dateIn } from '@/utils/time-zones';

export const MAX_EVENTS = 10_000;

/** The part of an event, as expo-calendar gives it, that decides whether she is busy. */
type RawEvent = {
  startDate: string | Date;
  endDate: string | Date;
  allDay: boolean;
  availability?: string | null;
  status?: string | null;
  title?: string | null;
};

/** `days` is set for an all-day event, the only kind that is kept when it is not busy. */
export type PhoneEvent = Interval & { title: string; isBusy: boolean; days: DateRange | null };

const midnightOf = (date: string, zone: string) => clockIn(zone).instant(dayNumber(date), 0);

/** Android dates an all-day event by UTC midnights, and iOS from local midnight to the last second. */
function daysOf(start: number, end: number, platform: string, zone: string): DateRange {
  const datedIn = platform === 'android' ? 'UTC' : zone;
  return { from: dateIn(datedIn, start), to: dateIn(datedIn, Math.max(start, end - 1)) };
}

/** Null for an event that neither makes her busy nor is worth showing. `zone` is the phone's. */
export function phoneEventOf(raw: RawEvent, platform: string, zone: string): PhoneEvent | null {
  const { allDay, availability, status } = raw;
  if (status === 'canceled' || (!allDay && availability === 'free')) return null;

  const [start, end] = [new Date(raw.startDate).getTime(), new Date(raw.endDate).getTime()];
  if (Number.isNaN(start + end)) throw new Refusal('calendarUnreadable');
  const title = raw.title ?? '';

  if (allDay) {
    const days = daysOf(start, end, platform, zone);
    const isBusy = availability === 'busy' || availability === 'unavailable';
    return {
      start: midnightOf(days.from, zone),
      end: midnightOf(addDays(days.to, 1), zone),
      title,
      isBusy,
      days,
    };
  }
  if (end <= start) return null;
  const span = { start: MINUTE * Math.floor(start / MINUTE), end: MINUTE * Math.ceil(end / MINUTE) };
  return { ...span, title, isBusy: true, days: null };
}

/** All that ever leaves the phone. */
export const busySpansOf = (events: PhoneEvent[]) => joinIntervals(events.filter(({ isBusy }) => isBusy));

/** From the start of today to the end of the day six months on. */
export function readingWindow(zone: string, now: number) {
  const today = dateIn(zone, now);
  const lastDate = addMonths(today, BUSY_MONTHS);
  return { start: midnightOf(today, zone), end: midnightOf(addDays(lastDate, 1), zone), lastDate };
}
export type ReadingWindow = ReturnType<typeof readingWindow>;

export const spansWithin = (spans: Interval[], window: Interval) => intersectIntervals(spans, [window]);

/** Days that have passed are no change. */
export const differFromStored = (spans: Interval[], stored: Interval[], window: Interval) =>
  JSON.stringify(spans) !== JSON.stringify(spansWithin(stored, window));
