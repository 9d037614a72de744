import { z } from 'zod';

import { dateSchema, timeSchema, weekdaySchema } from '@/utils/date-schemas';
import { listSchema, reason } from '@/utils/schemas';

const MAX_SERIES = 500;
const MAX_EXCEPTIONS = 600;

export const slotSchema = z.object({
  day: weekdaySchema,
  at: timeSchema,
  minutes: z.int(reason('classLength')).min(10, reason('classLength')).max(480, reason('classLength')),
});

const seriesSchema = slotSchema.extend({
  from: dateSchema,
  to: dateSchema.nullable(),
  except: listSchema(dateSchema, MAX_EXCEPTIONS),
});

export const classSetSchema = listSchema(seriesSchema, MAX_SERIES);
