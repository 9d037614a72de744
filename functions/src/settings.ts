import { z } from 'zod';

import regions from '@/constants/region.json';

/** For whatever is not a database trigger. Those are deployed beside the database by themselves. */
export const region = regions.functions;

/** The one secret: JSON with a part for each outside service, as docs/deploying.md describes. */
export const secrets = ['SERVICE_KEYS'];

const serviceKeysSchema = z.object({
  expoAccessToken: z.string().optional(),
  apple: z
    .object({ bundleId: z.string(), issuerId: z.string(), keyId: z.string(), privateKey: z.string() })
    .optional(),
  google: z.object({ packageName: z.string(), clientEmail: z.string(), privateKey: z.string() }).optional(),
});

export type ServiceKeys = Required<z.infer<typeof serviceKeysSchema>>;

export const serviceKeys = () => serviceKeysSchema.parse(JSON.parse(process.env.SERVICE_KEYS ?? '{}'));
