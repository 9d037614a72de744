import { JOB_TYPES } from '@/constants/teaching';
import type { Rate } from '@/engine/pay';
import { classSetOf, type Dated } from '@/engine/timetable';
import type { Availability } from '@/features/availability/availability.collection';
import { blankAvailability } from '@/features/availability/availability.logic';
import { HOUR_PRESETS, withWindows } from '@/features/availability/hours.logic';
import { newApplication } from '@/features/hiring/application.logic';
import { blankJob } from '@/features/jobs/job-copies.logic';
import { listingFields } from '@/features/jobs/job-state.logic';
import type { JobForm } from '@/features/jobs/job.collection';
import { storedJobFields, UNTOUCHED_BY_SERVER } from '@/features/jobs/job.logic';
import { slotsOfGroups } from '@/features/jobs/slot-groups.logic';
import { DEFAULT_CLASS_MINUTES } from '@/features/jobs/timetable.logic';
import { atCentreOf, type Place } from '@/features/places/place.logic';
import type { Resume } from '@/features/profiles/resume.collection';
import { BLANK_RESUME, storedResumeFields } from '@/features/profiles/resume.logic';
import { firstSiteAt } from '@/features/profiles/site.logic';
import type { StudioForm } from '@/features/profiles/studio.collection';
import { storedStudio } from '@/features/profiles/studio.logic';
import { WEEKDAYS } from '@/utils/dates';

import { CITIES } from './people';

// Documents as the app stores them, for the sample data, the tests and the benchmark.
/** With just a `place`, it has one site there. */
export const studioRecord = (
  id: string,
  { place = CITIES.london, ...form }: Partial<StudioForm> & { place?: Place } = {},
) =>
  storedStudio(id, {
    name: 'Northlight Pilates',
    logoUrl: null,
    about: '',
    apparatus: ['mat', 'reformer'],
    website: '',
    sites: [firstSiteAt(atCentreOf(place))],
    ...form,
  });

export const resumeRecord = (
  userId: string,
  { status = 'published', visible = true, ...form }: Partial<Omit<Resume, 'id'>> = {},
) => ({
  ...storedResumeFields({
    ...BLANK_RESUME,
    displayName: 'Maya Okafor',
    headline: 'Reformer and mat teacher',
    apparatus: ['mat', 'reformer'],
    jobTypesWanted: [...JOB_TYPES],
    place: CITIES.london,
    ...form,
  }),
  userId,
  status,
  visible,
  updatedAt: new Date(),
});

export const availabilityRecord = (changes: Partial<Availability> = {}) => ({
  ...blankAvailability(CITIES.london),
  hours: withWindows([], WEEKDAYS, HOUR_PRESETS.allDay),
  ...changes,
});

export const sampleJobForm = (form: Partial<JobForm> = {}): JobForm => ({
  ...blankJob(CITIES.london),
  title: 'Reformer teacher',
  description: 'Small, friendly groups on eight reformers.',
  apparatus: ['reformer'],
  ...form,
});

export function jobRecord(
  studio: { id: string; name: string },
  form: Partial<JobForm> = {},
  publishedAt = new Date(),
) {
  const job = {
    ...storedJobFields(sampleJobForm(form)),
    ...UNTOUCHED_BY_SERVER,
    studioId: studio.id,
    studioName: studio.name,
    status: 'open',
    createdAt: publishedAt,
    publishedAt,
  };
  return { ...job, ...listingFields(job, publishedAt.getTime()), listed: true };
}

export const applicationRecord = (
  job: Dated & { id: string; studioId: string; rate: Rate | null },
  instructorId: string,
  offer = classSetOf(job),
  note = '',
) => ({
  ...newApplication(job, instructorId, { note, offer }),
  createdAt: new Date(),
  stageChangedAt: new Date(),
  offeredAt: new Date(),
});

export const weeklyAt = (days: number[], times: string[], minutes = DEFAULT_CLASS_MINUTES) => ({
  weekly: slotsOfGroups([{ days, times, minutes }]),
  skip: [],
});
