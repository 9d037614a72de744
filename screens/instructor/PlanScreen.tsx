import { useMemo, useState } from 'react';

import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { ownCurrency } from '@/features/availability/availability.logic';
import { askForPush } from '@/features/notifications/use-push';
import { useMyResume } from '@/features/profiles/use-resumes';
import { PlanProposal } from '@/features/schedule/components/PlanProposal';
import { PlanQuestion, usualQuestion } from '@/features/schedule/components/PlanQuestion';
import { useOpenings } from '@/features/schedule/use-openings';
import { useWeek } from '@/features/schedule/use-week';
import { allLoaded } from '@/hooks/loadable.logic';
import { useToday } from '@/hooks/use-clock';
import { text } from '@/localization';
import { weeksFrom } from '@/utils/dates';

import { ifStillHere, openClass, type ScreenProps } from '../routes';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const [question, setQuestion] = useState(usualQuestion(useToday()));
  const week = useWeek();
  const currency = week.data ? ownCurrency(week.data.availability) : null;
  const request = useMemo(() => {
    const { from, weeks, ...wish } = question;
    return { range: weeksFrom(from, weeks), wish: { ...wish, currency } };
  }, [question, currency]);
  const sources = allLoaded(week, useOpenings(week.data?.availability, request.range), useMyResume());

  const sent = ifStillHere(navigation, () => {
    navigation.popTo('Home', { screen: 'Applications' });
    askForPush();
  });

  return (
    <Screen title={text.plan.title} toolbar={<PlanQuestion value={question} onChange={setQuestion} />}>
      <Loaded from={sources}>
        {([own, openings, resume]) =>
          own && (
            <PlanProposal
              week={own}
              openings={openings}
              resume={resume}
              request={request}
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
