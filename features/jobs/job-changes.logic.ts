import { z } from 'zod';

import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';
import { samePoint } from '@/utils/geo';

import { describeDates } from './class-labels.logic';
import type { Job } from './job.collection';
import { storedDatedSchema } from './timetable.logic';

/** What someone who applied must hear of, beside the classes. */
export const jobChangesSchema = z.object({
  pay: z.object({ before: z.string(), after: z.string() }).optional(),
  dates: storedDatedSchema.pick({ startDate: true, endDate: true }).optional(),
  city: z.string().optional(),
});
export type JobChanges = z.infer<typeof jobChangesSchema>;

export function changesBetween(before: Job, after: Job): JobChanges {
  const { payText, startDate, endDate, city } = after;
  const changes: JobChanges = {};
  if (before.payText !== payText) changes.pay = { before: before.payText, after: payText };
  if (before.startDate !== startDate || before.endDate !== endDate) changes.dates = { startDate, endDate };
  if (before.city !== city || !samePoint(before, after)) changes.city = city;
  return changes;
}

export const hasChanges = (changes: JobChanges) => Object.keys(changes).length > 0;

export function describeChanges({ pay, dates, city }: JobChanges, formats: Formats) {
  const words = text.jobs.changes;
  return [
    pay && words.pay(pay.before, pay.after),
    dates && words.dates(describeDates(dates, formats)),
    city && words.city(city),
  ].filter((line) => line !== undefined);
}
