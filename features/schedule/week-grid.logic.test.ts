import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { classesIn } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { block, MONDAY, only } from '@/tests/support/dates';
import { timeOfMinute } from '@/utils/dates';

import type { CalendarDay, Entry } from './calendar.logic';
import { axisHours, shortName, stretchesOf, targetOf } from './week-grid.logic';

function dayWith(classes: [jobId: string, at: string][]): CalendarDay {
  const entries = classes.flatMap(([jobId, at]) =>
    classesIn(classSetOf(block([1], [at], 1)), 'UTC', only(MONDAY)).map((time): Entry => ({
      kind: 'opening',
      time,
      zone: 'UTC',
      jobId,
      title: jobId,
    })),
  );
  return { date: MONDAY, off: false, zone: 'UTC', windows: [], entries };
}

describe('a day in the week view', () => {
  it('draws one job’s back-to-back classes as one shape', () => {
    const day = dayWith([
      ['a', '09:00'],
      ['a', '10:00'],
      ['b', '11:00'],
    ]);
    expect(stretchesOf(day).map(({ from, to }) => [from, to])).toEqual([
      [540, 650],
      [660, 710],
    ]);
  });

  it('draws any thirty openings with no shape on top of another, and loses none', () => {
    const opening = fc.tuple(
      fc.constantFrom(...'abcdef'),
      fc.nat(90).map((quarter) => timeOfMinute(quarter * 15)),
    );
    fc.assert(
      fc.property(fc.array(opening, { minLength: 30, maxLength: 30 }), (classes) => {
        const shapes = stretchesOf(dayWith(classes));
        expect(shapes.filter((shape, index) => shape.to > (shapes[index + 1]?.from ?? Infinity))).toEqual([]);
        expect(shapes.flatMap(({ entries }) => entries)).toHaveLength(30);
      }),
    );
  });
});

it.each([
  [[], 9, 14],
  [[{ from: '16:00', to: '21:30' }], 16, 21],
  [[{ from: '22:00', to: '24:00' }], 18, 23],
  [[{ from: '06:30', to: '19:00' }], 6, 18],
])('fits the week’s axis to the hours %j', (windows, first, last) => {
  const hours = axisHours([{ ...dayWith([]), windows }]);
  expect([hours[0], hours.at(-1)]).toEqual([first, last]);
});

it('never lets one shape’s tap reach into another’s, and makes it a thumb tall where there is room', () => {
  const opening = fc.tuple(
    fc.constantFrom(...'abc'),
    fc.nat(90).map((quarter) => timeOfMinute(quarter * 15)),
  );
  fc.assert(
    fc.property(fc.array(opening, { minLength: 1, maxLength: 8 }), (classes) => {
      const shapes = stretchesOf(dayWith(classes));
      const targets = shapes.map((shape) => targetOf(shape, shapes, 90));
      expect(targets.filter(({ to }, index) => to > (targets[index + 1]?.from ?? Infinity))).toEqual([]);
      if (shapes.length === 1) expect(targets[0].to - targets[0].from).toBeGreaterThanOrEqual(90);
    }),
  );
});

it.each([
  ['The Spring Room', 'Spring Room'],
  ['Pilates am Rhein', 'am Rhein'],
  ['The Pilates Studio', 'The Pilates Studio'],
])('shortens %s to %s', (name, short) => expect(shortName(name)).toBe(short));
