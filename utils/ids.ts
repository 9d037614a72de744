import { z } from 'zod';

/** Ids are joined with an underscore to name pairs, so one never contains it. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
