import { z } from 'zod';

import { storedDateSchema, timeSchema, weekdaySchema } from '@/utils/date-schemas';
import { knownEntries, listSchema, reason } from '@/utils/schemas';

/** Above the most that 100 weekly classes can be cut into, over all the dates that are allowed. */
const MAX_SERIES = 3000;
const MAX_EXCEPTIONS = 30_000;

export const slotSchema = z.object({
  day: weekdaySchema,
  at: timeSchema,
  minutes: z.int(reason('classLength')).min(10, reason('classLength')).max(480, reason('classLength')),
});

export const storedSlotSchema = slotSchema.extend({
  minutes: z
    .int()
    .min(1)
    .max(24 * 60),
});

const seriesDates = {
  from: storedDateSchema,
  to: storedDateSchema.nullable(),
  except: z.array(storedDateSchema),
};

export const classSetSchema = listSchema(slotSchema.extend(seriesDates).strict(), MAX_SERIES).refine(
  (set) => set.flatMap(({ except }) => except).length <= MAX_EXCEPTIONS,
  reason('tooMany', MAX_EXCEPTIONS),
);

const storedSeriesSchema = storedSlotSchema.extend(seriesDates);

export const storedClassSetSchema = z.array(storedSeriesSchema);

/** For sets of which a part is safer than nothing: whatever cannot be read is left out. */
export const readableClassesSchema = knownEntries(storedSeriesSchema).catch([]);
