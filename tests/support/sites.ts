import { CITIES } from '@/dev/sample/people';
import { atCentreOf } from '@/features/places/place.logic';
import { firstSiteAt } from '@/features/profiles/site.logic';

export const SOHO = {
  ...firstSiteAt(atCentreOf(CITIES.london)),
  name: 'Soho',
  address: '1 Dean Street',
  arrivalNotes: 'Door code 1111',
};

/** 24.8 km from Soho, which is a drive of 45 minutes. */
export const UXBRIDGE = {
  id: 'uxbridge',
  name: 'Uxbridge',
  address: '4 Windsor Street',
  arrivalNotes: 'Door code 2222',
  place: { ...CITIES.london, lat: 51.5459, lng: -0.4795, positionFrom: 'pasted' as const },
};
