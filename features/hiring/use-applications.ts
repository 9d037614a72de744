import { useMemo } from 'react';

import { useAccount } from '@/features/account/use-account';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';
import { useLiveDocument, useLiveItems, useLiveList } from '@/hooks/use-live';
import { listSubscription } from '@/services/subscriptions';
import { pairId } from '@/utils/ids';

import {
  acceptedConflictsPath,
  acceptedConflictsSchema,
  applicantsQuery,
  type Application,
  applicationSchema,
  applicationsQuery,
  invitationSchema,
  onOpenJobsQuery,
  type StudioStage,
} from './application.logic';

export const useMyApplications = () => useLiveList(applicationsQuery(useAccount().userId), applicationSchema);

export const useMyApplication = (jobId: string) =>
  useLiveDocument(`applications/${pairId(jobId, useAccount().userId)}`, applicationSchema);

export const useAcceptedConflicts = (application: Application | null) =>
  useLiveDocument(
    application && acceptedConflictsPath(application.instructorId, application.jobId),
    acceptedConflictsSchema,
  );

export const useApplicationsToOpenJobs = () =>
  useLiveItems([listSubscription(onOpenJobsQuery('applications', useAccount().userId), applicationSchema)]);

export const useApplicants = (jobId: string, stage: StudioStage) =>
  useLiveList(applicantsQuery(useAccount().userId, jobId, stage), applicationSchema);

/** Invitations to open jobs that she has not yet applied to, newest first. */
export function useInvitations() {
  const invitations = useLiveItems([
    listSubscription(onOpenJobsQuery('invitations', useAccount().userId), invitationSchema),
  ]);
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
