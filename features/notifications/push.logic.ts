import { z } from 'zod';

import { defineCall } from '@/services/call.logic';
import { weekdaySchema, zoneSchema } from '@/utils/date-schemas';
import { languageSchema } from '@/utils/schemas';

export const DAILY_ALERT_LIMIT = 5;
export const PUSH_CHANNEL = 'default';

const device = z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[^\]]{1,200}\]$/) });

function isLocale(tag: string) {
  try {
    return Intl.getCanonicalLocales(tag).length > 0;
  } catch {
    return false;
  }
}

/** How a phone writes dates and times, so that its pushes read like its screens. Nothing here stops a push. */
export const deviceCalendarSchema = z
  .object({
    locale: z.string().max(100).refine(isLocale).catch('en-GB'),
    firstWeekday: weekdaySchema.catch(1),
    uses24Hours: z.boolean().catch(true),
    zone: zoneSchema.nullable().catch(null),
  })
  .prefault({ locale: 'en-GB', firstWeekday: 1, uses24Hours: true, zone: null });

export const registerDeviceCall = defineCall(
  'registerDevice',
  device.extend({ calendar: deviceCalendarSchema, language: languageSchema }),
)<void>();
export const forgetDeviceCall = defineCall('forgetDevice', device)<void>();
