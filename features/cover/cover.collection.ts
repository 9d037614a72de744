import { z } from 'zod';

import { storedClassSetSchema } from '@/features/jobs/class-set.logic';
import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';
import { knownChoice, knownEntries } from '@/utils/schemas';

/** The server's work for many people at once. Each is recorded when it is complete, and taken up again until then. */
const COVER_TASKS = ['askRegulars', 'alertNearby', 'announceEnd'] as const;
export type CoverTask = (typeof COVER_TASKS)[number];

// The studio's regulars read this, so it names no instructor.
const requestSchema = z.object({
  id: idSchema,
  studioId: idSchema,
  jobId: idSchema,
  /** Every class that it was made for. */
  classes: storedClassSetSchema,
  /** Those that it still looks for. A class that is booked and freed again does not come back. */
  wanted: storedClassSetSchema,
  note: z.string(),
  status: z.enum(['open', 'covered', 'cancelled', 'missed']).catch('cancelled'),
  needsConfirming: z.boolean(),
  /** When everyone nearby is asked at the latest. Null keeps it to the regulars. */
  opensAt: z.number().nullable(),
  isOpenToAll: z.boolean(),
  /** The classes that the studio needs no further warning of. */
  warned: storedClassSetSchema,
  done: knownEntries(z.enum(COVER_TASKS)),
  createdAt: z.number(),
});
export type CoverRequest = z.infer<typeof requestSchema>;

export const coverRequestsCollection = defineCollection({
  path: 'coverRequests',
  id: '{requestId}',
  reader: requestSchema,
  mayBeHidden: true,
});

const askSchema = z.object({
  id: z.string(),
  requestId: idSchema,
  jobId: idSchema,
  studioId: idSchema,
  instructorId: idSchema,
  /**
   * `notAsked` can see the request, but got no push. `offered` waits for the studio to confirm, and `dropped` is such a
   * yes that was declined or withdrawn. `gaveUp` is the instructor whose classes these were.
   */
  state: knownChoice(['asked', 'notAsked', 'declined', 'offered', 'dropped', 'booked', 'gaveUp']),
  /** The request's classes, less any that she was freed from. */
  classes: storedClassSetSchema,
  /** Until she has been told how the request ended. */
  live: z.boolean(),
});
export type CoverAsk = z.infer<typeof askSchema>;

/** One instructor's part in a request. Only she and the studio read it. */
export const coverAsksCollection = defineCollection({
  path: 'coverAsks',
  id: '{requestId}_{instructorId}',
  reader: askSchema,
});
