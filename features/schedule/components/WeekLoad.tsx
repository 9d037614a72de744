import { AppText } from '@/components/primitives/AppText';
import { Meter } from '@/components/primitives/Meter';
import { type ClassTime, totalMinutes } from '@/engine/classes';
import type { Schedule } from '@/engine/schedule';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { addDays, type DateRange, earlier, inRange, weekOf } from '@/utils/dates';

type Props = { schedule: Schedule; shown: DateRange; planned?: ClassTime[] };

/** Hours against her cap, for the Monday-to-Sunday week that holds most of the dates shown. */
export function WeekLoad({ schedule, shown, planned = [] }: Props) {
  const formats = useFormats();
  const { duration } = text.common;
  const week = weekOf(earlier(addDays(shown.from, 3), shown.to));
  const cap = schedule.availability.weeklyCapMinutes;
  const booked = schedule.minutesInWeekOf(week.from);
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
    <AppText kind="tag" color="quiet">
      {label}
    </AppText>
  );
}
