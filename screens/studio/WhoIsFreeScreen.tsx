import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { Tappable } from '@/components/primitives/Tappable';
import { InviteButton } from '@/features/hiring/components/InviteButton';
import { useWhoIsFree } from '@/features/hiring/use-hiring';
import type { Job } from '@/features/jobs/job.collection';
import { useJob } from '@/features/jobs/use-jobs';
import { InstructorSummary } from '@/features/profiles/components/InstructorSummary';
import { text } from '@/localization';

import { useRoutes, type ScreenProps } from '../routes';

function FreeInstructors({ job }: { job: Job }) {
  const navigation = useRoutes();
  const { list, total } = useWhoIsFree(job);
  return (
    <ItemList
      list={list}
      header={
        <Inline>
          <Caption title={job.title} detail={list.data && total === 0 ? text.hiring.nothingToCount : null} />
        </Inline>
      }
      empty={
        <EmptyState icon="people-outline" {...text.hiring.nobodyFree}>
          <Button
            label={text.hiring.browseTalent}
            onPress={() => navigation.popTo('Home', { screen: 'Talent' })}
          />
        </EmptyState>
      }
      renderItem={(instructor) => (
        <Card testID="free-instructor">
          <Tappable onPress={() => navigation.navigate('ResumeView', { instructorId: instructor.id })}>
            <InstructorSummary resume={instructor} />
          </Tappable>
          <Inline wrap style={{ justifyContent: 'space-between' }}>
            {instructor.free === null ? (
              <Tag icon="help-circle-outline" label={text.fit.unknown} />
            ) : (
              <Tag
                tone="accent"
                icon="checkmark-circle"
                label={text.hiring.freeFor(instructor.free, total)}
              />
            )}
            <InviteButton job={job} instructorId={instructor.id} />
          </Inline>
        </Card>
      )}
    />
  );
}

export function WhoIsFreeScreen({ route }: ScreenProps<'WhoIsFree'>) {
  return (
    <Screen title={text.hiring.whoIsFree}>
      <Loaded from={useJob(route.params.jobId)}>{(job) => <FreeInstructors job={job} />}</Loaded>
    </Screen>
  );
}
