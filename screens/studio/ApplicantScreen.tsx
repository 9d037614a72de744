import { FormScroll } from '@/components/fields/FormScroll';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { ApplicantCard } from '@/features/hiring/components/ApplicantCard';
import { StatusTag } from '@/features/hiring/components/StatusTag';
import { useApplicant } from '@/features/hiring/use-hiring';
import { useJob } from '@/features/jobs/use-jobs';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';
import { text } from '@/localization';

import type { ScreenProps } from '../routes';
import { useApplicantLinks } from './use-applicant-links';

/** One application, whatever its stage: where a notice about a person leads. */
export function ApplicantScreen({ route, navigation }: ScreenProps<'Applicant'>) {
  const { jobId, instructorId } = route.params;
  const links = useApplicantLinks();
  const found = mapLoaded(
    allLoaded(useJob(jobId), useApplicant(jobId, instructorId)),
    ([job, application]) => job && application && { job, application },
  );

  return (
    <Screen title={text.hiring.applicant} actions={found.data && <StatusTag {...found.data} />}>
      <Loaded from={found}>
        {({ job, application }) => (
          <FormScroll>
            <LinkRow
              title={job.title}
              detail={text.hiring.allApplicants}
              onPress={() => navigation.navigate('Applicants', { jobId })}
            />
            <ApplicantCard job={job} application={application} {...links} />
          </FormScroll>
        )}
      </Loaded>
    </Screen>
  );
}
