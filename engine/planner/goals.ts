import { sumOf } from '@/utils/lists';

import { totalMinutes, type ClassTime } from '../classes';
import { payFor, type Rate } from '../pay';

export const GOALS = ['hours', 'pay', 'classes'] as const;

/** What she asks of a plan. Pay counts only in `currency`, and `classesAWeek` only for the goal `classes`. */
export type PlanWish = { goal: (typeof GOALS)[number]; currency: string | null; classesAWeek: number };

export const classLimitOf = ({ goal, classesAWeek }: PlanWish) =>
  goal === 'classes' ? classesAWeek : Infinity;

/** What some classes give towards her goal, and what breaks a tie. */
export function worthOf(classes: ClassTime[], rate: Rate | null, { goal, currency }: PlanWish) {
  const minutes = totalMinutes(classes);
  const pay = rate?.currency === currency ? sumOf(classes, (time) => payFor(rate, time.minutes)) : 0;

  if (goal === 'hours') return { value: minutes, tieBreak: pay };
  if (goal === 'pay') return { value: pay, tieBreak: minutes };
  return { value: classes.length, tieBreak: pay };
}
