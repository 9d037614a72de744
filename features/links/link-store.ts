import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onLinkOpened } from './link-device';
import { destinationOf, pathOf } from './routes.logic';

/** A link that has yet to be opened. It waits on the phone through signing in or up, even if the app is closed meanwhile. */
export const useWaitingLink = create(
  persist(() => ({ path: null as string | null }), {
    name: 'device/waitingLink',
    storage: createJSONStorage(() => AsyncStorage),
    // The link that started the app may arrive before the stored one has been read.
    merge: (stored, current) => (current.path ? current : { ...current, ...(stored as object) }),
  }),
);

export const followLinks = () =>
  onLinkOpened((link) => {
    const destination = destinationOf(link);
    if (destination) useWaitingLink.setState({ path: pathOf(destination) });
  });
