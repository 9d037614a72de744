import type { Judge } from '@/engine/fit';
import { openClasses } from '@/engine/openings';
import type { Rate } from '@/engine/pay';
import {
  circlesOfReach,
  type BookingTimes,
  type Schedule,
  type ScheduleAvailability,
} from '@/engine/schedule';
import type { Origin } from '@/features/places/use-origin';
import { useWithoutHidden } from '@/features/safety/use-blocks';
import { useFilters } from '@/features/search/filters-store';
import { mapList, type Loadable } from '@/hooks/loadable.logic';
import { useNow, useToday } from '@/hooks/use-clock';
import { useSearch } from '@/hooks/use-search';
import type { Search } from '@/services/search.logic';
import { monthOf } from '@/utils/dates';

import { underpaidPart } from './job-pay.logic';
import { inListOrder, jobListQuery, jobSearch } from './job-queries.logic';
import { takesApplications } from './job-state.logic';
import type { Job } from './job.collection';

type InstructorWeek = {
  availability: ScheduleAvailability & { minimumPay: Rate | null };
  bookings: BookingTimes[];
  schedule: Schedule;
  isWillingToRelocate: boolean;
  at(job: Job): { judge: Judge };
};

/** The Jobs list: the words, the filters, the order, "Fits my schedule" and her minimum. */
export function useJobSearch(origin: Origin, week: Loadable<InstructorWeek | null>, words: string[]) {
  const { radiusKm, type, country, month, apparatus, fitsOnly, hideUnderpaid } = useFilters();
  const now = useNow();
  const today = useToday();
  const judged = fitsOnly && week.data?.schedule.hasHours ? week.data : null;
  const minimum = (hideUnderpaid && week.data?.availability.minimumPay) || null;
  const filters = { type, country, month, apparatus, words };

  function fits(job: Job) {
    const judge = judged?.at(job).judge;
    return (
      !judge ||
      openClasses(job, now, month ? monthOf(month) : undefined).some((time) => judge(time) === 'free')
    );
  }

  function search(): Search<Job> {
    const chosen = jobSearch({ ...filters, circle: origin.circle(radiusKm) });
    const keep = (job: Job) => chosen.keep(job) && underpaidPart(job, minimum, now) !== 'all' && fits(job);
    if (!judged || judged.isWillingToRelocate || origin.circle(radiusKm)) return { ...chosen, keep };
    // Nothing beyond her reach can fit, so a worldwide search need not read it.
    return { ...chosen, keep, query: jobListQuery(filters, circlesOfReach(judged.availability, today)) };
  }

  const ready = origin.settled && !((fitsOnly || hideUnderpaid) && week.status === 'loading');
  const key = [
    'jobs',
    origin.key(radiusKm),
    filters,
    minimum,
    judged && [judged.availability, judged.bookings, judged.isWillingToRelocate],
  ];
  const list = useWithoutHidden(useSearch(key, search, ready), (job) => job.studioId);

  return mapList(list, (jobs) =>
    inListOrder(
      jobs.filter((job) => takesApplications(job, now)),
      now,
    ),
  );
}
