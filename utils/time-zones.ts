import moment from 'moment-timezone/moment-timezone';

import zoneTable from './data/zones.json';
import { dateOfDay, DAY, MINUTE } from './dates';
import { memo } from './memo';

// The library's own table spans centuries, and is ten times the size.
moment.tz.load(zoneTable);

export const guessZone = () => moment.tz.guess();
// Looking a name up in moment itself throws for one such as "constructor".
const ZONE_NAMES = new Set(moment.tz.names().map((name) => name.toLowerCase()));

export const isKnownZone = (zone: string) => ZONE_NAMES.has(zone.toLowerCase());

/** Searches the zone's offset table once per day, and again only on a day when the clocks change. */
function offsetsByDay(lookUp: (time: number) => number) {
  const steadyOffset = memo((day: number) => {
    const offset = lookUp(day * DAY);
    return offset === lookUp((day + 1) * DAY) ? offset : null;
  });
  return (day: number, time: number) => (steadyOffset(day) ?? lookUp(time)) * MINUTE;
}

/** Converts between a zone's wall clock and instants, in milliseconds. */
export const clockIn = memo((name: string) => {
  const zone = moment.tz.zone(name);
  if (!zone) throw new Error(`Unknown time zone: ${name}`);
  const offsetOfWallTime = offsetsByDay((wall) => zone.parse(wall));
  const offsetOfInstant = offsetsByDay((instant) => zone.utcOffset(instant));
  return {
    /** A skipped time moves forward by the gap, and a repeated one means the first. */
    instant(day: number, minute: number) {
      const wall = day * DAY + minute * MINUTE;
      return wall + offsetOfWallTime(day, wall);
    },
    wall: (instant: number) => instant - offsetOfInstant(Math.floor(instant / DAY), instant),
  };
});

export const dateIn = (zone: string, instant: number) =>
  dateOfDay(Math.floor(clockIn(zone).wall(instant) / DAY));

/** The day numbers, in UTC, on which a zone's clocks change. */
export const clockChangeDays = memo((name: string) =>
  (moment.tz.zone(name)?.untils ?? []).filter(Number.isFinite).map((instant) => Math.floor(instant / DAY)),
);
