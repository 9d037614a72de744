import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays, weeksFrom } from '@/utils/dates';

import { intersect, isSubset, normalize, subtract, union } from './class-sets';
import { classesIn, type ClassSet } from './classes';
import { filterClasses } from './filter-classes';

const date = fc.nat(150).map((offset) => addDays('2027-01-04', offset));
const anySet = fc.array(
  fc.record({
    day: fc.constantFrom(1, 2),
    at: fc.constantFrom('09:00', '18:00'),
    minutes: fc.constant(50),
    from: date,
    to: fc.option(date, { freq: 3 }),
    except: fc.array(date, { maxLength: 12 }),
  }),
  { maxLength: 5 },
);

const listed = (set: ClassSet) =>
  [
    ...new Set(classesIn(set, 'UTC', weeksFrom('2027-01-04', 120)).map((time) => `${time.date} ${time.at}`)),
  ].sort();

describe('sets of classes', () => {
  it('combine as the lists of their classes do', () => {
    fc.assert(
      fc.property(anySet, anySet, (a, b) => {
        const inB = new Set(listed(b));
        expect(listed(union(a, b))).toEqual(listed([...a, ...b]));
        expect(listed(intersect(a, b))).toEqual(listed(a).filter((one) => inB.has(one)));
        expect(listed(subtract(a, b))).toEqual(listed(a).filter((one) => !inB.has(one)));
        expect(isSubset(a, b)).toBe(listed(a).every((one) => inB.has(one)));
      }),
    );
  });

  it('do not grow from being split and joined again', () => {
    fc.assert(
      fc.property(
        anySet,
        anySet,
        (a, b) => void expect(union(subtract(a, b), intersect(a, b))).toEqual(normalize(a)),
      ),
    );
  });

  it('keep just the classes that pass a test, open-ended ones included', () => {
    fc.assert(
      fc.property(anySet, date, (set, off) => {
        const kept = filterClasses(set, 'UTC', Date.parse('2027-01-04'), {
          changeDates: [off],
          zones: [],
          passes: (time) => time.date !== off,
        });
        expect(listed(kept)).toEqual(listed(set).filter((one) => !one.startsWith(off)));
      }),
    );
  });
});
