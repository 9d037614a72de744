import type { DateRange } from '@/utils/dates';

import { createFit } from '../fit';
import { isPending, type JobOffer, standingOffer } from '../offers';
import { openClasses, type Opening } from '../openings';
import { type BookingTimes, createSchedule, type ScheduleAvailability } from '../schedule';
import { type Needs, type Skills, suits } from '../skills';
import type { PlanSetting } from './runs';

type Sources<Job> = {
  availability: ScheduleAvailability;
  bookings: BookingTimes[];
  jobs: Job[];
  applications: JobOffer[];
};

/** The jobs that a plan may use, and her week with her pending offers counted as bookings. */
export function planInputs<Job extends Opening & Needs>(
  { availability, bookings, jobs, applications }: Sources<Job>,
  resume: (Skills & { status: string }) | null,
  range: DateRange,
  now: number,
) {
  const applicationTo = new Map(applications.map((application) => [application.jobId, application]));
  const pending = jobs.flatMap((job) => {
    const application = applicationTo.get(job.id);
    return application && isPending(application)
      ? [{ studioId: job.studioId, zone: job.zone, classes: standingOffer(application, job, now) }]
      : [];
  });
  const schedule = createSchedule(availability, [...bookings, ...pending]);
  // Until she publishes a résumé, she is shown what a plan could hold.
  const candidates = jobs.filter(
    (job) => !applicationTo.has(job.id) && (resume?.status !== 'published' || suits(job, resume)),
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
