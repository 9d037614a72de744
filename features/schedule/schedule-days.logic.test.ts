import { describe, expect, it } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { availabilityRecord } from '@/dev/sample/records';
import { createFit } from '@/engine/fit';
import { createSchedule } from '@/engine/schedule';
import { classSetOf } from '@/engine/timetable';
import type { Job } from '@/features/jobs/job.collection';
import { placeAtSite } from '@/features/profiles/site.logic';
import { block, dayOfWeek, only } from '@/tests/support/dates';
import { parsedJob, pounds } from '@/tests/support/jobs';
import { UXBRIDGE } from '@/tests/support/sites';
import { HOUR } from '@/utils/dates';

import { agendaOf, bestOpenings, rowsOf } from './agenda.logic';
import { marksOf } from './calendar.logic';
import { scheduleDays } from './schedule-days.logic';
import { stretchesOf } from './week-grid.logic';

const TUESDAY = dayOfWeek(1, 2);
const jobAt = (id: string, times: string[], form = {}) => parsedJob(id, { ...block([2], times, 1), ...form });

const bookingFor = (job: Job) => ({
  ...job,
  jobId: job.id,
  jobTitle: job.title,
  classes: classSetOf(job),
  pay: [],
});

function tuesdayWith({ changes = {}, bookings = [], ...others }) {
  const availability = availabilityRecord(changes);
  const schedule = createSchedule(availability, bookings);
  const none = { jobs: [], applications: [], offers: [], invitations: [], events: [] };
  const sources = {
    ...none,
    availability,
    schedule,
    fit: createFit(schedule),
    bookings,
    resume: { apparatus: ['reformer'] },
    ...others,
  };
  return scheduleDays(sources, only(TUESDAY), Date.now())[0];
}

describe('a day’s agenda', () => {
  it('runs in time order, with each gap’s openings together and the journey before a class', () => {
    const bookings = [
      jobAt('soho', ['09:00', '10:00', '19:00']),
      jobAt('uxbridge', ['14:00'], { place: placeAtSite(UXBRIDGE) }),
    ].map(bookingFor);
    const jobs = [jobAt('early', ['07:00']), jobAt('noon', ['12:00']), jobAt('half', ['11:30'])];
    const lines = agendaOf(tuesdayWith({ bookings, jobs }).entries, 'drive').map((item) => {
      if (item.type === 'journey') return `${item.minutes} of ${item.available} min`;
      return item.type === 'row'
        ? item.row.times.map(({ at }) => at).join()
        : item.rows.map(({ jobId }) => jobId).join();
    });
    expect(lines).toEqual([
      'early',
      '09:00,10:00',
      'half,noon',
      '45 of 190 min',
      '14:00',
      '45 of 250 min',
      '19:00',
    ]);
  });

  it('puts forward the opening that pays most', () => {
    const jobs = [35, 50, 40].map((amount) => jobAt(`at${amount}`, ['12:00'], { rate: pounds(amount) }));
    expect(bestOpenings(rowsOf(tuesdayWith({ jobs }).entries), 1)).toMatchObject([{ jobId: 'at50', km: 0 }]);
  });
});

it('shows no opening on apparatus that she does not teach, and says so of an invitation', () => {
  const jobs = [jobAt('tower', ['12:00'], { apparatus: ['tower'] })];
  expect(tuesdayWith({ jobs }).entries).toEqual([]);
  expect(tuesdayWith({ jobs, invitations: [{ jobId: 'tower' }] }).entries).toMatchObject([
    { obstacle: 'Needs Tower' },
  ]);
});

it('warns of an invitation on her day off, and draws it on no grid', () => {
  const day = tuesdayWith({
    changes: { timeOff: [only(TUESDAY)] },
    jobs: [jobAt('job', ['12:00'])],
    invitations: [{ jobId: 'job' }],
  });
  expect([day.entries, stretchesOf(day), marksOf(day)]).toMatchObject([
    [{ obstacle: 'Time off' }],
    [],
    ['off'],
  ]);
});

it('marks a trip, and shows the day’s part of an event that runs overnight', () => {
  const start = Date.parse(`${TUESDAY}T00:00Z`) - 3 * HOUR;
  const events = [{ start, end: start + 6 * HOUR, title: 'Flight', isBusy: true, days: null }];
  const day = tuesdayWith({ changes: { trips: [{ ...only(TUESDAY), place: CITIES.lisbon }] }, events });
  expect([day.trip, marksOf(day), day.entries]).toMatchObject([
    'Lisbon',
    ['trip', 'event'],
    [{ title: 'Flight', time: { at: '00:00' } }],
  ]);
});
