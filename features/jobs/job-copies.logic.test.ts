import { describe, expect, it } from 'vitest';

import { weeklyAt } from '@/dev/sample/records';
import { normalize, subtract } from '@/engine/class-sets';
import { within, type ClassSet } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { block, dayOfWeek, only } from '@/tests/support/dates';
import { parsedJob } from '@/tests/support/jobs';

import { coverJobFor, repeatOf } from './job-copies.logic';
import type { Job } from './job.collection';
import { CLOSED, jobFormOf, newJobSchema } from './job.logic';

const now = Date.now();
const dated = parsedJob('dated', block([2, 4], ['18:00'], 4));
const endless = parsedJob('endless', { timetable: weeklyAt([2, 4], ['18:00']) });
const closed = (job: Job, taken: ClassSet) => ({ ...job, ...CLOSED, taken });
const postAgain = (job: Job) => repeatOf(job, [job], now);

describe('Post again', () => {
  it('copies a closed job that nobody was booked for as it was', () => {
    expect(postAgain(closed(dated, []))).toEqual(jobFormOf(dated));
  });

  it('leaves out weekly classes that are booked', () => {
    const tuesdays = classSetOf(dated).filter(({ day }) => day === 2);
    expect(normalize(classSetOf(postAgain(closed(dated, tuesdays))))).toEqual(
      subtract(classSetOf(dated), tuesdays),
    );
  });

  it('follows a job that is still open or wholly booked, and asks for other times if that never ends', () => {
    for (const job of [dated, closed(dated, classSetOf(dated))])
      expect(postAgain(job)).toMatchObject({
        startDate: dayOfWeek(4, 5),
        endDate: null,
        timetable: dated.timetable,
      });
    expect(postAgain(endless).timetable.weekly).toEqual([]);
  });
});

it('makes a temporary job of the classes released from a closed one', () => {
  const released = [1, 3].flatMap((week) => within(classSetOf(dated), only(dayOfWeek(week, 2))));
  expect(normalize(classSetOf(newJobSchema.parse(coverJobFor(dated, released))))).toEqual(
    normalize(released),
  );
});
