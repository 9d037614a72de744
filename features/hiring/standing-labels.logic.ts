import type { Role } from '@/features/account/account.logic';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import type { JobState } from '@/features/jobs/job-state.logic';
import { text } from '@/localization';

import type { Application } from './application.collection';
import { isPending, type Standing } from './standing.logic';

const STAGE_TONES = {
  new: 'info',
  shortlisted: 'warning',
  interview: 'warning',
  hired: 'accent',
  declined: 'danger',
  withdrawn: 'neutral',
  other: 'neutral',
} as const;

/** The stage, unless the job has overtaken it: an application that nobody answered is not New once the job is gone. */
export function statusLabel(application: Application, jobState: JobState, newLabel = text.stages.new) {
  const { stage } = application;
  if (!isPending(application) || jobState === 'open' || jobState === 'draft')
    return { label: stage === 'new' ? newLabel : text.stages[stage], tone: STAGE_TONES[stage] };
  const state = text.standing.jobStates[jobState];
  return { label: stage === 'new' ? state : `${state} · ${text.stages[stage]}`, tone: 'neutral' as const };
}

const PARTS = ['booked', 'offered', 'unavailable', 'takenByOthers'] as const;

/** A standing as one side reads it. Each class appears under one heading only. */
export function describeStanding(standing: Standing, role: Role) {
  const words = text.standing[role];
  const sets = { ...standing, offered: standing.bookable ?? standing.offered };
  const parts = PARTS.filter((name) => sets[name].length > 0).map((name) => ({
    name,
    title: words[name](describeAmount(sets[name])),
    classes: sets[name],
  }));
  return { parts, outlook: words.outlooks[standing.situation] };
}
