import { text } from '@/localization';

import type { Role } from './account.logic';

type Pair = Record<'studioId' | 'studioName' | 'instructorId' | 'instructorName', string>;

export function otherSideOf(pair: Pair, role: Role) {
  const other = role === 'studio' ? 'instructor' : 'studio';
  const name = pair[`${other}Name`];
  return { id: pair[`${other}Id`], name: name || text.common.deletedUser, deleted: name === '' };
}
