import { readFileSync } from 'node:fs';

import regions from '@/constants/region.json';
import firebaseConfig from '@/firebase.json';

export const LOOPBACK = '127.0.0.1';
export const PROJECT: string = JSON.parse(readFileSync('.firebaserc', 'utf8')).projects.default;

/** Tests move every port up by this much, so that they can run beside the demo. */
export const TEST_PORT_OFFSET = 10;

/** The ports of firebase.json, with those of the app and the push stand-in. PORT_OFFSET moves them all. */
export function localPorts(extraOffset = 0) {
  const offset = Number(process.env.PORT_OFFSET ?? 0) + extraOffset;
  const { auth, firestore, functions, hub } = firebaseConfig.emulators;
  return {
    offset,
    auth: auth.port + offset,
    firestore: firestore.port + offset,
    functions: functions.port + offset,
    hub: hub.port + offset,
    app: 8081 + offset,
    metro: 8082 + offset,
    push: 8083 + offset,
  };
}

export type Ports = ReturnType<typeof localPorts>;

/** Points this process and its children at the local services, and keeps every tool from calling home. */
export function pointAt(ports: Ports, appHost = LOOPBACK) {
  const { auth, firestore, functions } = ports;
  Object.assign(process.env, {
    APP_EMULATORS: JSON.stringify({ host: appHost, ports: { auth, firestore, functions } }),
    APP_URL: `http://${LOOPBACK}:${ports.app}`,
    GCLOUD_PROJECT: PROJECT,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${firestore}`,
    FUNCTIONS_URL: `http://${LOOPBACK}:${functions}/${PROJECT}/${regions.functions}`,
    HUB_URL: `http://${LOOPBACK}:${ports.hub}`,
    EXPO_BASE_URL: `http://${LOOPBACK}:${ports.push}`,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
  });
}
