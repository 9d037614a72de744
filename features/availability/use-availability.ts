import { useEffect, useEffectEvent, useMemo } from 'react';

import { useAccount } from '@/features/account/use-account';
import { useMyResume, useResume } from '@/features/profiles/use-resumes';
import { allLoaded, type Loadable, mapLoaded } from '@/hooks/loadable.logic';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { useLiveDocument } from '@/hooks/use-live';
import { Refusal } from '@/services/failure.logic';
import { DAY, weekOf } from '@/utils/dates';
import { samePoint } from '@/utils/geo';
import { dateIn } from '@/utils/time-zones';

import { sendAvailability } from './availability-source';
import { useUnsentAvailability } from './availability-store';
import {
  type Availability,
  availabilitySchema,
  blankAvailability,
  withoutPastEntries,
} from './availability.logic';

/** What she has stored, with unsent edits on top. Null until she has a home city, here or in her résumé. */
export function useAvailability(): Loadable<Availability | null> {
  const { userId, role } = useAccount();
  const instructorId = role === 'instructor' ? userId : null;
  const stored = useLiveDocument(instructorId && `availability/${instructorId}`, availabilitySchema);
  const resume = useResume(instructorId);
  const { edit } = useUnsentAvailability();
  return useMemo(() => {
    if (edit) return { status: 'ready', data: edit.edited };
    return mapLoaded(
      allLoaded(stored, resume),
      ([availability, own]) => availability ?? (own?.place ? blankAvailability(own.place) : null),
    );
  }, [stored, resume, edit]);
}

/** Saves on the device at once. `useAvailabilitySync` takes it to the server. */
export function changeAvailability(current: Availability, changes: Partial<Availability>) {
  const { edit } = useUnsentAvailability.getState();
  const wanted = { ...(edit?.edited ?? current), ...changes };
  const thisWeek = weekOf(dateIn(wanted.home.zone, Date.now() - DAY));
  const edited =
    availabilitySchema.safeParse(wanted).data ??
    availabilitySchema.safeParse(withoutPastEntries(wanted, thisWeek.from)).data;
  if (!edited) throw new Refusal('availabilityFull');
  useUnsentAvailability.setState({ edit: { base: edit?.base ?? availabilitySchema.parse(current), edited } });
}

export function useAvailabilitySync() {
  const { userId } = useAccount();
  const availability = useAvailability().data;
  const home = useMyResume().data?.place;
  useBackgroundTask(() => sendAvailability(userId), useUnsentAvailability().edit);

  // Her home is her résumé's city, once it has one.
  const followHome = useEffectEvent(() => {
    if (availability && home && !samePoint(availability.home, home))
      changeAvailability(availability, { home });
  });
  const loaded = Boolean(availability);
  useEffect(() => followHome(), [loaded, home?.lat, home?.lng]);
}
