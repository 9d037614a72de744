import { z } from 'zod';

import { busySpansOf, phoneEventOf } from '@/features/phone-calendar/events.logic';
import { zoneSchema } from '@/utils/date-schemas';

import { utc } from './answers';

const eventSchema = z.object({
  startDate: z.string(),
  endDate: z.string(),
  allDay: z.boolean().nullish().transform(Boolean),
  availability: z.string().nullish(),
  status: z.string().nullish(),
});

export const busyCaseSchema = z.object({
  platform: z.enum(['ios', 'android']),
  zone: zoneSchema,
  events: z.array(eventSchema),
});

export function answerBusy({ platform, zone, events }: z.infer<typeof busyCaseSchema>) {
  const read = events.flatMap((event) => phoneEventOf(event, platform, zone) ?? []);
  return busySpansOf(read).map(({ start, end }) => ({ start: utc(start), end: utc(end) }));
}
