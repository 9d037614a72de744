import { useEffect, useEffectEvent, useMemo } from 'react';

import { useAccount } from '@/features/account/use-account';
import { useMyResume, useResume } from '@/features/profiles/use-resumes';
import { allLoaded, mapLoaded, type Loadable } from '@/hooks/loadable.logic';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { useLiveDocument } from '@/hooks/use-live';
import { failureReason, failureText, Refusal } from '@/services/failure.logic';
import { showToast } from '@/services/overlay-store';
import { editBetween } from '@/utils/edits';

import { withoutRepeats } from './availability-edits.logic';
import { fitWithinLimits } from './availability-limits.logic';
import { sendAvailability } from './availability-source';
import { useUnsentAvailability } from './availability-store';
import { availabilityCollection, availabilitySchema, type Availability } from './availability.collection';
import { defaultAvailability, isHomeIn } from './availability.logic';
import { splitBusyTimes } from './busy-times.logic';

/** What she has stored, with unsent edits on top. Null until she has a home city, here or in her résumé. */
export function useAvailability(): Loadable<Availability | null> {
  const { userId, role } = useAccount();
  const instructorId = role === 'instructor' ? userId : null;
  const stored = useLiveDocument(instructorId ? availabilityCollection.doc({ userId }) : null);
  const resume = useResume(instructorId);
  const { edit } = useUnsentAvailability();
  return useMemo(() => {
    const unreadable = stored.status === 'failed' && failureReason(stored.error) === 'unreadable';
    if (edit && !unreadable)
      return {
        status: 'ready',
        data: { ...edit.edited, ...(stored.data && splitBusyTimes(stored.data).busyTimes) },
      };
    return mapLoaded(
      allLoaded(stored, resume),
      ([availability, own]) => availability ?? defaultAvailability(own),
    );
  }, [stored, resume, edit]);
}

/** Saves on the device at once. `useAvailabilitySync` takes it to the server. */
export function changeAvailability(current: Availability, changes: Partial<Availability>) {
  const { edit } = useUnsentAvailability.getState();
  const own: Availability = splitBusyTimes(current).rest;
  const before = edit?.edited ?? own;
  const edited = fitWithinLimits({ ...before, ...withoutRepeats(changes) }, before, Date.now());
  // A change that the server would refuse must not be queued, where it would hold up every later one.
  if (!availabilitySchema.partial().safeParse(editBetween(before, edited).edited).success)
    throw new Refusal('badRequest');
  useUnsentAvailability.setState({ edit: { base: edit?.base ?? own, edited } });
}

export function useAvailabilitySync() {
  const { userId } = useAccount();
  const availability = useAvailability().data;
  const home = defaultAvailability(useMyResume().data)?.home;

  // Two phones' edits can together pass a limit. Hers then waits until she removes something.
  function explainRefusal(error: unknown) {
    if (failureReason(error) !== 'availabilityFull') throw error;
    showToast({ message: failureText(error), failed: true });
  }
  useBackgroundTask(() => sendAvailability(userId).catch(explainRefusal), useUnsentAvailability().edit);

  // Her home is her résumé's city, once it has one.
  const followHome = useEffectEvent(() => {
    if (availability && home && !isHomeIn(home, availability)) changeAvailability(availability, { home });
  });
  const loaded = Boolean(availability);
  useEffect(() => followHome(), [loaded, home?.lat, home?.lng]);
}
