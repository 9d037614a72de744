import { DAY, dayNumber, MINUTE, minuteOfDay } from '@/utils/dates';
import { overlaps } from '@/utils/intervals';
import { clockIn } from '@/utils/time-zones';

import type { CalendarDay, Entry, EntryKind } from './calendar.logic';

/** Classes of one kind that are drawn as one shape. `from` and `to` are minutes of the day. */
export type Stretch = { kind: EntryKind; from: number; to: number; entries: Entry[] };

const DAY_MINUTES = 24 * 60;
const BACK_TO_BACK_MINUTES = 15;
const SHORTEST_AXIS_HOURS = 6;
const LETTERS_A_LINE = 8;

/** A shorter class is drawn this long, so that its name has room. */
const SHORTEST_DRAWN_MINUTES = 30;

/** Joins the stretches of each group that come nearer than `slack` minutes. */
function joinNear(stretches: Stretch[], groupOf: (stretch: Stretch) => string, slack: number) {
  const latest = new Map<string, Stretch>();
  return stretches
    .sort((a, b) => a.from - b.from)
    .filter((stretch) => {
      const previous = latest.get(groupOf(stretch));
      if (!previous || stretch.from >= previous.to + slack) return latest.set(groupOf(stretch), stretch);
      previous.to = Math.max(previous.to, stretch.to);
      previous.entries.push(...stretch.entries);
      return false;
    });
}

export const stretchesOverlap = (a: Stretch, b: Stretch) => a.from < b.to && b.from < a.to;

/** The grid leaves to the day's list what she could not teach, and openings under something of hers. */
function isDrawn({ kind, time, obstacle }: Entry, hers: Entry[]) {
  return !obstacle && (kind !== 'opening' || !hers.some((other) => overlaps(time, other.time)));
}

/** One job's back-to-back classes merge, then whatever overlaps within a kind, so that thirty openings stay readable. */
export function stretchesOf({ date, zone, entries }: CalendarDay) {
  const hers = entries.filter(({ kind, obstacle }) => kind !== 'opening' && !obstacle);
  const single = entries
    .filter((entry) => isDrawn(entry, hers))
    .map((entry): Stretch => {
      const minute = (clockIn(zone ?? entry.zone).wall(entry.time.start) - dayNumber(date) * DAY) / MINUTE;
      const from = Math.min(Math.max(minute, 0), DAY_MINUTES - SHORTEST_DRAWN_MINUTES);
      const to = Math.min(from + Math.max(entry.time.minutes, SHORTEST_DRAWN_MINUTES), DAY_MINUTES);
      return { kind: entry.kind, from, to, entries: [entry] };
    });
  const ownerOf = ({ kind, entries: [first] }: Stretch) =>
    `${kind} ${first?.jobId} ${first?.party?.id} ${first?.title}`;
  return joinNear(joinNear(single, ownerOf, BACK_TO_BACK_MINUTES + 1), ({ kind }) => kind, 0);
}

/** The minutes in which a tap means this stretch: at least `least` if there is room, and never a neighbour's. */
export function targetOf(stretch: Stretch, all: Stretch[], least: number) {
  const reach = Math.max(0, least - (stretch.to - stretch.from)) / 2;
  const gapsBefore = all.filter(({ to }) => to <= stretch.from).map(({ to }) => (stretch.from - to) / 2);
  const gapsAfter = all.filter(({ from }) => from >= stretch.to).map(({ from }) => (from - stretch.to) / 2);
  return {
    from: stretch.from - Math.min(reach, ...gapsBefore),
    to: stretch.to + Math.min(reach, ...gapsAfter),
  };
}

/** The whole hours that a week's axis needs. Calendar events, which may run all night, do not stretch it. */
export function axisHours(days: CalendarDay[]) {
  const spans = days.flatMap((day) => [
    ...stretchesOf(day).filter(({ kind }) => kind !== 'event'),
    ...day.windows.map(({ from, to }) => ({ from: minuteOfDay(from), to: minuteOfDay(to) })),
  ]);
  const first = spans.length > 0 ? Math.floor(Math.min(...spans.map(({ from }) => from)) / 60) : 9;
  const last = Math.ceil(Math.max(0, ...spans.map(({ to }) => to)) / 60);
  const length = Math.max(last - first, SHORTEST_AXIS_HOURS);
  return Array.from({ length }, (_, index) => Math.min(first, 24 - length) + index);
}

/** A name without the words that every studio's has: "Spring Room" for "The Spring Room Pilates". */
export const shortName = (name: string) =>
  name
    .split(/\s+/)
    .filter((word) => !/^(the|pilates|studio)$/i.test(word))
    .join(' ') || name;

/** Breaks only between words, since a column is too narrow for a text's own wrapping. The last line takes the rest. */
export function linesOfName(name: string, maxLines: number) {
  const lines: string[] = [];
  for (const word of name.split(/\s+/)) {
    const joined = `${lines.at(-1)} ${word}`;
    const staysOnLine = lines.length > 0 && (lines.length >= maxLines || joined.length <= LETTERS_A_LINE);
    if (staysOnLine) lines.splice(-1, 1, joined);
    else lines.push(word);
  }
  return lines.slice(0, Math.max(0, maxLines));
}

/** Steady for an id, whoever else is on the grid. */
export const colourIndexOf = (id: string, count: number) =>
  [...id].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 65_521, 0) % count;
