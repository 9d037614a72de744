import { useEffect, useEffectEvent } from 'react';

import { reportProblem } from '@/services/crash-reports';
import { failureReason } from '@/services/failure.logic';

import { useInForeground, useOnline } from './use-online';

const FIRST_WAIT = 2000;
const LONGEST_WAIT = 60_000;

/** Runs a task when online and whenever `cause` changes, and keeps trying, ever slower, until it succeeds. */
export function useBackgroundTask(task: () => Promise<unknown>, cause: unknown) {
  const online = useOnline();
  const inForeground = useInForeground();
  const runTask = useEffectEvent(task);

  useEffect(() => {
    if (!online) return;
    let timer: ReturnType<typeof setTimeout>;
    let wanted = true;
    const attempt = (wait: number) =>
      runTask().catch((error: unknown) => {
        if (wait === FIRST_WAIT && failureReason(error) === 'unexpected') reportProblem(error);
        if (wanted) timer = setTimeout(() => void attempt(Math.min(2 * wait, LONGEST_WAIT)), wait);
      });
    void attempt(FIRST_WAIT);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [online, inForeground, cause]);
}
