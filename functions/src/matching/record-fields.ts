import { circlesOfReach, type BookingTimes } from '@/engine/schedule';
import type { Availability } from '@/features/availability/availability.collection';
import { blankAvailability } from '@/features/availability/availability.logic';
import type { Preferences } from '@/features/notifications/settings.collection';
import { cellsCovering } from '@/features/places/cells.logic';
import { placeOf, type Place } from '@/features/places/place.logic';
import type { Resume } from '@/features/profiles/resume.collection';
import { DAY } from '@/utils/dates';
import type { Point } from '@/utils/geo';
import { unique } from '@/utils/lists';
import { dateIn } from '@/utils/time-zones';

import type { Device } from '../notifications/push.collection';
import { packWeek } from './packed-week';

export type Sources = {
  resume: Resume & { place: Place };
  availability: Availability | null;
  bookings: (BookingTimes & Point)[];
  preferences: Preferences;
  devices: Device[];
};

/** The cells within her radius, at home and on trips, and her alert countries. A job finds her by these. */
function reachOf(availability: Availability, today: string) {
  const cells = circlesOfReach(availability, today).flatMap((circle) => cellsCovering([circle]));
  return unique([...cells, ...availability.alertCountries]);
}

export function matchingFields(
  { resume, availability, bookings, preferences, devices }: Sources,
  now: number,
) {
  const { displayName, headline, place, yearsTeaching, apparatus, jobTypesWanted, relocate, visible } =
    resume;
  return {
    profile: {
      displayName,
      headline,
      place: placeOf(place),
      yearsTeaching,
      apparatus,
      jobTypesWanted,
      relocate,
      visible,
    },
    discoverable: availability?.discoverable ?? true,
    week: packWeek(availability, bookings),
    wantsAlerts: preferences.jobAlerts,
    devices: preferences.pushNotices
      ? devices.map(({ id, token, calendar, language }) => ({ id, token, calendar, language }))
      : [],
    reach: reachOf(availability ?? blankAvailability(place), dateIn('UTC', now - DAY)),
  };
}
