// Rebuilds utils/data/offensive-words.json:
//   npm install --no-save cuss naughty-words @2toad/profanity && npx tsx scripts/build-word-list.mjs
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { fold } = require('../utils/fold.ts');

/** Anatomy and care, names, and words that are everyday ones in any of the three languages. */
const ALLOWED = `
  vulva senos pezon semen sexo bunda pis poop coon coons hooker hore beaner dink dinks flange muff fuk fuks kum kike paki
  poon quim prick chink spic homo negro cum bolas caliente heroina trio pinche maldito travesti cono cu corno pedo hoes
  ass asses piss crap retard`.split(/\s+/);

const words = new Set();
for (const [language, entry] of Object.entries({ en: 'cuss', es: 'cuss/es', pt: 'cuss/pt' })) {
  const { cuss } = await import(entry);
  // Each list alone holds everyday words, so a word must be rated sure by one and be in another too.
  const seconded = new Set(
    [...require('naughty-words')[language], ...require('@2toad/profanity').profaneWords.get(language)].map(
      fold,
    ),
  );
  for (const [word, sureness] of Object.entries(cuss)) {
    if (sureness === 2 && seconded.has(fold(word)) && !ALLOWED.includes(fold(word))) words.add(fold(word));
  }
}
writeFileSync('utils/data/offensive-words.json', `${JSON.stringify([...words].sort())}\n`);
