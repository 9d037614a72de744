import type { Reader } from '@/services/query.logic';
import { pairId } from '@/utils/ids';

import { activeUser } from '../calls';

export async function areBlocked(reader: Reader, a: string, b: string) {
  return (await reader.get([`blocks/${pairId(a, b)}`, `blocks/${pairId(b, a)}`])).some(Boolean);
}

/** Whether both accounts still exist, and neither has blocked the other. */
export async function canContact(reader: Reader, a: string, b: string) {
  const [blocked, ...users] = await Promise.all([
    areBlocked(reader, a, b),
    activeUser(reader, a),
    activeUser(reader, b),
  ]);
  return !blocked && users.every(Boolean);
}
