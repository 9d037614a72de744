import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { useAccount } from '@/features/account/use-account';
import { ShareJobButton } from '@/features/jobs/components/ShareJobButton';
import { useJob } from '@/features/jobs/use-jobs';
import { SafetyMenu } from '@/features/safety/components/SafetyMenu';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { mapLoaded } from '@/hooks/loadable.logic';
import { text } from '@/localization';

import { JobForInstructor } from '../instructor/JobForInstructor';
import { ifStillHere, type ScreenProps } from '../routes';
import { JobDescription } from './JobDescription';

export function JobDetailScreen({ route, navigation }: ScreenProps<'JobDetail'>) {
  const { role } = useAccount();
  const hidden = useHiddenUsers().data;
  const job = mapLoaded(useJob(route.params.jobId), (found) =>
    found && hidden?.includes(found.studioId) ? null : found,
  );
  const menu = job.data?.studioName ? (
    <>
      <ShareJobButton job={job.data} />
      <SafetyMenu
        otherId={job.data.studioId}
        name={job.data.studioName}
        jobId={job.data.id}
        onBlocked={ifStillHere(navigation, navigation.popToTop)}
      />
    </>
  ) : null;
  return (
    <Screen title={text.jobs.job} actions={menu}>
      <Loaded from={job}>
        {(found) =>
          role === 'instructor' ? <JobForInstructor job={found} /> : <JobDescription job={found} />
        }
      </Loaded>
    </Screen>
  );
}
