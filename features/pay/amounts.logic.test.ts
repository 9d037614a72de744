import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CURRENCIES, moneyFormat } from '@/utils/currencies';

import { printAmount, readAmount } from './amounts.logic';

describe('a typed amount', () => {
  it.each([
    ['45,50', 'EUR', 4550],
    ['45.50', 'GBP', 4550],
    ['45,5', 'EUR', 4550],
    [' £45 ', 'GBP', 4500],
    ['45 €', 'EUR', 4500],
    ['45,- €', 'EUR', 4500],
    ['gbp 45', 'GBP', 4500],
    ['$60', 'AUD', 6000],
    ['R$ 80,00', 'BRL', 8000],
    ['Fr. 80.-', 'CHF', 8000],
    ['450 kr', 'NOK', 45_000],
    ['45.', 'USD', 4500],
    ['1 200', 'SEK', 120_000],
    ['1\u202f200,50', 'EUR', 120_050],
    ['1.200,50', 'EUR', 120_050],
    ['1,200.50', 'USD', 120_050],
    ['1’200', 'CHF', 120_000],
    ['1.200.000', 'IDR', 120_000_000],
    ['1,20,000', 'INR', 12_000_000],
    ['5000', 'JPY', 5000],
    ['5,000', 'JPY', 5000],
    ['￥５０００', 'JPY', 5000],
    ['5000円', 'JPY', 5000],
    ['25.000', 'CLP', 25_000],
    ['١٢٫٥', 'KWD', 12_500],
  ])('reads "%s" in %s as %i', (typed, currency, amount) => {
    expect(readAmount(typed, currency)).toEqual({ kind: 'clear', money: { amount, currency } });
  });

  it('follows a sign that names one currency, and asks about one that names several', () => {
    expect(readAmount('£45', 'EUR')).toEqual({ kind: 'clear', money: { amount: 4500, currency: 'GBP' } });
    expect(readAmount('$45', 'EUR')).toEqual({ kind: 'otherCurrency', sign: '$' });
  });

  it.each([
    ['1,200', 'GBP', [120_000, 120]],
    ['1.200', 'EUR', [120_000, 120]],
    ['12.500', 'KWD', [12_500_000, 12_500]],
  ])('asks which "%s" in %s means', (typed, currency, amounts) => {
    expect(readAmount(typed, currency)).toEqual({
      kind: 'ambiguous',
      choices: amounts.map((amount) => ({ amount, currency })),
    });
  });

  it.each([
    '',
    'ask us',
    '40-45',
    '40 50',
    '-45',
    '0',
    '45.5.5',
    '1,2,3',
    '45k',
    '£45 €',
    '4e3',
    '45.1234',
    '9'.repeat(100),
  ])('refuses "%s"', (typed) => expect(readAmount(typed, 'GBP')).toEqual({ kind: 'unreadable' }));

  it('refuses a fraction of a yen', () => expect(readAmount('45.5', 'JPY')).toEqual({ kind: 'unreadable' }));

  it('reads back whatever the field prints', () => {
    const anyMoney = fc.record({
      amount: fc.integer({ min: 1, max: 1e9 }),
      currency: fc.constantFrom('GBP', 'JPY', 'KWD', ...CURRENCIES.slice(0, 3)),
    });
    fc.assert(
      fc.property(anyMoney, (money) => {
        expect(readAmount(printAmount(money), money.currency)).toEqual({ kind: 'clear', money });
      }),
    );
  });
});

it.each([
  ['en-GB', 4500, 'GBP', '£45'],
  ['en-GB', 4550, 'GBP', '£45.50'],
  ['de-DE', 120_050, 'EUR', '1.200,50\u00a0€'],
  ['en-US', 5000, 'JPY', '¥5,000'],
  ['en-US', 1_250_000, 'IQD', 'IQD\u00a01,250'],
])('writes money as %s does, in ISO’s minor units', (locale, amount, currency, written) => {
  expect(moneyFormat(locale)({ amount, currency })).toBe(written);
});
