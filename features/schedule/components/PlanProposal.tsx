import { useState } from 'react';

import { FormScroll } from '@/components/fields/FormScroll';
import { ActionBar } from '@/components/patterns/ActionBar';
import { EmptyState } from '@/components/patterns/EmptyState';
import { Section } from '@/components/patterns/Section';
import { Skeleton } from '@/components/patterns/Skeleton';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Stack } from '@/components/primitives/Layout';
import { totalMinutes, type DatedClass } from '@/engine/classes';
import type { Run } from '@/engine/planner/runs';
import { WeeklyCap } from '@/features/availability/components/WeeklyCap';
import { useOffers } from '@/features/hiring/use-standing';
import type { Job } from '@/features/jobs/job.collection';
import type { Resume } from '@/features/profiles/resume.collection';
import { text } from '@/localization';
import { datesIn, type DateRange } from '@/utils/dates';

import type { Openings } from '../use-openings';
import { useProposal } from '../use-plan';
import type { Week } from '../use-week';
import { ApplyToAllSheet } from './ApplyToAllSheet';
import { PlanRun } from './PlanRun';
import { PlanWeek } from './PlanWeek';

type PlanLinks = {
  onOpenJob(jobId: string): void;
  onOpenClass(jobId: string, time: DatedClass): void;
  onEditAvailability(): void;
  onEditResume(): void;
  onSent(): void;
};
type Props = PlanLinks & { week: Week; openings: Openings; resume: Resume | null; range: DateRange };

export function PlanProposal({ week, openings, resume, range, ...links }: Props) {
  const [dropped, setDropped] = useState<string[]>([]);
  const offers = useOffers(week.schedule, openings.applications, openings.jobs);
  const proposal = useProposal(week, openings, offers, resume, range, dropped);
  // Held still while she applies, since each application changes the plan.
  const [applying, setApplying] = useState<typeof proposal>(null);
  if (!proposal) return <Skeleton inset />;

  const { runs, plannedOffers, obstacle } = proposal;
  const words = text.plan;
  const undo = dropped.length > 0 && (
    <Button look="bare" label={words.undoDrops} onPress={() => setDropped([])} />
  );

  function runRow(run: Run<Job>) {
    const later = plannedOffers.find(({ job }) => job === run.job)?.later ?? [];
    return (
      <PlanRun
        key={run.id}
        run={run}
        later={later.filter(({ day }) => day === run.weekday)}
        onOpen={() => links.onOpenJob(run.job.id)}
        onDrop={() => setDropped([...dropped, run.id])}
      />
    );
  }

  return (
    <>
      <FormScroll>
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
            <Stack gap={null}>
              <AppText kind="display" color="accent" accessibilityLiveRegion="polite">
                {words.gain(text.common.duration(totalMinutes(runs)))}
              </AppText>
              <AppText color="quiet">
                {words.makeUp(
                  runs.flatMap((run) => run.classes).length,
                  new Set(runs.map(({ job }) => job.studioId)).size,
                  text.common.duration(Math.round((7 * totalMinutes(runs)) / datesIn(range).length)),
                )}
              </AppText>
            </Stack>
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
            <Section title={words.inPlan} hint={words.dropHint}>
              {[...runs].sort((a, b) => a.weekday - b.weekday).map(runRow)}
              {undo}
            </Section>
          </>
        )}
        <Card>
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
