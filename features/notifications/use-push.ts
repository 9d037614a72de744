import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useUnread } from '@/features/messaging/use-unread';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { reportProblem } from '@/services/crash-reports';
import { queryClient } from '@/services/query-cache';

import { clearDeliveredPushes, clearMessagePushes, setIconBadge } from './push-device';
import { forgetDevice, registerDevice } from './push-source';
import { isPushAllowed, requestPushPermission } from './push-token';

const permission = queryOptions({
  queryKey: ['pushAllowed'],
  queryFn: isPushAllowed,
  networkMode: 'always',
  meta: { persist: false },
});

export const usePushAllowed = () => useQuery(permission).data;

/** Called after she does something that will get an answer. */
export const askForPush = () =>
  void requestPushPermission()
    .then(() => queryClient.invalidateQueries(permission))
    .catch(reportProblem);

export function usePushRegistration() {
  const allowed = usePushAllowed();
  const registered = useRef(false);
  useBackgroundTask(async () => {
    if (allowed === undefined || registered.current) return;
    await (allowed ? registerDevice() : forgetDevice());
    registered.current = allowed;
  }, allowed);
}

/** The icon shows the unread messages. Once she has read them all, their pushes leave the tray too. */
export function useIconBadge() {
  const { total } = useUnread();
  const shown = useRef(0);

  useEffect(() => {
    const hasReadAll = total === 0 && shown.current > 0;
    shown.current = total;
    (hasReadAll ? clearMessagePushes() : Promise.resolve())
      .then(() => setIconBadge(shown.current))
      .catch(reportProblem);
  }, [total]);
}

/** While nobody is signed in, the phone gives up the last account's pushes. */
export function usePushCleanup() {
  useBackgroundTask(forgetDevice, null);
  useEffect(
    () =>
      void clearDeliveredPushes()
        .then(() => setIconBadge(0))
        .catch(reportProblem),
    [],
  );
}
