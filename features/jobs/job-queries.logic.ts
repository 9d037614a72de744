import type { Apparatus, JobType } from '@/constants/teaching';
import { within } from '@/engine/classes';
import { openClassSet } from '@/engine/openings';
import { datesOf } from '@/engine/timetable';
import { searchCells, wordSearchCells } from '@/features/places/cells.logic';
import { filterIf, whereEqual } from '@/services/query.logic';
import { firstLimit, type Search } from '@/services/search.logic';
import { DAY, monthOf, rangesOverlap, type DateRange } from '@/utils/dates';
import { isInside, type Circle } from '@/utils/geo';
import { dateIn } from '@/utils/time-zones';
import { hasWordsBeginning } from '@/utils/words';

import { takesApplications } from './job-state.logic';
import { jobsCollection, type Job } from './job.collection';
import { isFeatured } from './job.logic';

export const MAX_CALENDAR_JOBS = 2000;

export type JobFilters = {
  circle: Circle | null;
  type: JobType | null;
  country: string | null;
  apparatus: Apparatus | null;
  /** Its first day. */
  month?: string | null;
  /** Beginnings of words in the title, the longest first. */
  words?: string[];
};

export const jobListQuery = (
  { type, country, apparatus, words = [] }: Omit<JobFilters, 'circle'>,
  area: Circle | Circle[] | null,
) =>
  jobsCollection.query({
    where: [
      ['listed', '==', true],
      words.length > 0
        ? ['titleCells', 'array-contains-any', wordSearchCells(area, words)]
        : ['cells', 'array-contains-any', searchCells(area, apparatus)],
      ...filterIf('listedAs', type),
      ...filterIf('country', country),
    ],
    orderBy: [
      ['featured', 'desc'],
      ['publishedAt', 'desc'],
    ],
    limit: firstLimit(area !== null),
  });

const hasWorkIn = (job: Job, range: DateRange, now: number) =>
  job.timetable ? within(openClassSet(job, now), range).length > 0 : rangesOverlap(datesOf(job), range);

export function jobSearch({ circle, ...filters }: JobFilters): Search<Job> {
  const { apparatus, month, words = [] } = filters;
  const range = month && monthOf(month);

  return {
    query: jobListQuery(filters, circle),
    keep: (job) =>
      isInside(job, circle) &&
      takesApplications(job, Date.now()) &&
      (!apparatus || job.apparatus.includes(apparatus)) &&
      (!range || hasWorkIn(job, range, Date.now())) &&
      (words.length === 0 || hasWordsBeginning(job.title, words)),
    readBudget: 500,
  };
}

export const inListOrder = (jobs: Job[], now: number) =>
  [...jobs].sort(
    (a, b) =>
      Number(isFeatured(b, now)) - Number(isFeatured(a, now)) || (b.publishedAt ?? 0) - (a.publishedAt ?? 0),
  );

export const calendarJobsQuery = (circle: Circle, range: DateRange) =>
  jobsCollection.query({
    where: [
      ['listed', '==', true],
      ['cells', 'array-contains-any', searchCells(circle)],
      ['lastDate', '>=', range.from],
      ['firstDate', '<=', range.to],
    ],
    orderBy: [
      ['lastDate', 'asc'],
      ['firstDate', 'asc'],
    ],
    limit: MAX_CALENDAR_JOBS,
  });

export const studioJobsQuery = (studioId: string, status: Job['status']) =>
  jobsCollection.query({
    where: [
      ['studioId', '==', studioId],
      ['status', '==', status],
    ],
    orderBy: [['createdAt', 'desc']],
  });

/** What others see on a studio's page. */
export const listedJobsQuery = (studioId: string) =>
  jobsCollection.query({ where: whereEqual({ studioId, listed: true }), orderBy: [['createdAt', 'desc']] });

export const latestCoverJobsQuery = (studioId: string) =>
  jobsCollection.query({ where: whereEqual({ studioId, isCover: true }), orderBy: [['createdAt', 'desc']] });

/** Two days' margin takes in every zone's today. */
const studioJobsNotOver = (dateField: string, fields: Record<string, string>, now: number) =>
  jobsCollection.query({
    where: [...whereEqual(fields), [dateField, '>=', dateIn('UTC', now - 2 * DAY)]],
    orderBy: [[dateField, 'asc']],
    limit: MAX_CALENDAR_JOBS,
  });

export const postingsQuery = (studioId: string, originId: string, now: number) =>
  studioJobsNotOver('lastDate', { studioId, originId }, now);

export const closedWithReleasesQuery = (studioId: string, now: number) =>
  studioJobsNotOver('releasedUntil', { studioId, status: 'closed' }, now);
