import { fold } from '@/utils/fold';
import { wordsOf } from '@/utils/words';

import type { Certification } from './resume.collection';

/** Each line holds the names of one school or credential, folded, the longer before any that it contains. */
const SAME_BODIES = [
  ['stott', 'merrithew'],
  ['basi', 'body arts and science', 'body arts science'],
  [
    'ncpt',
    'npcp',
    'pma cpt',
    'pma',
    'pilates method alliance',
    'national pilates certification program',
    'nationally certified pilates teacher',
  ],
  ['appi', 'australian physiotherapy and pilates institute', 'australian physiotherapy pilates institute'],
  ['bcpa', 'body control'],
];

/** Its words, with each known name as one mark, which no other word begins with. */
function withBodiesMarked(typed: string) {
  let marked = ` ${fold(typed)} `;
  for (const [index, names] of SAME_BODIES.entries()) {
    for (const name of names) marked = marked.replaceAll(` ${name} `, ` #${index}# `);
  }
  return marked.split(' ').filter(Boolean);
}

/** A known school matches under any of its names, and never as part of a word. Other words match by their beginnings. */
export function certificationFilter(typed: string) {
  const wanted = withBodiesMarked(typed);

  function matches({ name, body }: Certification) {
    const held = [...wordsOf(`${name} ${body}`), ...withBodiesMarked(`${name} ${body}`)];
    return wanted.every((beginning) => held.some((word) => word.startsWith(beginning)));
  }
  return (certifications: Certification[]) => wanted.length === 0 || certifications.some(matches);
}
