import { expect, it } from 'vitest';

import { normalize } from '@/engine/class-sets';
import { pounds } from '@/tests/support/jobs';
import { createFormats } from '@/utils/date-formats';
import { monthOf } from '@/utils/dates';

import type { AgreedPay } from './agreed-pay.logic';
import { statementOf, statementText } from './statement.logic';

const FEBRUARY = monthOf('2027-02-01');
const NOW = Date.parse('2027-02-20T00:00Z');
const formats = createFormats(
  { locale: 'en-GB', firstWeekday: 1, uses24Hours: true, zone: 'Europe/London' },
  NOW,
);
const mondays = (from: string, to: string | null) => [
  { day: 1, at: '18:00', minutes: 50, from, to, except: [] },
];
const bookingWith = (studioName: string, ...pay: AgreedPay[]) => ({
  studioId: studioName,
  studioName,
  zone: 'Europe/London',
  pay,
  classes: normalize(pay.flatMap(({ classes }) => classes)),
});

it('adds up each class at its own agreed pay, one currency at a time', () => {
  const bookings = [
    bookingWith(
      'Northlight',
      { rate: pounds(60), payText: '', classes: mondays('2027-01-04', '2027-02-08') },
      { rate: pounds(35), payText: '', classes: mondays('2027-02-22', null) },
    ),
    bookingWith('Maré', {
      rate: { amount: 3333, currency: 'EUR', per: 'hour' },
      payText: '',
      classes: mondays('2027-02-15', '2027-02-15'),
    }),
    { ...bookingWith('Maré'), classes: [{ ...mondays('2027-02-01', '2027-02-01')[0], at: '09:00' }] },
    bookingWith('Later', { rate: null, payText: '£50', classes: mondays('2027-03-01', null) }),
  ];

  expect(statementText('February', statementOf(bookings, FEBRUARY, 'instructor', NOW), formats))
    .toBe(`February

Maré
1 class at no rate
Mon 1 Feb: 09:00–09:50
1 class at €33.33 per hour: €27.78
Mon 15 Feb: 18:00–18:50
Total: 2 classes · 1 h 40 min · €27.78 · 1 class with no rate

Northlight
2 classes at £60 per class: £120
Mon 1 Feb: 18:00–18:50
Mon 8 Feb: 18:00–18:50
1 class at £35 per class: £35
Mon 22 Feb: 18:00–18:50
Total: 3 classes · 2 h 30 min · £155
Includes 1 class still to come

All together
Total: 5 classes · 4 h 10 min · €27.78 and £155 · 1 class with no rate

Booked classes, at the pay agreed for each. This is not an invoice.`);
});
