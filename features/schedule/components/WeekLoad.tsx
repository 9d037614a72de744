import { Meter } from '@/components/primitives/Meter';
import { Words } from '@/components/primitives/Words';
import type { Diary } from '@/features/availability/diary.logic';
import { useFormats } from '@/features/dates/clock-store';
import { inRange, weekOf } from '@/features/dates/days.logic';
import { type ClassTime, totalMinutes } from '@/features/timetable/classes.logic';
import { text } from '@/localization';

/** Hours taught in a Monday-to-Sunday week, against her cap. */
export function WeekLoad({
  diary,
  date,
  planned = [],
}: {
  diary: Diary;
  date: string;
  planned?: ClassTime[];
}) {
  const formats = useFormats();
  const cap = diary.routine.weeklyCapMinutes;
  const booked = diary.minutesInWeekOf(date);
  const added = totalMinutes(planned.filter((time) => inRange(time.date, weekOf(date))));
  const label = text.schedule.load(
    text.common.duration(booked),
    added > 0 ? text.common.duration(added) : null,
    cap ? text.common.duration(cap) : null,
    formats.shortRange(weekOf(date)),
  );
  return cap ? (
    <Meter label={label} value={booked + added} max={cap} />
  ) : (
    <Words kind="tag" color="quiet">
      {label}
    </Words>
  );
}
