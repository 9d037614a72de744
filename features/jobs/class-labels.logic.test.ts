import { expect, it } from 'vitest';

import { createFormats } from '@/utils/date-formats';

import { describeClasses } from './class-labels.logic';

const formats = createFormats({ locale: 'en-GB', firstWeekday: 1, uses24Hours: true, zone: 'UTC' });
const tuesdays = { day: 2, at: '18:00', minutes: 50, from: '2027-03-01', except: [] };

it.each([
  [{ to: '2027-03-07' }, '2 Mar 2027'],
  [{ to: '2027-03-28', except: ['2027-03-23'] }, '2 Mar – 16 Mar 2027'],
  [{ to: null, except: ['2027-03-02'] }, 'From 9 Mar 2027'],
])('dates %j by its first and last class', (series, dates) => {
  expect(describeClasses([{ ...tuesdays, ...series }], formats)).toBe(`Tue · 18:00 · 50 min\n${dates}`);
});
