import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { withDeadline } from './deadline';
import { Refusal } from './failure.logic';
import { firestore } from './firebase';
import { settings } from './settings';

const PING_DEADLINE = 10_000;
const PING_EVERY = { online: 30_000, offline: 5000 };

const { emulators, firebase } = settings;
const FIRESTORE_ORIGIN = emulators
  ? `http://${emulators.host}:${emulators.ports.firestore}`
  : 'https://firestore.googleapis.com';
const PING_URL = `${FIRESTORE_ORIGIN}/v1/projects/${firebase.projectId}/databases/(default)/documents:batchGet`;

/** Wi-Fi can be connected with no internet behind it, so this asks the server, for no documents. Even a refusal is an answer. */
const pingServer = () =>
  withDeadline(
    fetch(PING_URL, { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{}' }),
    PING_DEADLINE,
  ).then(
    (response) => response.status < 500,
    () => false,
  );

let checksStarted = 0;
let latestAnswered = 0;
let nextCheck: ReturnType<typeof setTimeout> | undefined;
let watching = false;

/** Asks the server now, and tells the whole app whether it answered. */
export async function checkConnection() {
  const check = ++checksStarted;
  const online = await pingServer();
  if (check > latestAnswered) {
    latestAnswered = check;
    onlineManager.setOnline(online);
    clearTimeout(nextCheck);
    if (watching && focusManager.isFocused())
      nextCheck = setTimeout(checkConnection, online ? PING_EVERY.online : PING_EVERY.offline);
  }
  return onlineManager.isOnline();
}

export function watchConnectivity() {
  // Its reachability test would poll a Google address from iPhones.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => NetInfo.addEventListener(() => void checkConnection()));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      if (state === 'active') void checkConnection();
    });
    return () => subscription.remove();
  });
  // On phones Firestore cannot tell that the connection is back, and would wait up to a minute to try it.
  const unsubscribe = onlineManager.subscribe(
    (online) => void (online ? enableNetwork : disableNetwork)(firestore),
  );

  watching = true;
  void checkConnection();
  return () => {
    watching = false;
    clearTimeout(nextCheck);
    unsubscribe();
  };
}

/** Ends Firestore's wait between attempts. Its own queue runs these two in order, before any later read. */
export function reconnectNow() {
  void disableNetwork(firestore);
  void enableNetwork(firestore);
}

export async function requireConnection() {
  if (!onlineManager.isOnline() && !(await checkConnection())) throw new Refusal('offline');
}
