import { EmptyState } from '@/components/patterns/EmptyState';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { JobEditor } from '@/features/jobs/components/JobEditor';
import { blankJob, coverJobFor, repeatOf } from '@/features/jobs/job-copies.logic';
import type { Job } from '@/features/jobs/job.collection';
import { jobFormOf } from '@/features/jobs/job.logic';
import type { JobStart } from '@/features/jobs/use-job-editor';
import { useJob } from '@/features/jobs/use-jobs';
import { askForPush } from '@/features/notifications/use-push';
import type { Studio } from '@/features/profiles/studio.collection';
import { useMyStudio } from '@/features/profiles/use-studios';
import { allLoaded } from '@/hooks/loadable.logic';
import { useToday } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { Routes, ScreenProps } from '../routes';

function startOf(params: Routes['JobEditor'], job: Job | null, studio: Studio, today: string): JobStart {
  if (!job) return { draftKey: 'job/new', values: blankJob(studio), job: null };
  if (params?.released)
    return { draftKey: `job/cover/${job.id}`, values: coverJobFor(job, params.released), job: null };
  if (params?.copy) return { draftKey: `job/copy/${job.id}`, values: repeatOf(job, today), job: null };
  return { draftKey: `job/${job.id}`, values: jobFormOf(job), job };
}

export function JobEditorScreen({ route: { params }, navigation }: ScreenProps<'JobEditor'>) {
  const today = useToday();
  const sources = allLoaded(useJob(params?.jobId ?? null), useMyStudio());

  function done(status: Job['status']) {
    navigation.popTo('Home', { screen: 'MyJobs', params: { status } });
    if (status === 'open') askForPush();
  }

  return (
    <Screen title={params && !params.copy ? text.jobs.edit : text.jobs.post}>
      <Loaded from={sources}>
        {([job, studio]) =>
          studio ? (
            <JobEditor start={startOf(params, job, studio, today)} onDone={done} />
          ) : (
            <EmptyState icon="business-outline" {...text.studios.profileFirst}>
              <Button
                label={text.studios.profileFirst.action}
                onPress={() => navigation.navigate('StudioEditor')}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
