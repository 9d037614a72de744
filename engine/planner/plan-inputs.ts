import type { DateRange } from '@/utils/dates';

import { createFit } from '../fit';
import { openClasses, type Opening } from '../openings';
import { withBookings, type BookingTimes, type Schedule } from '../schedule';
import { suits, type Needs, type Skills } from '../skills';
import type { PlanSetting } from './runs';

type Sources<Job> = {
  schedule: Schedule;
  /** What studios could still book her for. */
  offers: BookingTimes[];
  jobs: Job[];
  applications: { jobId: string }[];
};

/** The jobs that a plan may use, and her week with her standing offers counted as bookings. */
export function planInputs<Job extends Opening & Needs>(
  { schedule: booked, offers, jobs, applications }: Sources<Job>,
  resume: (Skills & { status: string }) | null,
  range: DateRange,
  now: number,
) {
  const appliedTo = new Set(applications.map(({ jobId }) => jobId));
  const schedule = withBookings(booked, offers);
  // Until she publishes a résumé, she is shown what a plan could hold.
  const candidates = jobs.filter(
    (job) => !appliedTo.has(job.id) && (resume?.status !== 'published' || suits(job, resume)),
  );
  return { candidates, setting: { schedule, fit: createFit(schedule), range, now } };
}

/** What most stands in the way when a plan comes out empty. */
export function planObstacle(candidates: Opening[], allJobs: Opening[], { fit, range, now }: PlanSetting) {
  const verdictsOf = (jobs: Opening[]) =>
    new Set(
      jobs
        .flatMap((job) => {
          const judge = fit(job);
          return openClasses(job, now, range).map((time) => judge(time));
        })
        .filter((verdict) => verdict !== 'far'),
    );
  const verdicts = verdictsOf(candidates);
  if (verdicts.has('free')) return 'cap';
  if (verdicts.has('hours')) return 'hours';
  if (verdicts.size > 0) return 'busy';
  return verdictsOf(allJobs).size > 0 ? 'unsuited' : 'radius';
}
