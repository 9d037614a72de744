import { checkConnection } from '@/services/connectivity';
import { failureReason, Refusal } from '@/services/failure.logic';

import type { Loadable } from './loadable.logic';

type QueryResult<Data> = { data: Data | undefined; error: unknown; fetchStatus: string; refetch(): unknown };

/** What the device already holds wins over a failed refresh, unless it is known to be outdated. */
export function loadableOf<Data>({ data, error, fetchStatus, refetch }: QueryResult<Data>): Loadable<Data> {
  if (data !== undefined && failureReason(error) !== 'unreadable') return { status: 'ready', data };

  function retry() {
    void checkConnection();
    void refetch();
  }

  if (fetchStatus === 'paused') return { status: 'failed', error: new Refusal('offline'), retry };
  return error && fetchStatus === 'idle' ? { status: 'failed', error, retry } : { status: 'loading' };
}
