import countryToCurrency from 'country-to-currency';

import { unique } from './lists';
import { memo } from './memo';

const BY_COUNTRY: Record<string, string> = countryToCurrency;

/** ISO 4217's own digits. Phones disagree on some, and a stored amount must mean the same on all of them. */
const WITHOUT_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const CURRENCIES = unique(Object.values(BY_COUNTRY)).sort();

export const currencyOf = (country: string) => BY_COUNTRY[country] ?? 'USD';

export function decimalsOf(currency: string) {
  if (WITHOUT_DECIMALS.includes(currency)) return 0;
  return WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** Makes a function that writes minor units as a locale does, with no decimals on a whole amount. */
export function moneyFormat(locale: string) {
  const formatOf = memo((currency: string) =>
    memo(
      (decimals: number) =>
        new Intl.NumberFormat(locale, {
          style: 'currency',
          currency,
          minimumFractionDigits: decimals,
          maximumFractionDigits: decimals,
        }),
    ),
  );

  return ({ amount, currency }: { amount: number; currency: string }) => {
    const major = amount / 10 ** decimalsOf(currency);
    return formatOf(currency)(Number.isInteger(major) ? 0 : decimalsOf(currency)).format(major);
  };
}
