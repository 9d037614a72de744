import type { z } from 'zod';

import { jobRecord } from '@/dev/sample/records';
import type { Rate } from '@/engine/pay';
import { jobSchema, type JobForm } from '@/features/jobs/job.collection';
import { describeReason } from '@/utils/schemas';

/** A stored job as a query returns it. */
export const jobRow = (id: string, form: Partial<JobForm> = {}, stored: object = {}) => ({
  ...jobRecord({ id: `studio-${id}`, name: `Studio ${id}` }, form),
  id,
  createdAt: 1,
  publishedAt: 1,
  ...stored,
});

export const parsedJob = (...args: Parameters<typeof jobRow>) => jobSchema.parse(jobRow(...args));

export const pounds = (amount: number): Rate => ({ amount: 100 * amount, currency: 'GBP', per: 'class' });

/** What a form would show, by field. */
export const problemsWith = (schema: z.ZodType, values: unknown) =>
  Object.fromEntries(
    (schema.safeParse(values).error?.issues ?? [])
      .reverse()
      .map(({ path, message }) => [path[0] ?? 'form', describeReason(message)]),
  );
