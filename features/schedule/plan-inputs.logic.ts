import { type Application, isPending } from '@/features/applications/application.logic';
import { createDiary, type Engagement, type Routine } from '@/features/availability/diary.logic';
import { createFit } from '@/features/availability/fit.logic';
import type { DateRange } from '@/features/dates/days.logic';
import { openClasses, type Opening } from '@/features/jobs/job-classes.logic';
import type { Job } from '@/features/jobs/job.logic';
import type { Resume } from '@/features/resumes/resume.logic';
import { suits } from '@/features/teaching/teaching.logic';

import type { PlanSetting } from './runs.logic';
import { standingOffer } from './schedule-days.logic';

type Sources = { availability: Routine; bookings: Engagement[]; jobs: Job[]; applications: Application[] };

/** The jobs that a plan may use, and her week with her pending offers counted as bookings. */
export function planInputs(
  { availability, bookings, jobs, applications }: Sources,
  resume: Resume | null,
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
  const diary = createDiary(availability, [...bookings, ...pending]);
  // Until she publishes a résumé, she is shown what a plan could hold.
  const candidates = jobs.filter(
    (job) => !applicationTo.has(job.id) && (resume?.status !== 'published' || suits(job, resume)),
  );
  return { candidates, setting: { diary, fit: createFit(diary), range, now } };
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
