import type { Money } from '@/engine/pay';
import { CURRENCIES, decimalsOf } from '@/utils/currencies';
import { withPlainDigits } from '@/utils/digits';

const DOLLARS = [
  ...CURRENCIES.filter((code) => code.endsWith('D')),
  ...'ARS BRL CLP COP CUP DOP MXN UYU'.split(' '),
];

/** The currencies that each sign is written for. */
const SIGNS: Record<string, string[]> = {
  $: DOLLARS,
  '¥': ['JPY', 'CNY'],
  KR: ['SEK', 'NOK', 'DKK', 'ISK'],
  '£': ['GBP'],
  '€': ['EUR'],
  US$: ['USD'],
  A$: ['AUD'],
  C$: ['CAD'],
  NZ$: ['NZD'],
  R$: ['BRL'],
  円: ['JPY'],
  元: ['CNY'],
  '₩': ['KRW'],
  '₹': ['INR'],
  '₪': ['ILS'],
  '₺': ['TRY'],
  '฿': ['THB'],
  FR: ['CHF'],
  ZŁ: ['PLN'],
  KČ: ['CZK'],
  FT: ['HUF'],
  R: ['ZAR'],
};

const MAX_TYPED_LENGTH = 40;
const THOUSANDS = /^[1-9]\d{0,2}(?:([ .,'])\d{2,3})?(?:\1\d{2,3})*$/;

/** The digits of a whole number, which may be grouped in thousands, or in India's lakhs. */
function wholeDigits(number: string) {
  if (/^\d*$/.test(number)) return number;
  return THOUSANDS.test(number) && /\d{3}$/.test(number) ? number.replace(/\D/g, '') : null;
}

/** Every amount, in minor units, that a number could mean: its last mark may part thousands or decimals. */
function amountsMeantBy(number: string, decimals: number) {
  const minorUnits = (whole: string | null, fraction: string) =>
    whole === null || fraction.replace(/0+$/, '').length > decimals
      ? []
      : [Number(whole + fraction.padEnd(decimals, '0').slice(0, decimals))];

  const asWhole = minorUnits(wholeDigits(number), '');
  const [, whole, mark = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (whole === undefined || whole.includes(mark) || (decimals === 0 && asWhole.length > 0)) return asWhole;
  return [...asWhole, ...minorUnits(wholeDigits(whole), fraction)];
}

type AmountReading =
  | { kind: 'clear'; money: Money }
  | { kind: 'ambiguous'; choices: Money[] }
  | { kind: 'otherCurrency'; sign: string }
  | { kind: 'unreadable' };

/** Reads an amount as people type it. A sign that names one currency wins over the chosen one. */
export function readAmount(typed: string, chosenCurrency: string): AmountReading {
  if (typed.length > MAX_TYPED_LENGTH) return { kind: 'unreadable' };
  const plain = withPlainDigits(typed)
    .replace(/’/g, "'")
    .replace(/[.,]-+/, '');
  const parts = /^([^\d\s.,]+\.?)?\s*([\d.,][\d.,' ]*?)\s*([^\d\s.,']+\.?)?$/.exec(plain);
  if (!parts) return { kind: 'unreadable' };

  const [, before = '', number = '', after = ''] = parts;
  const signs = [before, after].filter(Boolean).map((sign) => sign.toUpperCase().replace('.', ''));
  const named = signs.map((sign) => SIGNS[sign] ?? CURRENCIES.filter((code) => code === sign));
  const possible = CURRENCIES.filter((code) => named.every((codes) => codes.includes(code)));
  if (possible.length === 0) return { kind: 'unreadable' };

  const currency = possible.length === 1 ? (possible[0] ?? chosenCurrency) : chosenCurrency;
  if (signs.length > 0 && !possible.includes(currency))
    return { kind: 'otherCurrency', sign: before || after };

  const choices = amountsMeantBy(number, decimalsOf(currency))
    .filter((amount) => amount > 0)
    .map((amount) => ({ amount, currency }));
  if (choices.length > 1) return { kind: 'ambiguous', choices };
  return choices[0] ? { kind: 'clear', money: choices[0] } : { kind: 'unreadable' };
}

/** As text that `readAmount` reads back without a question. */
export function printAmount({ amount, currency }: Money) {
  const decimals = decimalsOf(currency);
  const major = amount / 10 ** decimals;
  if (Number.isInteger(major)) return String(major);
  // Three decimals would look like thousands.
  return major.toFixed(decimals === 3 ? 4 : decimals);
}
