import { expect, it } from 'vitest';

import { isOlderVersion } from './versions';

it.each([
  ['2.9.0', '2.10.0', true],
  ['1.9.9', '2.0.0', true],
  ['2.0.0', '2.0.0', false],
  ['10.0.0', '9.1.1', false],
])('%s is older than %s: %s', (version, other, older) => {
  expect(isOlderVersion(version, other)).toBe(older);
});
