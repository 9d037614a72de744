export const PAY_UNITS = ['class', 'hour'] as const;

/** `amount` is in whole minor units of an ISO 4217 currency. */
export type Money = { amount: number; currency: string };
export type Rate = Money & { per: (typeof PAY_UNITS)[number] };

export const payFor = ({ amount, per }: Rate, minutes: number) =>
  per === 'class' ? amount : Math.round((amount * minutes) / 60);

/** Currencies are never converted, so a rate in another one is never underpaid. */
export const isUnderpaid = (rate: Rate | null, minutes: number, minimum: Rate | null) =>
  rate !== null && rate.currency === minimum?.currency && payFor(rate, minutes) < payFor(minimum, minutes);

/** Whether a class is sure to pay at least what it did. A rate cannot be compared with pay that was only in words. */
export const keepsRate = (rate: Rate | null, minutes: number, earlier: Rate | null) =>
  rate?.currency === earlier?.currency && !isUnderpaid(rate, minutes, earlier);

/** One total for each currency, in the order of their codes. Classes with no rate are left out. */
export function totalPay(classes: { rate: Rate | null; minutes: number }[]): Money[] {
  const totals = new Map<string, number>();
  for (const { rate, minutes } of classes) {
    if (rate) totals.set(rate.currency, (totals.get(rate.currency) ?? 0) + payFor(rate, minutes));
  }
  return [...totals].sort().map(([currency, amount]) => ({ currency, amount }));
}
