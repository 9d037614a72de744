import { EmptyState } from '@/components/patterns/EmptyState';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { JobEditor } from '@/features/jobs/components/JobEditor';
import { blankJob, coverJobFor, repeatOf } from '@/features/jobs/job-copies.logic';
import { draftKeyOf } from '@/features/jobs/job-drafts-store';
import { uncoveredClasses } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { jobFormOf } from '@/features/jobs/job.logic';
import type { JobStart } from '@/features/jobs/use-job-editor';
import { useJob, usePostings } from '@/features/jobs/use-jobs';
import { askForPush } from '@/features/notifications/use-push';
import { placeAtSite } from '@/features/profiles/site.logic';
import type { Studio } from '@/features/profiles/studio.collection';
import { useMyStudio } from '@/features/profiles/use-studios';
import { allLoaded } from '@/hooks/loadable.logic';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { Routes, ScreenProps } from '../routes';

function startOf(
  params: Routes['JobEditor'],
  job: Job | null,
  postings: Job[],
  studio: Studio,
  now: number,
): JobStart {
  if (!job)
    return {
      draftKey: params?.draftKey ?? 'job/new',
      values: blankJob(studio.sites.map(placeAtSite)[0] ?? studio),
      job: null,
    };
  if (!params?.copy) return { draftKey: draftKeyOf(job.id), values: jobFormOf(job), job };
  const copy = { job: null, copyOf: job.id };
  return params.copy === 'released'
    ? { ...copy, draftKey: `job/cover/${job.id}`, values: coverJobFor(job, uncoveredClasses(job, now)) }
    : { ...copy, draftKey: `job/copy/${job.id}`, values: repeatOf(job, postings, now) };
}

export function JobEditorScreen({ route: { params }, navigation }: ScreenProps<'JobEditor'>) {
  const now = useNow();
  const sources = allLoaded(useJob(params?.jobId ?? null), useMyStudio());

  const postings = usePostings(sources.data?.[0]);

  function done(status: Job['status']) {
    if (!navigation.isFocused()) return;
    navigation.popTo('Home', { screen: 'MyJobs', params: { status } });
    if (status === 'open') askForPush();
  }

  return (
    <Screen title={params && !params.copy ? text.jobs.edit : text.jobs.post}>
      <Loaded from={sources}>
        {([job, studio]) =>
          studio ? (
            <JobEditor
              start={startOf(params, job, postings, studio, now)}
              sites={studio.sites}
              onDone={done}
            />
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
