import { Meter } from '@/components/primitives/Meter';
import { Words } from '@/components/primitives/Words';
import type { Diary } from '@/features/availability/diary.logic';
import { useFormats } from '@/features/dates/clock-store';
import { weekOf } from '@/features/dates/days.logic';
import { text } from '@/localization';

/** Hours taught in a Monday-to-Sunday week, against her cap. */
export function WeekLoad({ diary, date }: { diary: Diary; date: string }) {
  const formats = useFormats();
  const cap = diary.routine.weeklyCapMinutes;
  const minutes = diary.minutesInWeekOf(date);
  const label = text.schedule.load(
    text.common.duration(minutes),
    cap ? text.common.duration(cap) : null,
    formats.shortRange(weekOf(date)),
  );
  return cap ? (
    <Meter label={label} value={minutes} max={cap} />
  ) : (
    <Words kind="tag" color="quiet">
      {label}
    </Words>
  );
}
