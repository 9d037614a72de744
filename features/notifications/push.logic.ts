import { z } from 'zod';

import { defineCall } from '@/services/call.logic';

export const DAILY_ALERT_LIMIT = 5;
export const PUSH_CHANNEL = 'default';

const device = z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[^\]]{1,200}\]$/) });

export const registerDeviceCall = defineCall('registerDevice', device)<void>();
export const forgetDeviceCall = defineCall('forgetDevice', device)<void>();
