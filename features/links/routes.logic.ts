import { z } from 'zod';

import type { Role } from '@/features/account/account.logic';
import { storedDateSchema, timeSchema, weekdaySchema } from '@/utils/date-schemas';
import { idSchema } from '@/utils/ids';

export const APP_SCHEME = 'pilatesjobs';

const job = z.object({ jobId: idSchema });

/** Every screen that a link, a push or a notice can open. A `studioOnly` one does not exist for an instructor. */
const ROUTES = {
  JobDetail: { path: 'job/:jobId', params: job },
  StudioDetail: { path: 'studio/:studioId', params: z.object({ studioId: idSchema }) },
  Class: {
    path: 'class/:jobId/:date/:day/:at/:minutes',
    params: job.extend({
      date: storedDateSchema,
      day: z.coerce.number().pipe(weekdaySchema),
      at: timeSchema,
      minutes: z.coerce.number().int().positive(),
    }),
  },
  Applicants: { path: 'applicants/:jobId', params: job, studioOnly: true },
  Applicant: {
    path: 'applicants/:jobId/:instructorId',
    params: job.extend({ instructorId: idSchema }),
    studioOnly: true,
  },
  CoverRequest: { path: 'request/:requestId', params: z.object({ requestId: idSchema }) },
  Thread: { path: 'thread/:otherId', params: z.object({ otherId: idSchema }) },
  Regulars: { path: 'regulars', params: z.object({}).transform(() => undefined) },
};

type Name = keyof typeof ROUTES;
export type Destination = {
  [One in Name]: { name: One; params: z.output<(typeof ROUTES)[One]['params']> };
}[Name];

export const isOpenTo = (role: Role, { name }: Destination) =>
  role === 'studio' || !('studioOnly' in ROUTES[name]);

export function pathOf({ name, params }: Destination) {
  const values: Record<string, unknown> = params ?? {};
  return ROUTES[name].path.replace(/:(\w+)/g, (_placeholder, param: string) => String(values[param]));
}

function paramsIn(segments: string[], path: string) {
  const parts = path.split('/');
  const fits =
    parts.length === segments.length &&
    parts.every((part, index) => part.startsWith(':') || part === segments[index]);
  return fits ? Object.fromEntries(parts.map((part, index) => [part.slice(1), segments[index]])) : null;
}

/** From a path, or a whole link of the app or the web build. Null if it leads nowhere. */
export function destinationOf(link: string): Destination | null {
  const path = link.replace(/^https?:\/\/[^/]*|^\w+:/i, '').replace(/[?#].*/, '');
  const segments = path.split('/').filter(Boolean);

  for (const [name, route] of Object.entries(ROUTES)) {
    const params = route.params.safeParse(paramsIn(segments, route.path));
    if (params.success) return { name, params: params.data } as Destination;
  }
  return null;
}
