import { z } from 'zod';

import { PAY_UNITS, type Money, type Rate } from '@/engine/pay';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';
import { reason } from '@/utils/schemas';

/** In minor units. High enough for the weakest currencies. */
const MAX_AMOUNT = 100_000_000_000;

const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const rateSchema = z.strictObject({
  amount: z.int(reason('amount')).min(1, reason('amount')).max(MAX_AMOUNT, reason('amountTooLarge')),
  currency: currencySchema,
  per: z.enum(PAY_UNITS),
});

/** Null where none is stored, or one of a kind that only a newer build knows. */
export const storedRateSchema = z
  .object({ amount: z.int().nonnegative(), currency: currencySchema, per: z.enum(PAY_UNITS) })
  .nullable()
  .default(null)
  .catch(null);

/** What a job says that it pays. The text is never read as a number. */
export type Pay = { rate: Rate | null; payText: string };

export const payOf = ({ rate, payText }: Pay): Pay => ({ rate, payText });

export const describeRate = (rate: Rate, formats: Formats) => text.pay.rate[rate.per](formats.money(rate));

/** Empty when nothing is stated. */
export const describePay = ({ rate, payText }: Pay, formats: Formats) =>
  [rate && describeRate(rate, formats), payText].filter(Boolean).join(' · ');

export const describeTotals = (totals: Money[], formats: Formats) =>
  totals.map(formats.money).join(text.pay.and);
