import { useState } from 'react';

import { OneOfField } from '@/components/fields/ChoiceFields';
import { ActionBar } from '@/components/patterns/ActionBar';
import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { Tappable } from '@/components/primitives/Tappable';
import { openClasses } from '@/engine/openings';
import { InviteButton } from '@/features/hiring/components/InviteButton';
import type { FreeInstructor } from '@/features/hiring/hiring.logic';
import { useWhoIsFree } from '@/features/hiring/use-hiring';
import { useInviteSelection, type InviteSelection } from '@/features/hiring/use-invite-selection';
import { InviteToJob } from '@/features/jobs/components/ShareJobButton';
import type { Job } from '@/features/jobs/job.collection';
import { useJob } from '@/features/jobs/use-jobs';
import { InstructorSummary } from '@/features/profiles/components/InstructorSummary';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';
import { unique } from '@/utils/lists';

import { useRoutes, type ScreenProps } from '../routes';

const DATES_OFFERED = 8;

type CardProps = {
  job: Job;
  date: string | null;
  instructor: FreeInstructor;
  among?: string[];
  total: number;
} & Pick<InviteSelection, 'selected' | 'toggle'>;

function FreeInstructorCard({ job, date, instructor, among, total, selected, toggle }: CardProps) {
  const navigation = useRoutes();
  const { id, free, displayName } = instructor;

  return (
    <Card testID="free-instructor">
      <Tappable onPress={() => navigation.navigate('ResumeView', { instructorId: id })}>
        <InstructorSummary resume={instructor} />
      </Tappable>
      <Inline wrap>
        {instructor.isRegular && <Tag tone="accent" icon="heart" label={text.regulars.regular} />}
        {free === null ? (
          <Tag icon="help-circle-outline" label={text.fit.unknown} />
        ) : (
          <Tag tone="accent" icon="checkmark-circle" label={text.hiring.freeFor(free, total)} />
        )}
      </Inline>
      <Inline wrap style={{ justifyContent: 'space-between' }}>
        <InviteButton job={job} instructorId={id} among={among} date={date}>
          <Chip
            role="checkbox"
            icon="square-outline"
            label={text.hiring.select}
            spokenLabel={text.hiring.selectOne(displayName)}
            selected={selected.includes(id)}
            onPress={() => toggle(id)}
          />
        </InviteButton>
      </Inline>
    </Card>
  );
}

function FreeInstructors({ job, firstDate }: { job: Job; firstDate: string | null }) {
  const navigation = useRoutes();
  const formats = useFormats();
  const [date, setDate] = useState(firstDate);
  const { list, total, pageOf } = useWhoIsFree(job, date);
  const { inviteAll, ...selection } = useInviteSelection(job.id, date);

  const openDates = unique(openClasses(job, useNow()).map((time) => time.date)).sort();
  const dates = unique([...openDates.slice(0, DATES_OFFERED), ...(firstDate ? [firstDate] : [])]).sort();

  const header = (
    <Stack gap="sm">
      <Inline>
        <Caption title={job.title} detail={list.data && total === 0 ? text.hiring.nothingToCount : null} />
      </Inline>
      {dates.length > 1 && (
        <OneOfField<string | null>
          label={text.hiring.freeWhen}
          options={[null, ...dates]}
          labelOf={(option) => (option ? formats.day(option) : text.hiring.allDates)}
          value={date}
          onChange={setDate}
        />
      )}
    </Stack>
  );

  return (
    <>
      <ItemList
        list={list}
        header={header}
        empty={
          <EmptyState icon="people-outline" {...text.hiring.nobodyFree}>
            <Button
              label={text.hiring.browseTalent}
              onPress={() => navigation.popTo('Home', { screen: 'Talent' })}
            />
            <InviteToJob job={job} />
          </EmptyState>
        }
        renderItem={(instructor) => (
          <FreeInstructorCard
            job={job}
            date={date}
            instructor={instructor}
            among={pageOf(instructor.id)}
            total={total}
            {...selection}
          />
        )}
      />
      {selection.selected.length > 0 && (
        <ActionBar>
          <Button
            label={text.hiring.inviteMany(selection.selected.length)}
            onPress={inviteAll.run}
            busy={inviteAll.busy}
            grow
          />
        </ActionBar>
      )}
    </>
  );
}

export function WhoIsFreeScreen({ route: { params } }: ScreenProps<'WhoIsFree'>) {
  return (
    <Screen title={text.hiring.whoIsFree}>
      <Loaded from={useJob(params.jobId)}>
        {(job) => <FreeInstructors job={job} firstDate={params.date ?? null} />}
      </Loaded>
    </Screen>
  );
}
