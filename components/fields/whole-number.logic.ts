import { withPlainDigits } from '@/utils/digits';

export function parseWholeNumber(typed: string) {
  const digits = withPlainDigits(typed);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
