import type { ClassTime } from '@/engine/classes';
import { countedRange } from '@/engine/openings';
import { hasHours, whereaboutsOn } from '@/engine/schedule';
import { suits } from '@/engine/skills';
import { blankAvailability } from '@/features/availability/availability.logic';
import type { Job } from '@/features/jobs/job.collection';
import { addDays, datesIn, earlier, later, YEAR_DAYS } from '@/utils/dates';
import { isInside } from '@/utils/geo';
import { unique } from '@/utils/lists';
import { dateIn } from '@/utils/time-zones';

import { parseOrSkip, type StreamingReader } from '../reading';
import { unpackWeek, type Week } from './packed-week';
import { matchingCollection, type MatchingRecord } from './record.collection';

export const MAX_IN_REACH = 10_000;

export type Candidate = MatchingRecord & Week & { isRegular?: boolean; relocates?: boolean };

export const candidateOf = (record: MatchingRecord): Candidate => ({ ...record, ...unpackWeek(record.week) });

export const hasSetHours = ({ availability }: Candidate) => availability !== null && hasHours(availability);

/** Those whose résumé suits a job and whose reach holds any of these tokens. Streamed, so that a city is never held. */
export async function* suitedRecords(reader: StreamingReader, job: Job, tokens: string[]) {
  const query = matchingCollection.query({
    where: [['reach', 'array-contains-any', tokens]],
    limit: MAX_IN_REACH,
  });
  for await (const row of reader.stream(query)) {
    const record = parseOrSkip(query.schema, row);
    if (record && suits(job, record.profile)) yield record;
  }
}

/** The dates of the classes or, for a job with none, up to a year of its own dates. */
function datesToCheck(job: Job, classes: ClassTime[]) {
  if (classes.length > 0) return unique(classes.map(({ date }) => date));
  const range = countedRange(job, Date.now());
  const from = later(range.from, dateIn(job.zone, Date.now()));
  return datesIn({ from, to: earlier(range.to, addDays(from, YEAR_DAYS)) });
}

/** Makes a function that says whether someone is within her radius of a job, and not off, on any of its dates. */
export function reachTest(job: Job, classes: ClassTime[]) {
  const dates = datesToCheck(job, classes);

  return ({ availability: stored, profile }: Candidate) => {
    const availability = stored ?? blankAvailability(profile.place);
    return dates.some((date) => {
      const { off, place } = whereaboutsOn(date, availability);
      return !off && isInside(job, { centre: place, radiusKm: availability.radiusKm });
    });
  };
}
