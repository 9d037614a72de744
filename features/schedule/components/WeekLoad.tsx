import { AppText } from '@/components/primitives/AppText';
import { Meter } from '@/components/primitives/Meter';
import { classesIn, totalMinutes, type ClassTime } from '@/engine/classes';
import type { Schedule } from '@/engine/schedule';
import type { Offer } from '@/features/hiring/standing.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { addDays, earlier, inRange, weekOf, type DateRange } from '@/utils/dates';

type Props = { schedule: Schedule; offers: Offer[]; shown: DateRange; planned?: ClassTime[] };

/** Hours against her cap, for the Monday-to-Sunday week that holds most of the dates shown. */
export function WeekLoad({ schedule, offers, shown, planned = [] }: Props) {
  const formats = useFormats();
  const { duration } = text.common;
  const week = weekOf(earlier(addDays(shown.from, 3), shown.to));
  const cap = schedule.availability.weeklyCapMinutes;
  const booked = schedule.minutesInWeekOf(week.from);
  const added = totalMinutes(planned.filter(({ date }) => inRange(date, week)));
  const offered = totalMinutes(offers.flatMap(({ classes, zone }) => classesIn(classes, zone, week)));
  const ifAny = (minutes: number | null) => (minutes ? duration(minutes) : null);
  const load = text.schedule.load({
    booked: duration(booked),
    offered: ifAny(offered),
    planned: ifAny(added),
    cap: ifAny(cap),
  });
  const label =
    week.from === shown.from && week.to === shown.to ? load : `${load} · ${formats.shortRange(week)}`;
  return cap ? (
    <Meter label={label} value={booked + offered + added} max={cap} />
  ) : (
    <AppText kind="tag" color="quiet">
      {label}
    </AppText>
  );
}
