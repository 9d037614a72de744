import { Meter } from '@/components/primitives/Meter';
import { Words } from '@/components/primitives/Words';
import type { Diary } from '@/features/availability/diary.logic';
import { useFormats } from '@/features/dates/clock-store';
import { addDays, type DateRange, earlier, inRange, weekOf } from '@/features/dates/days.logic';
import { type ClassTime, totalMinutes } from '@/features/timetable/classes.logic';
import { text } from '@/localization';

type Props = { diary: Diary; shown: DateRange; planned?: ClassTime[] };

/** Hours against her cap, for the Monday-to-Sunday week that holds most of the dates shown. */
export function WeekLoad({ diary, shown, planned = [] }: Props) {
  const formats = useFormats();
  const { duration } = text.common;
  const week = weekOf(earlier(addDays(shown.from, 3), shown.to));
  const cap = diary.routine.weeklyCapMinutes;
  const booked = diary.minutesInWeekOf(week.from);
  const added = totalMinutes(planned.filter(({ date }) => inRange(date, week)));
  const load = text.schedule.load(
    duration(booked),
    added > 0 ? duration(added) : null,
    cap ? duration(cap) : null,
  );
  const label =
    week.from === shown.from && week.to === shown.to ? load : `${load} · ${formats.shortRange(week)}`;
  return cap ? (
    <Meter label={label} value={booked + added} max={cap} />
  ) : (
    <Words kind="tag" color="quiet">
      {label}
    </Words>
  );
}
