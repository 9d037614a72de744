import type { PropsWithChildren } from 'react';

import { FormScroll } from '@/components/fields/FormScroll';
import { Fact } from '@/components/patterns/Fact';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Section } from '@/components/patterns/Section';
import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { SPACE } from '@/constants/tokens';
import { datesOf } from '@/engine/timetable';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';
import { JobFacts } from '@/features/jobs/components/JobFacts';
import { JobTags } from '@/features/jobs/components/JobTags';
import { shownTitle } from '@/features/jobs/job-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { AddressLink } from '@/features/places/components/AddressLink';
import { apparatusLabel } from '@/features/profiles/apparatus.logic';
import { StudioLogo } from '@/features/profiles/components/StudioLogo';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { inRange } from '@/utils/dates';

import { useRoutes } from '../routes';
import { useWorkPlace } from './use-my-origin';

const LONG_TITLE = 40;

export function JobDescription({ job, children }: PropsWithChildren<{ job: Job }>) {
  const navigation = useRoutes();
  const formats = useFormats();
  const where = useWorkPlace(job);
  const skipped = job.timetable?.skip.filter((date) => inRange(date, datesOf(job))) ?? [];
  return (
    <FormScroll>
      <AppText
        kind={job.title.length > LONG_TITLE ? 'title' : 'display'}
        role="heading"
        maxFontSizeMultiplier={1.4}
      >
        {shownTitle(job.title)}
      </AppText>
      <AppText kind="strong" color="quiet" style={{ marginTop: -SPACE.md }}>
        {job.studioName || text.common.deletedUser}
      </AppText>
      <JobTags job={job} />
      {children}
      <Card style={{ gap: SPACE.xs }}>
        <JobFacts job={job} where={where} />
        <Fact icon="barbell-outline">{apparatusLabel(job.apparatus)}</Fact>
        <Fact icon="calendar-clear-outline">
          {skipped.length > 0 && text.timetable.except(skipped.map(formats.day).join(', '))}
        </Fact>
        {job.leftOut.length > 0 && (
          <ClassSummary title={text.jobs.notIncluded} classes={job.leftOut} zone={job.zone} />
        )}
        {job.cancelled.length > 0 && (
          <ClassSummary title={text.bookings.isCancelled} classes={job.cancelled} zone={job.zone} />
        )}
        <AddressLink {...job} />
      </Card>
      {job.description ? (
        <Section title={text.jobs.description}>
          <AppText selectable>{job.description}</AppText>
        </Section>
      ) : null}
      {job.studioName ? (
        <Card>
          <LinkRow
            leading={<StudioLogo studioId={job.studioId} name={job.studioName} />}
            title={job.studioName}
            detail={text.studios.view}
            onPress={() => navigation.navigate('StudioDetail', { studioId: job.studioId })}
          />
        </Card>
      ) : null}
    </FormScroll>
  );
}
