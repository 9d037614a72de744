import { intersect, subtract } from '@/engine/class-sets';
import { upcoming, type ClassSet } from '@/engine/classes';
import { openClassSet } from '@/engine/openings';
import { keepsRate, type Rate } from '@/engine/pay';
import type { BookingTimes } from '@/engine/schedule';
import { jobStateOf, type JobState } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';

import { splitByPay, type AgreedPay } from './agreed-pay.logic';
import type { Application } from './application.collection';
import { predatesMove } from './application.logic';
import type { Booking } from './booking.collection';

const isOver = ({ stage }: Application) => stage === 'withdrawn' || stage === 'declined';

/** Whether the studio still owes her an answer. */
export const isPending = (application: Application) => !isOver(application) && application.stage !== 'hired';

/** How many of a job's applicants wait for an answer. */
export const pendingCount = ({ counts }: Job) =>
  (counts.new ?? 0) + (counts.shortlisted ?? 0) + (counts.interview ?? 0);

/** Whether news of the job concerns her. */
export const isInvolved = (application: Application) => !isOver(application);

export const canWithdraw = ({ stage }: Application) => stage !== 'hired' && stage !== 'withdrawn';

/** Why she cannot change her offer, or null if she can. */
export function refusalToAmend({ stage }: Application, job: Job, now: number) {
  if (stage === 'withdrawn' || stage === 'declined') return stage;
  return isOpen(job, now) ? null : 'jobClosed';
}

/** Her offer's classes to come, whoever has them. Empty once the offer is over. */
function liveOffer(application: Application, job: Job, now: number) {
  const isLive =
    isOpen(job, now) &&
    isInvolved(application) &&
    !application.offerLapsed &&
    !predatesMove(application, job);
  return isLive ? upcoming(application.offer, job.zone, now) : [];
}

/** Whether her offer waits for her to agree to the job's rate, which may pay less than the one that she applied at. */
export const awaitsRateAgreement = (application: Application, job: Job, now: number) =>
  intersect(liveOffer(application, job, now), openClassSet(job, now)).some(
    ({ minutes }) => !keepsRate(job.rate, minutes, application.rate),
  );

export const bindingOffer = (application: Application, job: Job, now: number) =>
  awaitsRateAgreement(application, job, now) ? [] : liveOffer(application, job, now);

/** What she has offered that is open. The server books nothing else. */
export const standingOffer = (application: Application, job: Job, now: number) =>
  intersect(bindingOffer(application, job, now), openClassSet(job, now));

/** What a studio could book her for now, at one job. */
export type Offer = BookingTimes & { job: Job };

/** What decides what happens next. */
type Situation =
  | 'withdrawn'
  | 'declined'
  | 'booked'
  | 'hiredUntimed'
  | 'closed'
  | 'ended'
  | 'filled'
  | 'untimed'
  | 'lapsed'
  | 'rateCut'
  | 'nothingOffered'
  | 'unchecked'
  | 'nothingBookable'
  | 'bookable';

export type Standing = {
  situation: Situation;
  /** These sets hold only classes that have not started. */
  booked: ClassSet;
  /** Offered and open. Once checked against her week, each is either bookable or unavailable. */
  offered: ClassSet;
  bookable: ClassSet | undefined;
  unavailable: ClassSet;
  /** Offered, but booked for someone else. A release would put them back in her offer. */
  takenByOthers: ClassSet;
  /** What her booked classes pay. */
  agreedPay: AgreedPay[];
  /** Set while her offer waits for her to agree to the job's new rate. */
  rateCut: { appliedAt: Rate | null; now: Rate | null } | null;

  next: {
    instructor: 'confirmOffer' | 'reviewRate' | 'changeOffer' | null;
    studio: 'hire' | 'bookMore' | null;
  };
};

type Facts = {
  application: Application;
  job: Job;
  booking: Pick<Booking, 'classes' | 'pay'> | null | undefined;
  /** `bookableClasses` of her standing offer: her phone works it out, and a studio asks the server. */
  bookable: ClassSet | undefined;
};

type Classes = Omit<Standing, 'situation' | 'next'>;

function classesOf({ application, job, booking, bookable }: Facts, now: number): Classes {
  const booked = upcoming(booking?.classes ?? [], job.zone, now);
  const offered = standingOffer(application, job, now);
  return {
    booked,
    offered,
    bookable: offered.length === 0 ? [] : bookable && intersect(offered, bookable),
    unavailable: bookable ? subtract(offered, bookable) : [],
    takenByOthers: intersect(bindingOffer(application, job, now), subtract(job.taken, booked)),
    agreedPay: booking ? splitByPay(booking, booked) : [],
    rateCut: awaitsRateAgreement(application, job, now)
      ? { appliedAt: application.rate, now: job.rate }
      : null,
  };
}

function situationOf({ application, job }: Facts, jobState: JobState, classes: Classes): Situation {
  const { stage, offerLapsed } = application;
  if (stage === 'withdrawn' || stage === 'declined') return stage;
  if (classes.booked.length > 0) return 'booked';
  if (stage === 'hired' && !job.timetable) return 'hiredUntimed';
  if (jobState !== 'open') return jobState === 'draft' ? 'closed' : jobState;
  if (!job.timetable) return 'untimed';
  if (offerLapsed) return 'lapsed';
  if (classes.rateCut) return 'rateCut';
  if (classes.offered.length === 0) return 'nothingOffered';
  if (!classes.bookable) return 'unchecked';
  return classes.bookable.length > 0 ? 'bookable' : 'nothingBookable';
}

function instructorAction(
  { application, job }: Facts,
  jobState: JobState,
  { takenByOthers, rateCut }: Classes,
) {
  const hasChoice = (jobState === 'open' && job.timetable !== null) || takenByOthers.length > 0;
  if (isOver(application) || !hasChoice) return null;
  if (rateCut) return 'reviewRate';
  return application.offerLapsed ? 'confirmOffer' : 'changeOffer';
}

function studioAction({ application, job }: Facts, { bookable, offered }: Classes) {
  const canBook = (bookable ?? offered).length > 0;
  if (application.stage === 'hired') return canBook ? 'bookMore' : null;
  return isPending(application) && (canBook || !job.timetable) ? 'hire' : null;
}

/** Where an application stands. Every card, sheet and calendar shows this, to both sides. */
export function standingOf(facts: Facts, now: number): Standing {
  const jobState = jobStateOf(facts.job, now);
  const classes = classesOf(facts, now);
  return {
    situation: situationOf(facts, jobState, classes),
    ...classes,

    next: { instructor: instructorAction(facts, jobState, classes), studio: studioAction(facts, classes) },
  };
}
