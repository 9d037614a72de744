import { useState } from 'react';

import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Segments } from '@/components/patterns/Segments';
import { COUNTED_WEEKS } from '@/engine/classes';
import { askForPush } from '@/features/notifications/use-push';
import { useMyResume } from '@/features/profiles/use-resumes';
import { PlanProposal } from '@/features/schedule/components/PlanProposal';
import { useOpenings } from '@/features/schedule/use-openings';
import { useWeek } from '@/features/schedule/use-week';
import { allLoaded } from '@/hooks/loadable.logic';
import { useToday } from '@/hooks/use-clock';
import { text } from '@/localization';
import { weeksFrom } from '@/utils/dates';

import { ifStillHere, openClass, type ScreenProps } from '../routes';

const LENGTHS = [4, COUNTED_WEEKS, 12];

export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const [weeks, setWeeks] = useState(COUNTED_WEEKS);
  const range = weeksFrom(useToday(), weeks);
  const week = useWeek();
  const sources = allLoaded(week, useOpenings(week.data?.availability, range), useMyResume());

  const sent = ifStillHere(navigation, () => {
    navigation.popTo('Home', { screen: 'Applications' });
    askForPush();
  });

  return (
    <Screen
      title={text.plan.title}
      toolbar={<Segments options={LENGTHS} value={weeks} onChange={setWeeks} labelOf={text.common.weeks} />}
    >
      <Loaded from={sources}>
        {([own, openings, resume]) =>
          own && (
            <PlanProposal
              week={own}
              openings={openings}
              resume={resume}
              range={range}
              onOpenJob={(jobId) => navigation.navigate('JobDetail', { jobId })}
              onOpenClass={(jobId, time) => openClass(navigation, jobId, time)}
              onEditAvailability={() => navigation.navigate('Availability')}
              onEditResume={() => navigation.navigate('ResumeEditor')}
              onSent={sent}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
