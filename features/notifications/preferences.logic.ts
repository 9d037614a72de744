import { z } from 'zod';

import { defineCall } from '@/services/call.logic';

export const DAILY_ALERT_LIMIT = 5;
export const PUSH_CHANNEL = 'default';

export const preferencesSchema = z.object({
  pushMessages: z.boolean().default(true),
  pushNotices: z.boolean().default(true),
  jobAlerts: z.boolean().default(true),
  noticesReadAt: z.number().default(0),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

const device = z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[^\]]{1,200}\]$/) });

export const registerDeviceCall = defineCall('registerDevice', device)<void>();
export const forgetDeviceCall = defineCall('forgetDevice', device)<void>();
