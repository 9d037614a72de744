import { memo } from './memo';

/** Makes a function that writes a number as a locale does, with exactly so many decimals. */
export function numberFormat(locale: string) {
  const formatOf = memo(
    (decimals: number) =>
      new Intl.NumberFormat(locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
  );
  return (number: number, decimals = 0) => formatOf(decimals).format(number);
}
