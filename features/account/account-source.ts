import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { text } from '@/localization';
import { wipeAccountStorage } from '@/services/account-storage';
import { failureReason, Refusal } from '@/services/failure.logic';
import { auth } from '@/services/firebase';
import { callServer } from '@/services/server-calls';

import { chooseRoleCall, type Role } from './account.logic';
import { useSession } from './session-store';

type Credentials = { email: string; password: string };

export async function signIn({ email, password }: Credentials) {
  useSession.setState({ isNewSignIn: true });
  await signInWithEmailAndPassword(auth, email, password);
}

export const signUp = ({ email, password }: Credentials) =>
  createUserWithEmailAndPassword(auth, email, password);
export const chooseRole = (role: Role) => callServer(chooseRoleCall, { role });
export const signedInEmail = () => auth.currentUser?.email ?? null;

/** Does not reveal whether the address has an account. */
export function requestPasswordReset(email: string) {
  auth.languageCode = text.dates.locale;
  return sendPasswordResetEmail(auth, email).catch((error: unknown) => {
    if (failureReason(error) !== 'wrongSignIn') throw error;
  });
}

export async function signOutIfOlderThan(sessionsFrom: number) {
  const token = sessionsFrom > 0 ? await auth.currentUser?.getIdTokenResult() : undefined;
  if (token && Date.parse(token.authTime) < 1000 * sessionsFrom) await signOut(auth);
}

export async function signOutAndWipe(userId: string) {
  await wipeAccountStorage(userId);
  await signOut(auth);
}

/** The server hears of the deletion, and erases the rest. */
export async function deleteAccount(password: string) {
  const user = auth.currentUser;
  if (!user?.email) throw new Refusal('unreachable');
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)).catch(
    (error: unknown) => {
      throw failureReason(error) === 'wrongSignIn' ? new Refusal('wrongPassword') : error;
    },
  );
  await deleteUser(user);
  await wipeAccountStorage(user.uid);
}
