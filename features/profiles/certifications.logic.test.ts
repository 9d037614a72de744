import { expect, it } from 'vitest';

import { certificationFilter } from './certifications.logic';

it.each([
  ['BASI', 'Comprehensive', 'BASI Pilates', true],
  ['BASI', 'Basic Mat', 'Gym School', false],
  ['basi', 'Mat', 'Body Arts & Science International', true],
  ['STOTT', 'Reformer', 'Merrithew', true],
  ['merri', 'Reformer', 'Merrithew', true],
  ['Merrithew reformer', 'Reformer', 'STOTT PILATES®', true],
  ['STOTT reformer', 'Mat', 'Merrithew', false],
  ['NCPT', 'PMA-CPT', 'Exam', true],
  ['polest', 'Mat', 'Polestar', true],
  ['star', 'Mat', 'Polestar', false],
])('"%s" against %s from %s is %s', (typed, name, body, matches) => {
  expect(certificationFilter(typed)([{ name, body, year: 2020 }])).toBe(matches);
});
