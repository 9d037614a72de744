import { totalMinutes, type ClassTime } from '@/engine/classes';
import { totalPay } from '@/engine/pay';
import type { Role } from '@/features/account/account.logic';
import { otherSideOf } from '@/features/account/other-side.logic';
import { describeRate, describeTotals, type Pay } from '@/features/pay/rate.logic';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';
import type { DateRange } from '@/utils/dates';
import { fold } from '@/utils/fold';
import { byStart } from '@/utils/intervals';
import { groupBy } from '@/utils/lists';

import { paidClassesIn } from './agreed-pay.logic';
import type { Booking } from './booking.collection';

type PaidClass = ClassTime & Pay;

/** A month's booked classes with each studio or, for a studio, with each instructor. By name. */
export function statementOf(bookings: Booking[], month: DateRange, reader: Role, now: number) {
  const withClasses = bookings
    .map((booking) => ({ other: otherSideOf(booking, reader), classes: paidClassesIn(booking, month) }))
    .filter(({ classes }) => classes.length > 0);

  return [...groupBy(withClasses, ({ other }) => other.id)]
    .map(([id, ofOther]) => {
      const classes = ofOther.flatMap((one) => one.classes).sort(byStart);
      const name = ofOther[0]?.other.name ?? '';
      return { id, name, classes, toCome: classes.filter(({ start }) => start > now).length };
    })
    .sort((a, b) => (fold(a.name) < fold(b.name) ? -1 : 1));
}

export type StatementPart = ReturnType<typeof statementOf>[number];

/** Classes with no rate are counted beside the money, so that a total never looks more complete than it is. */
export function describeTotal(classes: PaidClass[], formats: Formats) {
  const unpriced = classes.filter(({ rate }) => !rate).length;
  return {
    work: `${text.common.classes(classes.length)} · ${text.common.duration(totalMinutes(classes))}`,
    money: describeTotals(totalPay(classes), formats),
    unpriced: unpriced > 0 ? text.pay.withoutRate(unpriced) : '',
  };
}

/** One line for each agreed pay, with the dates of its classes. */
export function linesOf(classes: PaidClass[], formats: Formats) {
  const byPay = groupBy(classes, ({ rate, payText }) =>
    rate ? describeRate(rate, formats) : text.statement.noRate(payText),
  );

  return [...byPay].map(([pay, paid]) => ({
    title: text.statement.line(
      text.common.classes(paid.length),
      pay,
      describeTotals(totalPay(paid), formats),
    ),
    detail: [...groupBy(paid, ({ date }) => date)]
      .map(
        ([date, times]) =>
          `${formats.day(date)}: ${times.map(({ at, minutes }) => formats.span(at, minutes)).join(', ')}`,
      )
      .join('\n'),
  }));
}

/** The statement as it is shared. */
export function statementText(heading: string, parts: StatementPart[], formats: Formats) {
  const totalLine = (classes: PaidClass[]) =>
    text.statement.total(Object.values(describeTotal(classes, formats)).filter(Boolean).join(' · '));
  const sections = parts.map(({ name, classes, toCome }) => [
    name,
    ...linesOf(classes, formats).flatMap(({ title, detail }) => [title, detail]),
    totalLine(classes),
    ...(toCome > 0 ? [text.statement.toCome(toCome)] : []),
  ]);
  const overall =
    parts.length > 1 ? [[text.statement.everyone, totalLine(parts.flatMap(({ classes }) => classes))]] : [];

  return [[heading], ...sections, ...overall, [text.statement.notAnInvoice]]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
