import { OneOfField } from '@/components/fields/ChoiceFields';
import { Fact } from '@/components/patterns/Fact';
import { placeLabel } from '@/features/places/place.logic';
import { placeAtSite, sameSite, sitePlaceOf, siteTitle, type Site } from '@/features/profiles/site.logic';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { fullAddress } from '../job-changes.logic';
import type { JobForm } from '../job.collection';

type Props = FieldProps<JobForm['place']> & { sites: Site[]; saved: JobForm['place'] };

/** A studio with one site is not asked. A job from before there were sites may keep a place of its own. */
export function SiteChoice({ sites, saved, value, onChange, error }: Props) {
  const atSites = sites.map(placeAtSite);
  const own = [value, saved].find((place) => !place.siteId && !atSites.some((site) => sameSite(site, place)));
  const places = own ? [...atSites, sitePlaceOf(own)] : atSites;
  const chosen = places.findIndex((place) => sameSite(place, value));
  const titles = [...sites.map(siteTitle), own && placeLabel(own)];
  const place = places[chosen];

  if (place && places.length === 1) return <Fact icon="location-outline">{fullAddress(place)}</Fact>;
  return (
    <OneOfField
      label={text.sites.site}
      hint={place ? fullAddress(place) : text.failures.siteGone}
      options={places.map((_place, index) => index)}
      labelOf={(index) => titles[index] ?? ''}
      value={chosen}
      onChange={(index) => onChange(places[index] ?? value)}
      error={error}
    />
  );
}
