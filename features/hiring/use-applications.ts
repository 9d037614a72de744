import { useMemo } from 'react';

import { NO_CONFLICTS } from '@/engine/offers';
import { useAccount } from '@/features/account/use-account';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';
import { useToday } from '@/hooks/use-clock';
import { useEachLiveDocument, useLiveDocument, useLiveItems } from '@/hooks/use-live';
import { useLiveList } from '@/hooks/use-live-list';
import { addDays, monthOf } from '@/utils/dates';

import {
  acceptedConflictsCollection,
  applicationsCollection,
  invitationsCollection,
  type Stage,
} from './application.collection';
import { applicantsQuery, applicationsQuery, freedFromQuery, onOpenJobs } from './application.logic';

export const useMyApplications = () => useLiveList(applicationsQuery(useAccount().userId));

export const useMyApplication = (jobId: string) =>
  useLiveDocument(applicationsCollection.doc({ jobId, instructorId: useAccount().userId }));

/** One answer for each of her applications or bookings. */
export function useAcceptedConflicts(links: { jobId: string; instructorId: string }[]) {
  const documents = useEachLiveDocument(links.map((link) => acceptedConflictsCollection.doc(link)));
  return useMemo(
    () => documents.map((one) => mapLoaded(one, (stored) => stored ?? NO_CONFLICTS)),
    [documents],
  );
}

export const useApplicationsToOpenJobs = () =>
  useLiveItems(applicationsCollection.query(onOpenJobs(useAccount().userId)));

// From a date that changes monthly, so that the list saved on the phone still answers tomorrow.
export const useApplicationsWithFreed = () =>
  useLiveItems(freedFromQuery(useAccount().userId, addDays(monthOf(useToday()).from, -2)));

export const useApplicants = (jobId: string, stage: Stage) =>
  useLiveList(applicantsQuery(useAccount().userId, jobId, stage));

/** Invitations to open jobs that she has not yet applied to, newest first. */
export function useInvitations() {
  const invitations = useLiveItems(invitationsCollection.query(onOpenJobs(useAccount().userId)));
  const applications = useApplicationsToOpenJobs();
  const hiddenUsers = useHiddenUsers();
  return useMemo(
    () =>
      mapLoaded(allLoaded(invitations, applications, hiddenUsers), ([all, applied, hidden]) =>
        all
          .filter(
            ({ id, studioId }) =>
              !hidden.includes(studioId) && !applied.some((application) => application.id === id),
          )
          .sort((a, b) => b.createdAt - a.createdAt),
      ),
    [invitations, applications, hiddenUsers],
  );
}
