import { useEffect } from 'react';
import { z } from 'zod';

import { useAccount } from '@/features/account/use-account';
import { destinationOfTarget, pushTargetSchema } from '@/features/notifications/notice.logic';
import { onPushTapped, showPushesWhen } from '@/features/notifications/push-device';
import { openDestination, useRoutes, type Routes } from '@/screens/routes';

/** Undefined for a push that was meant for an earlier account on this phone. */
const targetOf = (data: unknown, userId: string) =>
  z.object({ userId: z.literal(userId), target: pushTargetSchema }).safeParse(data).data?.target;

/** Opens a tapped push, and shows none for the conversation that is on screen. */
export function usePushRouting() {
  const navigation = useRoutes();
  const { userId, role } = useAccount();

  useEffect(
    () =>
      onPushTapped((data) => {
        const target = targetOf(data, userId);
        if (target) openDestination(navigation, destinationOfTarget(target, role), role);
      }),
    [navigation, userId, role],
  );

  useEffect(
    () =>
      showPushesWhen((data) => {
        const target = targetOf(data, userId);
        const front = navigation.getState().routes.at(-1);
        if (target?.kind !== 'message' || front?.name !== 'Thread') return target !== undefined;
        return (front.params as Routes['Thread']).otherId !== target.senderId;
      }),
    [navigation, userId],
  );
}
