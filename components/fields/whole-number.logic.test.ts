import { expect, it } from 'vitest';

import { parseWholeNumber } from './whole-number.logic';

it.each([
  [' 12 ', 12],
  ['１２', 12],
  ['١٢', 12],
  ['۱۲', 12],
  ['', NaN],
  ['1.5', NaN],
  ['1e2', NaN],
  ['-3', NaN],
])('reads "%s" as %s', (typed, number) => expect(parseWholeNumber(typed)).toBe(number));
