import fc from 'fast-check';
import { expect, it } from 'vitest';

import { countClasses, normalize, union } from '@/engine/class-sets';
import { classesIn, setOfClass, type ClassSet, type ClassTime } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { block, MONDAY } from '@/tests/support/dates';
import { parsedJob } from '@/tests/support/jobs';
import { DAY, HOUR, MINUTE, weeksFrom } from '@/utils/dates';
import { byStart } from '@/utils/intervals';
import { groupBy, sumOf, unique } from '@/utils/lists';

import { needingAttention } from './attention.logic';
import type { CoverRequest } from './cover.collection';
import { endOfHeadStart, nextWarning, openClassesOf, requestStateOf } from './request-state.logic';

const ZONE = 'Europe/London';
const job = parsedJob('job', block([2, 4], ['06:00', '18:00'], 2));
const all = classesIn(classSetOf(job), ZONE, weeksFrom(MONDAY, 2)).sort(byStart);
const setOf = (times: ClassTime[]) => normalize(times.flatMap(setOfClass));
const someClasses = fc.subarray(all, { minLength: 1 });

const requestFor = (classes: ClassSet, changes = {}): CoverRequest => ({
  id: 'request',
  studioId: job.studioId,
  jobId: job.id,
  classes,
  wanted: classes,
  note: '',
  status: 'open',
  needsConfirming: false,
  opensAt: null,
  isOpenToAll: false,
  warned: [],
  done: ['askRegulars'],
  createdAt: 1,
  ...changes,
});

it.each([
  [9 * HOUR, 2.25 * HOUR],
  [20 * MINUTE, 5 * MINUTE],
  [4 * DAY, DAY],
  [30 * DAY, DAY],
])('with %i ms to go, regulars have %i to themselves', (untilClass, headStart) => {
  const now = all[0].start - untilClass;
  expect(endOfHeadStart(setOf(all), ZONE, now) - now).toBe(headStart);
});

it('is open exactly while a class that it wants is untaken and has not started', () => {
  const anyTime = fc.integer({ min: all[0].start - DAY, max: all.at(-1).start + HOUR });
  fc.assert(
    fc.property(someClasses, fc.subarray(all), anyTime, (wanted, taken, now) => {
      const left = wanted.filter((time) => !taken.includes(time));
      const ahead = left.filter(({ start }) => start > now);
      const facts = [requestFor(setOf(wanted)), { ...job, taken: setOf(taken) }, now] as const;

      expect(openClassesOf(...facts)).toEqual(setOf(ahead));
      expect(requestStateOf(...facts)).toBe(
        ahead.length > 0 ? 'open' : left.length > 0 ? 'missed' : 'covered',
      );
    }),
  );
});

it('is cancelled with its job, its class, or a move to another site', () => {
  const classes = setOf([all[0]]);
  for (const change of [{ status: 'closed' }, { cancelled: classes }, { movedAt: 2 }])
    expect(requestStateOf(requestFor(classes), { ...job, ...change }, Date.now())).toBe('cancelled');
});

it('warns once for each day, three hours before its first open class', () => {
  fc.assert(
    fc.property(someClasses, (wanted) => {
      const dueTimes = [];
      let warned = [];
      for (let next; (next = nextWarning(setOf(wanted), warned, ZONE));) {
        dueTimes.push(next.dueAt);
        warned = union(warned, next.classes);
      }
      const days = [...groupBy(wanted, ({ date }) => date).values()];
      expect(dueTimes).toEqual(days.map(([first]) => first.start - 3 * HOUR));
    }),
  );
});

it('lists each class that needs attention once, the soonest first', () => {
  fc.assert(
    fc.property(someClasses, fc.subarray(all), (requested, released) => {
      const entries = needingAttention(
        [{ ...job, released: setOf(released) }],
        [requestFor(setOf(requested))],
        all[0].start - 10 * DAY,
      );
      const starts = entries.map(({ first }) => first.start);
      expect(starts).toEqual([...starts].sort());
      expect(sumOf(entries, ({ classes }) => countClasses(classes))).toBe(
        unique([...requested, ...released]).length,
      );
    }),
  );
});
