import { z } from 'zod';

import { APPARATUS } from '@/constants/teaching';
import { isSubset } from '@/engine/class-sets';
import { setOfClass, upcoming, type ClassSet } from '@/engine/classes';
import { slotsOverlap } from '@/engine/timetable';
import { acceptedConflictsSchema } from '@/features/hiring/application.collection';
import { coverNoteSchema } from '@/features/hiring/booking.logic';
import { classSetSchema, slotSchema } from '@/features/jobs/class-set.logic';
import { rateSchema, storedRateSchema } from '@/features/pay/rate.logic';
import { defineCall } from '@/services/call.logic';
import { filterIf, whereEqual } from '@/services/query.logic';
import { dateSchema, timeSchema } from '@/utils/date-schemas';
import { weekdayOf } from '@/utils/dates';
import { idSchema } from '@/utils/ids';
import { unique } from '@/utils/lists';
import { choicesSchema, languageSchema, listSchema, refuseField } from '@/utils/schemas';

import { coverAsksCollection, coverRequestsCollection, type CoverAsk } from './cover.collection';

const MAX_CLASSES_A_REQUEST = 12;
const MAX_LIVE = 1000;

const ofJobSchema = z.object({ jobId: idSchema, classes: classSetSchema });

export const standingAloneSchema = z.object({
  siteId: idSchema,
  date: dateSchema,
  times: listSchema(timeSchema, MAX_CLASSES_A_REQUEST),
  minutes: slotSchema.shape.minutes,
  apparatus: choicesSchema(APPARATUS),
  rate: rateSchema.nullable(),
});
export type StandingAlone = z.infer<typeof standingAloneSchema>;

/** What a request is for: some classes of a job, or one day's classes that no job has. */
const coverTargetSchema = z.union([ofJobSchema, standingAloneSchema]);
export type CoverTarget = z.infer<typeof coverTargetSchema>;

export const classesOfDay = ({ date, times, minutes }: Pick<StandingAlone, 'date' | 'times' | 'minutes'>) =>
  unique(times).flatMap((at) => setOfClass({ date, day: weekdayOf(date), at, minutes }));

export const hasStarted = (classes: ClassSet, zone: string, now: number) =>
  !isSubset(classes, upcoming(classes, zone, now));

/** The Need cover sheet, for a site in this zone. */
export const coverFormSchema = (zone: string) =>
  standingAloneSchema.extend({ note: coverNoteSchema }).superRefine((form, context) => {
    if (!form.rate) refuseField(context, ['rate'], 'rateNeeded');
    if (form.apparatus.length === 0) refuseField(context, ['apparatus'], 'chooseOne');
    const classes = classesOfDay(form);
    if (classes.length === 0) refuseField(context, ['times'], 'chooseTime');
    else if (slotsOverlap(classes)) refuseField(context, ['times'], 'oneRoomAtATime');
    else if (hasStarted(classes, zone, Date.now())) refuseField(context, ['times'], 'classStarted');
  });

/** Leaves out those that have ended, by the stored status. */
export const openRequestsQuery = (studioId: string, jobId: string | null = null) =>
  coverRequestsCollection.query({
    where: [...whereEqual({ studioId, status: 'open' }), ...filterIf('jobId', jobId)],
    limit: MAX_LIVE,
  });

export const asksQuery = (fields: Partial<CoverAsk>) =>
  coverAsksCollection.query({ where: whereEqual(fields), limit: MAX_LIVE });

const oneRequest = z.object({ requestId: idSchema });

/**
 * The id is chosen before the first try, so that a retry cannot make a second request. The answer is the id of the
 * request that looks for the classes, which is an earlier one if that has them all.
 */
export const requestCoverCall = defineCall(
  'requestCover',
  oneRequest.extend({ target: coverTargetSchema, note: coverNoteSchema, language: languageSchema }),
)<string>();

/** `free` and `withoutHours` together are those who would be asked. */
export type RegularsCount = { regulars: number; free: number; withoutHours: number };
export const countRegularsCall = defineCall('countRegulars', coverTargetSchema)<RegularsCount>();

/** `rate` and `acceptedConflicts` are what her screen showed. */
export const takeCoverCall = defineCall(
  'takeCover',
  oneRequest.extend({
    classes: classSetSchema,
    rate: storedRateSchema,
    acceptedConflicts: acceptedConflictsSchema,
  }),
)<'booked' | 'offered'>();

export const declineCoverCall = defineCall('declineCover', oneRequest)<void>();

export const setCoverAudienceCall = defineCall(
  'setCoverAudience',
  oneRequest.extend({ audience: z.enum(['everyone', 'regulars']) }),
)<void>();

export const cancelCoverCall = defineCall('cancelCover', oneRequest)<void>();
