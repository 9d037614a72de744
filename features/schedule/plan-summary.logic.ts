import { totalMinutes } from '@/engine/classes';
import { totalPay } from '@/engine/pay';
import type { Run } from '@/engine/planner/runs';
import type { Job } from '@/features/jobs/job.collection';
import { describeTotals } from '@/features/pay/rate.logic';
import { text } from '@/localization';
import { decimalsOf } from '@/utils/currencies';
import type { Formats } from '@/utils/date-formats';
import { groupBy, unique } from '@/utils/lists';

const paidClassesOf = (runs: Run<Job>[]) =>
  runs.flatMap(({ job, classes }) => classes.map(({ minutes }) => ({ minutes, rate: job.rate })));

/** What runs give: on average a week or, for less than a class a week, in all. Money is rounded to whole units. */
export function summaryOfPlan(runs: Run<Job>[], weeks: number, formats: Formats) {
  const classes = paidClassesOf(runs);
  const isWeekly = classes.length >= weeks;
  const perWeek = Number((classes.length / weeks).toFixed(1));
  const totals = totalPay(classes);
  const weekly = totals.map(({ amount, currency }) => {
    const unit = 10 ** decimalsOf(currency);
    return { currency, amount: unit * Math.round(amount / weeks / unit) };
  });
  const unpriced = classes.filter(({ rate }) => !rate).length;
  const studios = unique(runs.map(({ job }) => job.studioId)).length;
  const money = describeTotals(isWeekly ? weekly : totals, formats);

  return {
    classes: isWeekly
      ? text.plan.classesAWeek(perWeek, formats.number(perWeek, Number.isInteger(perWeek) ? 0 : 1))
      : text.plan.classesInAll(classes.length, weeks),
    money: money && (isWeekly ? text.plan.moneyAWeek(money) : text.plan.moneyInAll(money)),
    detail: [
      text.plan.makeUp(
        classes.length,
        studios,
        text.common.duration(totalMinutes(classes)),
        isWeekly ? weeks : null,
      ),
      unpriced > 0 && text.plan.unpriced(unpriced),
    ]
      .filter(Boolean)
      .join(' '),
  };
}

/** By studio, the one with the most classes first, and then by job in the order of the week. */
export function runsByStudio(runs: Run<Job>[]) {
  const inOrder = [...runs].sort((a, b) => a.weekday - b.weekday);
  return [...groupBy(inOrder, ({ job }) => job.studioId).values()]
    .sort((a, b) => paidClassesOf(b).length - paidClassesOf(a).length)
    .map((ofStudio) => [...groupBy(ofStudio, ({ job }) => job)]);
}

export const describeEarnings = (runs: Run<Job>[], formats: Formats) => {
  const classes = paidClassesOf(runs);
  return [text.common.classes(classes.length), describeTotals(totalPay(classes), formats)]
    .filter(Boolean)
    .join(' · ');
};
