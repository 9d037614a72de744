import { z } from 'zod';

import {
  pinnedPlaceSchema,
  placeLabel,
  placeOf,
  storedPlaceSchema,
  storedPositionSourceSchema,
  type PinnedPlace,
  type Place,
} from '@/features/places/place.logic';
import { distanceKm, samePoint, type Point } from '@/utils/geo';
import { idSchema } from '@/utils/ids';
import { unique, uniqueById } from '@/utils/lists';
import { listSchema, publicTextSchema, reason } from '@/utils/schemas';

export const MAX_SITES = 20;
export const SITE_LIMITS = { name: 60, address: 200, arrivalNotes: 1000 };

/** The id of a studio's first site, which is also the one site of a studio stored before there were more. */
export const FIRST_SITE_ID = 'main';

export const siteFormSchema = z.object({
  id: idSchema,
  name: publicTextSchema(0, SITE_LIMITS.name),
  address: publicTextSchema(0, SITE_LIMITS.address),
  place: pinnedPlaceSchema.nullable().refine((place) => place !== null, reason('chooseCity')),
  arrivalNotes: publicTextSchema(0, SITE_LIMITS.arrivalNotes),
});
export type SiteForm = z.output<typeof siteFormSchema>;

export const sitesSchema = listSchema(siteFormSchema as z.ZodType<SiteForm, SiteForm>, MAX_SITES)
  .refine((sites) => sites.length > 0, reason('chooseCity'))
  .refine((sites) => uniqueById(sites).length === sites.length);

/** What anyone may read. Arrival notes are stored apart. */
export const storedSiteSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  place: storedPlaceSchema.extend({ positionFrom: storedPositionSourceSchema }),
});
export type Site = z.infer<typeof storedSiteSchema>;

export const firstSiteAt = (place: PinnedPlace): SiteForm => ({
  id: FIRST_SITE_ID,
  name: '',
  address: '',
  place,
  arrivalNotes: '',
});

export const siteTitle = ({ name, address, place }: Site) => name || address || place.city;

export const nearestSite = (sites: Site[], point: Point | null) =>
  sites.reduce((nearest, site) =>
    point && distanceKm(point, site.place) < distanceKm(point, nearest.place) ? site : nearest,
  );

/** What a job and a booking keep of their site. A job posted before there were sites may be at none. */
export const siteCopySchema = z.object({
  siteId: idSchema.nullable().default(null),
  siteName: z.string().default(''),
  address: z.string().default(''),
});
export type SitePlace = Place & z.infer<typeof siteCopySchema>;

export const sitePlaceOf = (place: Place & Partial<SitePlace>): SitePlace => ({
  ...placeOf(place),
  siteId: place.siteId ?? null,
  siteName: place.siteName ?? '',
  address: place.address ?? '',
});

export const placeAtSite = ({ id, name, address, place }: Site) =>
  sitePlaceOf({ ...place, siteId: id, siteName: name, address });

type SiteOrPoint = Point & { siteId?: string | null };

export const sameSite = (a: SiteOrPoint, b: SiteOrPoint) =>
  a.siteId && b.siteId ? a.siteId === b.siteId : samePoint(a, b);

/** "Uxbridge, London". */
export const siteLabel = ({ siteName, city }: Pick<SitePlace, 'siteName' | 'city'>) =>
  unique([siteName, city]).filter(Boolean).join(', ');

export const sitePlaceLabel = (place: SitePlace) =>
  [place.siteName, placeLabel(place)].filter(Boolean).join(' · ');
