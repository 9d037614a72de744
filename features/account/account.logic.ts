import { z } from 'zod';

import { defineCall } from '@/services/call.logic';
import { reason } from '@/utils/schemas';

export const ROLES = ['instructor', 'studio'] as const;
export type Role = (typeof ROLES)[number];

export const MIN_PASSWORD_LENGTH = 8;

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, reason('required'))
  .max(254, reason('tooLong', 254))
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, reason('email'));
const password = z.string().min(1, reason('required')).max(256, reason('tooLong', 256));

export const emailFormSchema = z.object({ email });
export const passwordFormSchema = z.object({ password });
export const signInSchema = z.object({ email, password });
export const signUpSchema = z.object({
  email,
  password: password.min(MIN_PASSWORD_LENGTH, reason('tooShort', MIN_PASSWORD_LENGTH)),
  acceptsTerms: z.boolean().refine(Boolean, reason('acceptTerms')),
});

export const chooseRoleCall = defineCall('chooseRole', z.object({ role: z.enum(ROLES) }))<void>();

export const endOlderSessionsCall = defineCall('endOlderSessions', z.object({}))<void>();
