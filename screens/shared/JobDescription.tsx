import type { PropsWithChildren } from 'react';

import { FormScroll } from '@/components/fields/FormScroll';
import { Fact } from '@/components/patterns/Fact';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Section } from '@/components/patterns/Section';
import { Avatar } from '@/components/primitives/Avatar';
import { Card } from '@/components/primitives/Card';
import { Words } from '@/components/primitives/Words';
import { SPACE } from '@/constants/tokens';
import { useFormats } from '@/features/dates/clock-store';
import { inRange } from '@/features/dates/days.logic';
import { JobFacts } from '@/features/jobs/components/JobFacts';
import { JobTags } from '@/features/jobs/components/JobTags';
import type { Job } from '@/features/jobs/job.logic';
import { apparatusLabel } from '@/features/teaching/teaching.logic';
import { datesOf } from '@/features/timetable/timetable.logic';
import { text } from '@/localization';

import { useRoutes } from '../routes';
import { useMyOrigin } from './use-my-origin';

const LONG_TITLE = 40;

export function JobDescription({ job, children }: PropsWithChildren<{ job: Job }>) {
  const navigation = useRoutes();
  const formats = useFormats();
  const skipped = job.timetable?.skip.filter((date) => inRange(date, datesOf(job))) ?? [];
  return (
    <FormScroll>
      <Words
        kind={job.title.length > LONG_TITLE ? 'title' : 'display'}
        role="heading"
        maxFontSizeMultiplier={1.4}
      >
        {job.title}
      </Words>
      <Words kind="strong" color="quiet" style={{ marginTop: -SPACE.snug }}>
        {job.studioName || text.common.deletedUser}
      </Words>
      <JobTags job={job} />
      {children}
      <Card style={{ gap: SPACE.hair }}>
        <JobFacts job={job} where={useMyOrigin().describe(job)} />
        <Fact icon="barbell-outline">{apparatusLabel(job.apparatus)}</Fact>
        <Fact icon="calendar-clear-outline">
          {skipped.length > 0 && text.timetable.except(skipped.map(formats.day).join(', '))}
        </Fact>
      </Card>
      {job.description ? (
        <Section title={text.jobs.description}>
          <Words selectable>{job.description}</Words>
        </Section>
      ) : null}
      {job.studioName ? (
        <Card>
          <LinkRow
            leading={<Avatar name={job.studioName} />}
            title={job.studioName}
            detail={text.studios.view}
            onPress={() => navigation.navigate('StudioDetail', { studioId: job.studioId })}
          />
        </Card>
      ) : null}
    </FormScroll>
  );
}
