import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged } from 'firebase/auth';
import { create } from 'zustand';

import { openAccountStorage } from '@/services/account-storage';
import { reportProblem } from '@/services/crash-reports';
import { auth } from '@/services/firebase';

const LAST_USER_KEY = 'device/lastUser';

export const useSession = create(() => ({ known: false, userId: null as string | null, isNewSignIn: false }));

async function enter(userId: string | null) {
  const current = useSession.getState();
  if (current.known && current.userId === userId) return;
  if (userId) await openAccountStorage(userId);
  useSession.setState({ known: true, userId });
  await (userId ? AsyncStorage.setItem(LAST_USER_KEY, userId) : AsyncStorage.removeItem(LAST_USER_KEY));
}

/** Firebase asks its server before it names the user, so the last one is shown meanwhile. */
export function followSession() {
  let turn = AsyncStorage.getItem(LAST_USER_KEY)
    .then((userId) => (userId ? enter(userId) : undefined))
    .catch(reportProblem);
  return onAuthStateChanged(auth, (user) => {
    turn = turn.then(() => enter(user?.uid ?? null)).catch(reportProblem);
  });
}
