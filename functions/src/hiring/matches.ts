import type { ClassTime } from '@/engine/classes';
import { createFit, tallyFit } from '@/engine/fit';
import { countedRange } from '@/engine/openings';
import { type BookingTimes, createSchedule, type ScheduleAvailability } from '@/engine/schedule';
import { suits } from '@/engine/skills';
import {
  availabilitySchema,
  blankAvailability,
  DEFAULT_RADIUS_KM,
} from '@/features/availability/availability.logic';
import { bookingSchema, bookingsOfManyQuery } from '@/features/hiring/booking.logic';
import type { Job } from '@/features/jobs/job.logic';
import { cellsAt } from '@/features/places/cells.logic';
import { type Resume, resumeSchema } from '@/features/profiles/resume.logic';
import { talentQuery } from '@/features/profiles/talent-search.logic';
import type { Reader } from '@/services/query.logic';
import { datesIn, later, weeksFrom } from '@/utils/dates';
import { isInside } from '@/utils/geo';
import { chunksOf } from '@/utils/lists';
import { dateIn } from '@/utils/time-zones';

import { parseRow, readList } from '../database';

const MAX_IN_REACH = 10_000;
const IDS_PER_QUERY = 30;

type Present = { resume: Resume; routine: ScheduleAvailability };

/** Whether she is within her radius of the job, and not off, on any of the dates. */
function isAround(routine: ScheduleAvailability, job: Job, dates: string[]) {
  const schedule = createSchedule(routine, []);
  return dates.some(
    (date) =>
      !schedule.on(date).off &&
      isInside(job, { centre: schedule.on(date).place, radiusKm: routine.radiusKm }),
  );
}

function datesThatMatter(job: Job, classes: ClassTime[]) {
  if (classes.length > 0) return [...new Set(classes.map(({ date }) => date))];
  const { from, to } = countedRange(job, Date.now());
  return datesIn(weeksFrom(later(from, dateIn(job.zone, Date.now())), 53)).filter((date) => date <= to);
}

async function countFree(reader: Reader, present: Present[], job: Job, classes: ClassTime[]) {
  const countable =
    classes.length > 0 ? present.filter(({ routine }) => createSchedule(routine, []).hasHours) : [];
  const [firstDate = ''] = classes.map(({ date }) => date).sort();
  const bookings = new Map<string, BookingTimes[]>(countable.map(({ resume }) => [resume.id, []]));
  const lists = await Promise.all(
    chunksOf([...bookings.keys()], IDS_PER_QUERY).map((ids) =>
      readList(reader, bookingsOfManyQuery(ids, firstDate), bookingSchema),
    ),
  );
  for (const booking of lists.flat()) bookings.get(booking.instructorId)?.push(booking);

  return present.map(({ resume, routine }) => {
    const booked = bookings.get(resume.id);
    return {
      resume,
      free: booked ? tallyFit(classes, createFit(createSchedule(routine, booked))(job)).free : null,
    };
  });
}

/**
 * Instructors with a published résumé that suits a job, whose own radius reaches it, with how many of the
 * classes each is free for. A studio's search leaves out those who opted out, and adds those nearby who
 * have stored no availability.
 */
export async function findMatches(
  reader: Reader,
  job: Job,
  classes: ClassTime[],
  audience: 'studio' | 'alerts',
) {
  const dates = datesThatMatter(job, classes);
  const nearby = talentQuery({ centre: job, radiusKm: DEFAULT_RADIUS_KM }, job.apparatus.at(-1) ?? null);
  const [reaching, nearbyResumes] = await Promise.all([
    reader.list({
      path: 'availability',
      where: [['reach', 'array-contains-any', cellsAt(job)]],
      limit: MAX_IN_REACH,
    }),
    audience === 'studio' ? readList(reader, { ...nearby, limit: MAX_IN_REACH }, resumeSchema) : [],
  ]);

  const inReach = new Map<string, ScheduleAvailability>();
  const consider = (id: string, routine: ScheduleAvailability) => {
    if (isAround(routine, job, dates)) inReach.set(id, routine);
  };
  for (const row of reaching) {
    const availability = parseRow(availabilitySchema, row);
    if (availability && (availability.discoverable || audience === 'alerts')) consider(row.id, availability);
  }

  const stored = new Set(reaching.map(({ id }) => id));
  const resumes = new Map(nearbyResumes.map((resume) => [resume.id, resume]));
  for (const resume of nearbyResumes) {
    if (resume.place && !stored.has(resume.id) && suits(job, resume))
      consider(resume.id, blankAvailability(resume.place));
  }
  const ids = [...inReach.keys()];
  const [moreResumes, reachingElsewhere] = await Promise.all([
    reader.get(ids.filter((id) => !resumes.has(id)).map((id) => `resumes/${id}`)),
    reader.get(ids.filter((id) => !stored.has(id)).map((id) => `availability/${id}`)),
  ]);
  for (const row of reachingElsewhere) if (row) inReach.delete(row.id);

  const present = [
    ...nearbyResumes,
    ...moreResumes.flatMap((row) => parseRow(resumeSchema, row) ?? []),
  ].flatMap((resume) => {
    const routine = inReach.get(resume.id);
    const listed = resume.status === 'published' && (resume.visible || audience === 'alerts');
    return routine && listed && suits(job, resume) ? [{ resume, routine }] : [];
  });
  return countFree(reader, present, job, classes);
}
