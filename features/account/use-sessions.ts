import { useBackgroundTask } from '@/hooks/use-background-task';
import { callServer } from '@/services/server-calls';

import { signOutIfOlderThan } from './account-source';
import { endOlderSessionsCall } from './account.logic';
import { useSession } from './session-store';

/** After a sign-in, has the server end the sessions that a password reset left behind. */
export function useEndOlderSessions() {
  useBackgroundTask(async () => {
    if (!useSession.getState().isNewSignIn) return;
    await callServer(endOlderSessionsCall, {});
    useSession.setState({ isNewSignIn: false });
  }, null);
}

/** Signs this phone out if its own session is one of those. Its unsent work stays. */
export function useLeaveEndedSession(sessionsFrom = 0) {
  useBackgroundTask(() => signOutIfOlderThan(sessionsFrom), sessionsFrom);
}
