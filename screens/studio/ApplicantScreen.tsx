import { useState } from 'react';

import { FormScroll } from '@/components/fields/FormScroll';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { ApplicantCard } from '@/features/hiring/components/ApplicantCard';
import { HireSheet, type Candidate } from '@/features/hiring/components/HireSheet';
import { StatusTag } from '@/features/hiring/components/StatusTag';
import { useApplicant } from '@/features/hiring/use-hiring';
import { shownTitle } from '@/features/jobs/job-labels.logic';
import { useJob } from '@/features/jobs/use-jobs';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';
import { text } from '@/localization';

import type { ScreenProps } from '../routes';
import { useApplicantLinks } from './use-applicant-links';

/** One application, whatever its stage: where a notice about a person leads. */
export function ApplicantScreen({ route, navigation }: ScreenProps<'Applicant'>) {
  const { jobId, instructorId } = route.params;
  const links = useApplicantLinks();
  const [hiring, setHiring] = useState<Candidate | null>(null);
  const found = mapLoaded(
    allLoaded(useJob(jobId), useApplicant(jobId, instructorId)),
    ([job, application]) => job && application && { job, application },
  );

  return (
    <Screen title={text.hiring.applicant} actions={found.data && <StatusTag {...found.data} />}>
      <Loaded from={found}>
        {({ job, application }) => (
          <>
            <FormScroll>
              <LinkRow
                title={shownTitle(job.title)}
                detail={text.hiring.allApplicants}
                onPress={() => navigation.navigate('Applicants', { jobId })}
              />
              <ApplicantCard job={job} application={application} onHire={setHiring} {...links} />
            </FormScroll>
            {hiring && <HireSheet job={job} candidate={hiring} onClose={() => setHiring(null)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
