import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import regions from '@/constants/region.json';

import { authPersistence } from './auth-persistence';
import { settings } from './settings';

const app = initializeApp(settings.firebase);

export const auth = initializeAuth(app, { persistence: authPersistence });
export const firestore = getFirestore(app);
export const functions = getFunctions(app, regions.functions);

if (settings.emulators) {
  const { host, ports } = settings.emulators;
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
