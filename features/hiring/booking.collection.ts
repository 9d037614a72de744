import { z } from 'zod';

import { storedClassSetSchema } from '@/features/jobs/class-set.logic';
import { placeSchema } from '@/features/places/place.logic';
import { siteCopySchema } from '@/features/profiles/site.logic';
import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';

import { agreedPaySchema } from './agreed-pay.logic';

export const bookingSchema = z.object({
  id: z.string(),
  jobId: idSchema,
  jobTitle: z.string(),
  studioId: idSchema,
  studioName: z.string(),
  instructorId: idSchema,
  instructorName: z.string(),
  ...placeSchema.pick({ lat: true, lng: true, zone: true }).shape,
  city: z.string().default(''),
  country: z.string().default(''),
  ...siteCopySchema.shape,
  classes: storedClassSetSchema,
  pay: agreedPaySchema,
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingsCollection = defineCollection({
  path: 'bookings',
  id: '{jobId}_{instructorId}',
  reader: bookingSchema,
});
