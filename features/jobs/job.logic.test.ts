import { describe, expect, it } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { sampleJobForm, weeklyAt } from '@/dev/sample/records';
import { setOfClass } from '@/engine/classes';
import { coverOf, openClasses } from '@/engine/openings';
import { classSetOf } from '@/engine/timetable';
import { block, MONDAY } from '@/tests/support/dates';
import { parsedJob, problemsWith } from '@/tests/support/jobs';
import { addDays } from '@/utils/dates';

import { jobStateOf, listingFields } from './job-state.logic';
import type { JobForm } from './job.collection';
import { isOpen, newJobSchema } from './job.logic';

const problems = (form: Partial<JobForm>) =>
  problemsWith(newJobSchema, sampleJobForm({ ...block([2], ['18:00']), ...form }));

describe('the job form', () => {
  it('accepts a dated block, and a permanent job with no dates', () => {
    expect(problems({})).toEqual({});
    expect(problems({ type: 'permanent', startDate: null, endDate: null })).toEqual({});
  });

  it.each<[Partial<JobForm>, string, string]>([
    [{ title: '  ab  ' }, 'title', 'at least 4'],
    [{ description: 'x'.repeat(4001) }, 'description', 'at most 4000'],
    [{ endDate: null }, 'endDate', 'Choose a date'],
    [{ endDate: addDays(MONDAY, -1) }, 'endDate', 'before the start'],
    [{ endDate: '2999-01-01' }, 'endDate', 'within 5 years'],
    [{ startDate: '2020-01-01', endDate: '2020-02-01' }, 'endDate', 'has passed'],
    [{ endDate: MONDAY }, 'timetable', 'No class falls'],
    [{ timetable: weeklyAt([2], ['18:00', '18:30']) }, 'timetable', 'overlap'],
    [{ timetable: weeklyAt([7, 1], ['23:30', '00:00']) }, 'timetable', 'overlap'],
    [{ timetable: weeklyAt([2], ['18:00'], NaN) }, 'timetable', 'from 10 to 480'],
    [{ timetable: weeklyAt([2], Array(101).fill('09:00')) }, 'timetable', 'limit of 100'],
  ])('refuses mistake %# beside its field', (form, field, message) => {
    expect(problems(form)).toEqual({ [field]: expect.stringContaining(message) });
  });
});

describe('a job’s life', () => {
  it('ends in Los Angeles on 30 June, and so closes at 07:00 UTC on 1 July', () => {
    const job = parsedJob('la', { place: CITIES.losAngeles, endDate: '2027-06-30' });
    const closing = Date.parse('2027-07-01T07:00Z');
    expect([isOpen(job, closing - 1), isOpen(job, closing)]).toEqual([true, false]);
  });

  it('counts cover, and is covered only when nothing is open', () => {
    const job = parsedJob('block', block([2, 4], ['18:00', '19:00']));
    const [all, now] = [classSetOf(job), Date.now()];
    const half = { ...job, taken: all.filter(({ day }) => day === 2) };
    expect(coverOf(half, now)).toEqual({ covered: 16, total: 32 });
    expect([jobStateOf(half, now), jobStateOf({ ...job, taken: all }, now)]).toEqual(['open', 'filled']);
  });

  it('is filled once all of its endless classes are booked', () => {
    const job = parsedJob('endless', { timetable: weeklyAt([2], ['18:00']) });
    const filled = { ...job, taken: classSetOf(job) };
    expect([jobStateOf(filled, Date.now()), listingFields(filled, Date.now()).listed]).toEqual([
      'filled',
      false,
    ]);
  });

  it('takes applications until its last open class starts', () => {
    const job = parsedJob('one-day', block([2], ['07:00', '18:00'], 1));
    const [morning, evening] = openClasses(job, Date.now());
    const halfBooked = { ...job, taken: setOfClass(evening) };
    expect([evening.start - 1, evening.start].map((now) => jobStateOf(job, now))).toEqual(['open', 'ended']);
    expect(listingFields(halfBooked, Date.now())).toEqual({
      listed: true,
      listedUntil: new Date(morning.start),
      listedAs: 'temporary',
    });
  });
});
