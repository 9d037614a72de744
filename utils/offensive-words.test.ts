import { expect, it } from 'vitest';
import { z } from 'zod';

import { CATALOGUES } from '@/localization';
import { problemsWith } from '@/tests/support/jobs';

import { offensiveWordIn } from './offensive-words';
import { publicTextSchema } from './schemas';

it.each([
  ['What the FUCK?!', 'fuck'],
  ['¡Gilipollas!', 'gilipollas'],
  ['vai pro caralho😡', 'caralho'],
  ['“Maricón”', 'maricon'],
])('refuses "%s", and names the word', (typed, word) => {
  expect(problemsWith(z.object({ bio: publicTextSchema(0, 100) }), { bio: typed })).toEqual({
    bio: `Leave out “${word}”, which is not allowed here.`,
  });
});

it.each([
  'Pelvic floor, vaginal prolapse, anus, vulva, breast surgery, butt and glutes, sex after birth',
  'Suelo pélvico, senos, pezón, cola, glúteos, sala caliente, un trío, leche, color negro, el cono',
  'Assoalho pélvico, bunda, períneo, mama, um teste, rapariga, três bolas, sexo',
  'Scunthorpe, Essex, Cockburn, class assessment, magna cum laude, Dick, Fanny, Concha, Kike, Poon, Quim, Pinto',
])('leaves "%s" alone', (typed) => expect(offensiveWordIn(typed)).toBeNull());

it('leaves the app’s own words alone', () => expect(offensiveWordIn(JSON.stringify(CATALOGUES))).toBeNull());
