import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useUnread } from '@/features/messaging/use-unread';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { reportProblem } from '@/services/crash-reports';
import { queryClient } from '@/services/query-cache';

import { clearDeliveredPushes, setIconBadge } from './push-device';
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

  const { total } = useUnread();
  useEffect(() => void setIconBadge(total).catch(reportProblem), [total]);
}

/** While nobody is signed in, the phone gives up the last account's pushes. */
export function usePushCleanup() {
  useBackgroundTask(forgetDevice, null);
  useEffect(() => void Promise.all([setIconBadge(0), clearDeliveredPushes()]).catch(reportProblem), []);
}
