import { useEffect, useRef, useState } from 'react';

import { reportProblem } from '@/services/crash-reports';
import { failureReason, failureText, isWorthRetrying } from '@/services/failure.logic';
import { hideToast, showToast, type Toast } from '@/services/overlay-store';

/** Runs one thing at a time, so that a double tap does it once, and shows a failure with Retry. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => unknown) {
  const [busy, setBusy] = useState(false);
  const state = useRef({ work, running: false, failure: null as Toast | null });

  useEffect(() => {
    state.current.work = work;
  });
  useEffect(() => {
    const own = state.current;
    return () => hideToast(own.failure?.retry ? own.failure : null);
  }, []);

  async function run(...args: Args) {
    const own = state.current;
    if (own.running) return;
    own.running = true;
    hideToast(own.failure);
    setBusy(true);
    try {
      await own.work(...args);
    } catch (error) {
      const cause = failureReason(error);
      if (cause === 'unexpected') reportProblem(error);
      own.failure = {
        message: failureText(error),
        failed: true,
        retry: isWorthRetrying(cause) ? () => void run(...args) : undefined,
      };
      showToast(own.failure);
    } finally {
      own.running = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
