import type { ClassTime } from '@/engine/classes';
import { journeyMinutes, SAME_SITE_KM, type TravelMode } from '@/engine/journeys';
import { payFor } from '@/engine/pay';
import { MINUTE } from '@/utils/dates';
import { distanceKm } from '@/utils/geo';
import { byStart } from '@/utils/intervals';
import { sumOf } from '@/utils/lists';

import type { Entry } from './calendar.logic';

/** One job's classes that follow one another. */
export type AgendaRow = Entry & { id: string; times: ClassTime[]; end: number };

export type AgendaItem = { id: string } & (
  | { type: 'row'; row: AgendaRow }
  | { type: 'openings'; rows: AgendaRow[] }
  | { type: 'journey'; minutes: number; available: number; to: string }
);

const LONGEST_BREAK_IN_A_ROW = 30 * MINUTE;

/** In the order of their first classes. */
export function rowsOf(entries: Entry[]) {
  const rows: AgendaRow[] = [];
  const latest = new Map<string, AgendaRow>();
  for (const entry of [...entries].sort((a, b) => byStart(a.time, b.time))) {
    const { kind, jobId, title, party, isUnderpaid, obstacle, terms, time } = entry;
    const key = JSON.stringify([
      kind,
      jobId,
      title,
      party?.id,
      isUnderpaid,
      obstacle,
      terms?.rate,
      terms?.payText,
    ]);
    const row = latest.get(key);

    if (row && time.start - row.end <= LONGEST_BREAK_IN_A_ROW) {
      row.times.push(time);
      row.end = Math.max(row.end, time.end);
    } else {
      const first = { ...entry, id: `${key} ${time.start}`, times: [time], end: time.end };
      latest.set(key, first);
      rows.push(first);
    }
  }
  return rows;
}

function journeyBetween(before: AgendaRow | undefined, next: AgendaRow, travel: TravelMode): AgendaItem[] {
  const [from, to] = [before?.stop?.point, next.stop?.point];
  if (!before || !from || !to || distanceKm(from, to) <= SAME_SITE_KM) return [];
  const minutes = Math.ceil(journeyMinutes(distanceKm(from, to), travel));
  const available = Math.max(0, next.time.start - before.end) / MINUTE;
  const name = next.terms?.siteName || next.party?.name || next.title;
  return [{ id: `to ${next.id}`, type: 'journey', minutes, available, to: name }];
}

/** A day in time order: the openings of each gap together, and the journey before each class that needs one. */
export function agendaOf(entries: Entry[], travel?: TravelMode) {
  const items: AgendaItem[] = [];
  let lastClass: AgendaRow | undefined;

  for (const row of rowsOf(entries)) {
    const previous = items.at(-1);
    if (row.kind === 'opening') {
      if (previous?.type === 'openings') previous.rows.push(row);
      else items.push({ id: row.id, type: 'openings', rows: [row] });
      continue;
    }
    if (row.stop && travel) items.push(...journeyBetween(lastClass, row, travel));
    if (row.stop) lastClass = row;
    items.push({ id: row.id, type: 'row', row });
  }
  return items;
}

const payOfRow = ({ terms, times, isUnderpaid }: AgendaRow) =>
  isUnderpaid ? -1 : sumOf(times, ({ minutes }) => (terms?.rate ? payFor(terms.rate, minutes) : 0));

/** The best paid of a gap's openings, and of those the nearest, still in time order. */
export function bestOpenings(rows: AgendaRow[], count: number) {
  const best = [...rows]
    .sort((a, b) => payOfRow(b) - payOfRow(a) || (a.km ?? 0) - (b.km ?? 0))
    .slice(0, count);
  return rows.filter((row) => best.includes(row));
}
