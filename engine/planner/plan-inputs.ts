import { createFit } from '../fit';
import { openClasses, type Opening } from '../openings';
import { isUnderpaid, type Rate } from '../pay';
import { withBookings, type BookingTimes, type Schedule } from '../schedule';
import { suits, workTypeOf, type Needs, type Skills } from '../skills';
import { runsOf, type PlanSetting } from './runs';

type Sources<Job> = {
  schedule: Schedule;
  /** What studios could still book her for. */
  offers: BookingTimes[];
  jobs: Job[];
  applications: { jobId: string }[];
  minimumPay: Rate | null;
};

/** The jobs that a plan may use, and her week with her standing offers counted as bookings. */
export function planInputs<Job extends Opening & Needs>(
  { schedule: booked, offers, jobs, applications, minimumPay }: Sources<Job>,
  resume: (Skills & { status: string }) | null,
  { range, wish }: Pick<PlanSetting, 'range' | 'wish'>,
  now: number,
) {
  const appliedTo = new Set(applications.map(({ jobId }) => jobId));
  const schedule = withBookings(booked, offers);
  // Until she publishes a résumé, she is shown what a plan could hold.
  const candidates = jobs.filter(
    (job) =>
      !appliedTo.has(job.id) &&
      (resume?.status !== 'published' ||
        suits({ apparatus: job.apparatus, type: workTypeOf(job, now) }, resume)),
  );
  return { candidates, setting: { schedule, fit: createFit(schedule), range, now, minimumPay, wish } };
}

/** What most stands in the way when a plan comes out empty. */
export function planObstacle(candidates: Opening[], allJobs: Opening[], setting: PlanSetting) {
  const { fit, range, now, minimumPay } = setting;
  const verdictsOf = (jobs: Opening[]) =>
    new Set(
      jobs
        .flatMap((job) => {
          const judge = fit(job);
          return openClasses(job, now, range).map((time) => {
            const verdict = judge(time);
            return verdict === 'free' && isUnderpaid(job.rate, time.minutes, minimumPay)
              ? 'underpaid'
              : verdict;
          });
        })
        .filter((verdict) => verdict !== 'far'),
    );
  const verdicts = verdictsOf(candidates);
  const hasRunWithoutCap = (job: Opening) => runsOf(job, setting, () => Infinity).length > 0;
  if (verdicts.has('free')) return candidates.some(hasRunWithoutCap) ? 'cap' : 'classLimit';
  if (verdicts.has('underpaid')) return 'underpaid';
  if (verdicts.has('hours')) return 'hours';
  if (verdicts.size > 0) return 'busy';
  return verdictsOf(allJobs).size > 0 ? 'unsuited' : 'radius';
}
