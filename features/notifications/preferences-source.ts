import { documentRef } from '@/services/documents';
import { writeOnce } from '@/services/writes';

import { DEFAULT_PREFERENCES, settingsCollection, type Preferences } from './settings.collection';

function saveSettings(userId: string, fields: object, isDone: (stored: Preferences) => boolean) {
  const document = settingsCollection.doc({ userId });
  return writeOnce({ document, isDone: (stored) => isDone(stored ?? DEFAULT_PREFERENCES) }, (transaction) =>
    transaction.set(documentRef(document), fields, { merge: true }),
  );
}

export const savePreference = (
  userId: string,
  name: Exclude<keyof Preferences, 'noticesReadAt'>,
  on: boolean,
) => saveSettings(userId, { [name]: on }, (stored) => stored[name] === on);

export const markNoticesRead = (userId: string, upTo: number) =>
  saveSettings(userId, { noticesReadAt: new Date(upTo) }, (stored) => stored.noticesReadAt >= upTo);
