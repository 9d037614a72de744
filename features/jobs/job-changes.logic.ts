import { z } from 'zod';

import type { Rate } from '@/engine/pay';
import { describeRate, storedRateSchema } from '@/features/pay/rate.logic';
import { sameSite, type SitePlace } from '@/features/profiles/site.logic';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';
import { sameValue } from '@/utils/edits';
import { samePoint } from '@/utils/geo';
import { unique } from '@/utils/lists';

import { describeDates } from './class-labels.logic';
import type { Job } from './job.collection';
import { storedDatedSchema } from './timetable.logic';

/** What someone who applied must hear of, beside the classes. */
export const jobChangesSchema = z.object({
  pay: z.object({ before: z.string(), after: z.string() }).optional(),
  rate: z.object({ before: storedRateSchema, after: storedRateSchema }).optional(),
  dates: storedDatedSchema.pick({ startDate: true, endDate: true }).optional(),
  /** The new place, with its site and address. */
  city: z.string().optional(),
});
export type JobChanges = z.infer<typeof jobChangesSchema>;

export const fullAddress = ({ siteName, address, city }: SitePlace) =>
  unique([siteName, address, city]).filter(Boolean).join(', ');

/** Whether she would have to go somewhere else, or has an address for the first time. */
export const isElsewhere = (before: SitePlace, after: SitePlace) =>
  !sameSite(before, after) || !samePoint(before, after) || before.address !== after.address;

export function changesBetween(before: Job, after: Job): JobChanges {
  const { payText, startDate, endDate, rate } = after;
  const changes: JobChanges = {};
  if (before.payText !== payText) changes.pay = { before: before.payText, after: payText };
  if (!sameValue(before.rate, rate)) changes.rate = { before: before.rate, after: rate };
  if (before.startDate !== startDate || before.endDate !== endDate) changes.dates = { startDate, endDate };
  if (before.city !== after.city || isElsewhere(before, after)) changes.city = fullAddress(after);
  return changes;
}

export const hasChanges = (changes: JobChanges) => Object.keys(changes).length > 0;

export function describeChanges({ pay, rate, dates, city }: JobChanges, formats: Formats) {
  const words = text.jobs.changes;
  const describe = (one: Rate | null) => (one ? describeRate(one, formats) : '');
  return [
    rate && words.rate(describe(rate.before), describe(rate.after)),
    pay && words.pay(pay.before, pay.after),
    dates && words.dates(describeDates(dates, formats)),
    city && words.city(city),
  ].filter((line) => line !== undefined);
}
