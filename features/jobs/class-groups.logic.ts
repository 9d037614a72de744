import { normalize } from '@/engine/class-sets';
import type { ClassSet, Series } from '@/engine/classes';
import { dayNumber, earlier, later } from '@/utils/dates';
import { groupBy } from '@/utils/lists';

import { slotsOfGroups, type SlotGroup } from './slot-groups.logic';

/** Classes that one line can state exactly: these times on these days, from the first date to the last, but for some. */
export type ClassGroup = SlotGroup & Pick<Series, 'from' | 'to' | 'except'>;

export const classesOfGroup = ({ from, to, except, ...group }: ClassGroup): ClassSet =>
  slotsOfGroups([group]).map((slot) => ({ ...slot, from, to, except }));

const areWithinAWeek = (a: string | null, b: string | null) =>
  a && b ? Math.abs(dayNumber(a) - dayNumber(b)) < 7 : a === b;

/** Whether two weekdays can share a first and a last date without gaining a class. */
const runTogether = (a: ClassGroup, b: ClassGroup) =>
  areWithinAWeek(a.from, b.from) &&
  areWithinAWeek(a.to, b.to) &&
  a.minutes === b.minutes &&
  a.times.join() === b.times.join();

const joinGroups = (a: ClassGroup, b: ClassGroup): ClassGroup => ({
  ...a,
  days: [...a.days, ...b.days].sort(),
  from: earlier(a.from, b.from),
  to: a.to && b.to && later(a.to, b.to),
  except: [...a.except, ...b.except].sort(),
});

function groupsByWeekday(set: ClassSet) {
  const alike = groupBy(normalize(set), ({ from, to, except, minutes }) =>
    String([from, to, except, minutes]),
  );
  return [...alike.values()].flatMap((series) =>
    series
      .slice(0, 1)
      .map(({ day, at, ...shared }) => ({ ...shared, days: [day], times: series.map((one) => one.at) })),
  );
}

/** In the order of their first classes. Two sets have the same groups only if they have the same classes. */
export function groupsOfClasses(set: ClassSet): ClassGroup[] {
  const inOrder = groupsByWeekday(set).sort((a, b) => (a.from + a.times < b.from + b.times ? -1 : 1));
  const clusters: ClassGroup[][] = [];
  for (const group of inOrder) {
    const cluster = clusters.find((members) => members.every((member) => runTogether(member, group)));
    if (cluster) cluster.push(group);
    else clusters.push([group]);
  }
  return clusters.map((members) => members.reduce(joinGroups));
}
