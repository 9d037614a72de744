import { z } from 'zod';

import { hasAnyClass } from '@/engine/classes';
import { classSetOf, datesOf, slotsOverlap, type Dated } from '@/engine/timetable';
import { dateSchema, storedDateSchema } from '@/utils/date-schemas';
import { listSchema, refuseField } from '@/utils/schemas';

import { slotSchema, storedSlotSchema } from './class-set.logic';

export const DEFAULT_CLASS_MINUTES = 50;
const MAX_WEEKLY_SLOTS = 100;
const MAX_SKIPPED_DATES = 200;

export const datedSchema = z.object({
  startDate: dateSchema.nullable(),
  endDate: dateSchema.nullable(),
  timetable: z
    .object({
      weekly: listSchema(slotSchema, MAX_WEEKLY_SLOTS),
      skip: listSchema(dateSchema, MAX_SKIPPED_DATES),
    })
    .nullable(),
});

export const storedDatedSchema = z.object({
  startDate: storedDateSchema.nullable(),
  endDate: storedDateSchema.nullable(),
  timetable: z.object({ weekly: z.array(storedSlotSchema), skip: z.array(storedDateSchema) }).nullable(),
});

export function checkTimetable(dated: Dated, context: z.RefinementCtx) {
  const { from, to } = datesOf(dated);

  if (to < from) return refuseField(context, ['endDate'], 'endBeforeStart');
  if (!dated.timetable) return;
  if (dated.timetable.weekly.length === 0) return refuseField(context, ['timetable'], 'noSlots');
  if (slotsOverlap(dated.timetable.weekly)) return refuseField(context, ['timetable'], 'classesOverlap');
  if (!classSetOf(dated).some(hasAnyClass)) refuseField(context, ['timetable'], 'noClassInDates');
}
