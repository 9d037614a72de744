import { useState } from 'react';

import { FormScroll } from '@/components/fields/FormScroll';
import { ActionBar } from '@/components/patterns/ActionBar';
import { Callout } from '@/components/patterns/Callout';
import { EmptyState } from '@/components/patterns/EmptyState';
import { Skeleton } from '@/components/patterns/Skeleton';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import type { DatedClass } from '@/engine/classes';
import { MinimumPay } from '@/features/availability/components/MinimumPay';
import { WeeklyCap } from '@/features/availability/components/WeeklyCap';
import { useOffers } from '@/features/hiring/use-standing';
import type { Resume } from '@/features/profiles/resume.collection';
import { text } from '@/localization';

import { runsByStudio } from '../plan-summary.logic';
import type { Openings } from '../use-openings';
import { useProposal, type PlanRequest } from '../use-plan';
import type { Week } from '../use-week';
import { ApplyToAllSheet } from './ApplyToAllSheet';
import { PlanHeadline } from './PlanHeadline';
import { PlanStudio } from './PlanStudio';
import { PlanWeek } from './PlanWeek';

type PlanLinks = {
  onOpenJob(jobId: string): void;
  onOpenClass(jobId: string, time: DatedClass): void;
  onEditAvailability(): void;
  onEditResume(): void;
  onSent(): void;
};
type Props = PlanLinks & { week: Week; openings: Openings; resume: Resume | null; request: PlanRequest };

export function PlanProposal({ week, openings, resume, request, ...links }: Props) {
  const [dropped, setDropped] = useState<string[]>([]);
  const offers = useOffers(week.schedule, openings.applications, openings.jobs);
  const proposal = useProposal(week, openings, offers, resume, request, dropped);
  // Held still while she applies, since each application changes the plan.
  const [applying, setApplying] = useState<typeof proposal>(null);
  if (!proposal) return <Skeleton inset />;

  const { runs, plannedOffers, obstacle } = proposal;
  const { range, wish } = proposal.request;
  const hasOtherCurrency = openings.jobs.some(({ rate }) => rate && rate.currency !== wish.currency);
  const words = text.plan;
  const undo = dropped.length > 0 && (
    <Button look="bare" label={words.undoDrops} onPress={() => setDropped([])} />
  );

  return (
    <>
      {/* The answer to a new question starts at its top. */}
      <FormScroll key={JSON.stringify(proposal.request)}>
        {obstacle ? (
          <EmptyState icon="calendar-outline" title={words.nothingFits} body={words.obstacles[obstacle]}>
            {undo ||
              (obstacle === 'unsuited' ? (
                <Button label={text.profile.editResume} onPress={links.onEditResume} />
              ) : (
                <Button label={text.availability.edit} onPress={links.onEditAvailability} />
              ))}
          </EmptyState>
        ) : (
          <>
            <PlanHeadline runs={runs} range={range} />
            {wish.goal === 'pay' && wish.currency && hasOtherCurrency && (
              <Callout message={words.onlyCurrency(wish.currency)} />
            )}
            {runsByStudio(runs).map((jobs) => (
              <PlanStudio
                key={jobs[0]?.[0].studioId}
                jobs={jobs}
                plannedOffers={plannedOffers}
                travel={week.availability.travel}
                onOpenJob={links.onOpenJob}
                onDrop={(runId) => setDropped([...dropped, runId])}
              />
            ))}
            <AppText color="quiet">{words.dropHint}</AppText>
            {undo}
            <PlanWeek
              week={week}
              openings={openings}
              offers={offers}
              runs={runs}
              range={range}
              onOpenEntry={({ kind, jobId, time }) =>
                kind === 'booked' ? links.onOpenClass(jobId, time) : links.onOpenJob(jobId)
              }
            />
          </>
        )}
        <Card>
          <MinimumPay availability={week.availability} />
          <WeeklyCap availability={week.availability} />
        </Card>
      </FormScroll>
      {!obstacle && (
        <ActionBar>
          {resume?.status === 'published' ? (
            <Button
              label={words.applyToAll}
              onPress={() => setApplying(proposal)}
              busy={proposal.outdated}
              grow
            />
          ) : (
            <Button label={text.applications.publishFirst} onPress={links.onEditResume} grow />
          )}
        </ActionBar>
      )}
      {applying && (
        <ApplyToAllSheet
          offers={applying.plannedOffers}
          lastDate={applying.setting.range.to}
          onSent={() => {
            setApplying(null);
            links.onSent();
          }}
          onClose={() => setApplying(null)}
        />
      )}
    </>
  );
}
