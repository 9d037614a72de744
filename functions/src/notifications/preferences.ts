import { DEFAULT_PREFERENCES, settingsCollection } from '@/features/notifications/settings.collection';

import { readMany, type Reader } from '../reading';

export async function readPreferences(reader: Reader, userId: string) {
  const [preferences = DEFAULT_PREFERENCES] = await readMany(reader, [settingsCollection.doc({ userId })]);
  return preferences;
}
