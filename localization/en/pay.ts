import { common } from './common';

export const pay = {
  rate: { class: (money: string) => `${money} per class`, hour: (money: string) => `${money} per hour` },
  and: ' and ',
  per: 'Paid by',
  units: { class: 'Per class', hour: 'Per hour' },
  currency: 'Currency',
  searchCurrency: 'Search for a currency',
  searchCurrencyHint: 'By its code, such as EUR, or by country.',
  noCurrency: 'No currency has that code, and no country that name.',
  whichAmount: (choices: string[]) => `Do you mean ${choices.join(' or ')}?`,
  whichCurrency: (sign: string, chosen: string) =>
    `Which currency is “${sign}”? It is not ${chosen}, so choose it under Currency.`,
  unknown: 'not stated',
  notStated: 'Pay not stated',
  agreed: (pay: string) => `Agreed pay: ${pay}`,
  agreedFor: (pay: string, amount: string) => `Agreed pay for ${amount}: ${pay}`,
  withoutRate: (count: number) => `${common.classes(count)} with no rate`,
  underpaid: { all: 'Below your minimum', some: 'Partly below your minimum' },
};

export const statement = {
  title: 'Monthly statement',
  link: 'Classes, hours and pay',
  heading: (month: string, name: string) => (name ? `${name}: classes in ${month}` : `Classes in ${month}`),
  line: (classes: string, pay: string, total: string) => `${classes} at ${pay}${total && `: ${total}`}`,
  noRate: (payText: string) => (payText ? `no rate (“${payText}”)` : 'no rate'),
  total: (total: string) => `Total: ${total}`,
  everyone: 'All together',
  toCome: (count: number) => `Includes ${common.classes(count)} still to come`,
  notAnInvoice: 'Booked classes, at the pay agreed for each. This is not an invoice.',
  shareAll: 'Share the whole month',
  shareOne: (name: string) => `Share the statement for ${name}`,
  cutShort: 'There are too many bookings since this month to read them all, so some may be missing.',
  empty: 'No classes this month',
  emptyBody: {
    instructor: 'Classes that studios book you for are added up here, by studio.',
    studio: 'Classes that you book instructors for are added up here, by instructor.',
  },
};
