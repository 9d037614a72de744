import { useEffect, useEffectEvent, useState } from 'react';

import { Backdrop } from '@/components/patterns/Backdrop';
import { Loaded } from '@/components/patterns/Loaded';
import { Skeleton } from '@/components/patterns/Skeleton';
import { Button } from '@/components/primitives/Button';
import { signOutAndWipe } from '@/features/account/account-source';
import { useSession } from '@/features/account/session-store';
import { useStoredUser } from '@/features/account/use-account';
import { useEndOlderSessions, useLeaveEndedSession } from '@/features/account/use-sessions';
import { useUpdateNeeded } from '@/features/account/use-update-needed';
import { useWaitingLink } from '@/features/links/link-store';
import { text } from '@/localization';
import { RoleChoiceScreen } from '@/screens/auth/RoleChoiceScreen';
import { UpdateScreen } from '@/screens/shared/UpdateScreen';
import { reportProblem } from '@/services/crash-reports';

import { SignedIn } from './SignedIn';
import { SignedOut } from './SignedOut';
import { ThemedNavigation } from './ThemedNavigation';
import { GuardedStack, RouteStack } from './stack';

const PROFILE_EDITORS = { instructor: 'ResumeEditor', studio: 'StudioEditor' } as const;

function AccountGate({ userId }: { userId: string }) {
  const user = useStoredUser(userId);
  const update = useUpdateNeeded();
  useEndOlderSessions();
  useLeaveEndedSession(user.data?.sessionsFrom);
  const hasLink = useWaitingLink().path !== null;
  const [isNew, setNew] = useState(false);
  if (user.data === null && !isNew) setNew(true);

  const leave = () => signOutAndWipe(userId).catch(reportProblem);
  const leaveDeletedAccount = useEffectEvent(leave);
  const deleted = Boolean(user.data?.deletedAt);
  useEffect(() => {
    if (deleted) void leaveDeletedAccount();
  }, [deleted]);

  if (update) return <UpdateScreen userId={userId} url={update.url} />;

  if (user.data === null) {
    return (
      <ThemedNavigation>
        <GuardedStack>
          <RouteStack.Screen name="RoleChoice" component={RoleChoiceScreen} />
        </GuardedStack>
      </ThemedNavigation>
    );
  }
  if (!user.data?.role) {
    return (
      <Backdrop>
        <Loaded from={user}>{() => <Skeleton inset />}</Loaded>
        {user.status === 'failed' && <Button look="bare" label={text.account.signOut} onPress={leave} />}
      </Backdrop>
    );
  }
  const { role, purchaseToken } = user.data;
  return (
    <ThemedNavigation key={role} startOn={isNew && !hasLink ? PROFILE_EDITORS[role] : undefined}>
      <SignedIn userId={userId} role={role} purchaseToken={purchaseToken ?? ''} />
    </ThemedNavigation>
  );
}

/** Sends a session where it belongs: signing in, choosing a role, or home. */
export function SessionGate() {
  const { known, userId } = useSession();
  if (!known) return <Backdrop />;
  return userId ? (
    <AccountGate key={userId} userId={userId} />
  ) : (
    <ThemedNavigation>
      <SignedOut />
    </ThemedNavigation>
  );
}
