import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { Refusal } from './failure.logic';
import { firestore } from './firebase';

export function watchConnectivity() {
  // Its reachability test would poll a Google address from iPhones.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  // On phones Firestore cannot tell that the connection is back, and would wait up to a minute to try it.
  return onlineManager.subscribe((online) => void (online ? enableNetwork : disableNetwork)(firestore));
}

/** Ends Firestore's wait between attempts. Its own queue runs these two in order, before any later read. */
export function reconnectNow() {
  void disableNetwork(firestore);
  void enableNetwork(firestore);
}

export function requireConnection() {
  if (!onlineManager.isOnline()) throw new Refusal('offline');
}
