import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { LOOPBACK } from '@/dev/local/addresses';

setLogLevel('silent');

export const FIRESTORE_PORT = Number(process.env.FIRESTORE_EMULATOR_HOST?.split(':')[1]);

/** The app's SDK, signed in as a user and subject to the rules. */
export function connectAs(userId: string, port = FIRESTORE_PORT) {
  const firestore = getFirestore(initializeApp({ projectId: process.env.GCLOUD_PROJECT }, randomUUID()));
  connectFirestoreEmulator(firestore, LOOPBACK, port, { mockUserToken: { sub: userId } });
  return firestore;
}
