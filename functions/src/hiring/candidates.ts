import type { ClassTime } from '@/engine/classes';
import { countedRange } from '@/engine/openings';
import { whereaboutsOn } from '@/engine/schedule';
import { suits } from '@/engine/skills';
import { isWithinLimits } from '@/features/availability/availability-limits.logic';
import { availabilityCollection, type Availability } from '@/features/availability/availability.collection';
import { DEFAULT_RADIUS_KM } from '@/features/availability/availability.logic';
import type { Job } from '@/features/jobs/job.collection';
import { cellsAt } from '@/features/places/cells.logic';
import { resumesCollection, type Resume } from '@/features/profiles/resume.collection';
import { talentQuery } from '@/features/profiles/talent-search.logic';
import type { Filter } from '@/services/query.logic';
import type { Row } from '@/services/row.logic';
import { addDays, datesIn, earlier, later, YEAR_DAYS } from '@/utils/dates';
import { isInside } from '@/utils/geo';
import { unique } from '@/utils/lists';
import { dateIn } from '@/utils/time-zones';

import { parseOrSkip, readList, readMany, type Reader } from '../reading';

const MAX_IN_REACH = 10_000;

/** `availability` is null for someone who has stored none. */
export type Candidate = {
  resume: Resume;
  availability: Availability | null;
  isRegular?: boolean;
  relocates?: boolean;
};

export function usableAvailability(row: Row | null | undefined) {
  const availability = parseOrSkip(availabilityCollection.reader, row);
  return availability && isWithinLimits(availability) ? availability : null;
}

/** The dates of the classes or, for a job with none, up to a year of its own dates. */
function datesToCheck(job: Job, classes: ClassTime[]) {
  if (classes.length > 0) return unique(classes.map(({ date }) => date));
  const range = countedRange(job, Date.now());
  const from = later(range.from, dateIn(job.zone, Date.now()));
  return datesIn({ from, to: earlier(range.to, addDays(from, YEAR_DAYS)) });
}

function canReachOn(date: string, job: Job, availability: Availability) {
  const { off, place } = whereaboutsOn(date, availability);
  return !off && isInside(job, { centre: place, radiusKm: availability.radiusKm });
}

/** By instructor, each stored availability whose cells take in the job. One that cannot be used is null. */
async function readAvailabilityNear(reader: Reader, job: Job) {
  const where: Filter[] = [['reach', 'array-contains-any', cellsAt(job)]];
  const rows = await reader.list(availabilityCollection.query({ where, limit: MAX_IN_REACH }));
  return new Map(rows.map((row) => [row.id, usableAvailability(row)]));
}

type AvailabilityById = Awaited<ReturnType<typeof readAvailabilityNear>>;

/** Those who are within their radius of the job, and not off, on any of its dates. */
function idsInReach(near: AvailabilityById, job: Job, classes: ClassTime[]) {
  const dates = datesToCheck(job, classes);
  return [...near]
    .filter(([, availability]) => availability && dates.some((date) => canReachOn(date, job, availability)))
    .map(([id]) => id);
}

export const readResumes = (reader: Reader, ids: string[]) =>
  readMany(
    reader,
    ids.map((userId) => resumesCollection.doc({ userId })),
  );

async function readVisibleResumesNear(reader: Reader, job: Job) {
  const circle = { centre: job, radiusKm: DEFAULT_RADIUS_KM };
  const resumes = await readList(reader, {
    ...talentQuery(circle, job.apparatus.at(-1) ?? null),
    limit: MAX_IN_REACH,
  });
  return { all: resumes, inCircle: resumes.filter(({ place }) => place && isInside(place, circle)) };
}

async function withNoAvailability(reader: Reader, resumes: Resume[]) {
  const rows = await reader.get(resumes.map(({ id }) => availabilityCollection.doc({ userId: id })));
  return resumes.filter((_resume, index) => !rows[index]);
}

const candidatesAmong = (resumes: Resume[], near: AvailabilityById, job: Job): Candidate[] =>
  resumes
    .filter((resume) => resume.status === 'published' && suits(job, resume))
    .map((resume) => ({ resume, availability: near.get(resume.id) ?? null }));

/** Instructors with a published résumé that suits a job, and whose own radius reaches it. */
export async function findCandidates(reader: Reader, job: Job, classes: ClassTime[]) {
  const near = await readAvailabilityNear(reader, job);
  return candidatesAmong(await readResumes(reader, idsInReach(near, job, classes)), near, job);
}

/** The same for a studio's eyes: without those who opted out, and with neighbours who have stored no availability. */
export async function findVisibleCandidates(reader: Reader, job: Job, classes: ClassTime[]) {
  const [near, neighbours] = await Promise.all([
    readAvailabilityNear(reader, job),
    readVisibleResumesNear(reader, job),
  ]);

  const inReach = new Set(idsInReach(near, job, classes).filter((id) => near.get(id)?.discoverable));
  const alreadyRead = new Map(
    neighbours.all.filter(({ id }) => inReach.has(id)).map((resume) => [resume.id, resume]),
  );

  const [fromFurther, withoutHours] = await Promise.all([
    readResumes(
      reader,
      [...inReach].filter((id) => !alreadyRead.has(id)),
    ),
    withNoAvailability(
      reader,
      neighbours.inCircle.filter((resume) => !near.has(resume.id) && suits(job, resume)),
    ),
  ]);

  const resumes = [...alreadyRead.values(), ...fromFurther.filter(({ visible }) => visible), ...withoutHours];
  return candidatesAmong(resumes, near, job);
}
