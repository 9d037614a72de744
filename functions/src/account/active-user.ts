import { usersCollection } from '@/features/account/user.collection';
import type { Row } from '@/services/row.logic';

import { parseOrSkip, type Reader } from '../reading';

/** A token outlives its account by up to an hour, so the stored user decides. */
export function activeUserOf(row: Row | null | undefined) {
  const user = parseOrSkip(usersCollection.reader, row);
  return user?.role && user.deletedAt === null ? { ...user, role: user.role } : null;
}

export type ActiveUser = NonNullable<ReturnType<typeof activeUserOf>>;

export async function activeUser(reader: Reader, userId: string) {
  const [row] = await reader.get([usersCollection.doc({ userId })]);
  return activeUserOf(row);
}
