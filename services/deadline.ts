import pTimeout from 'p-timeout';

import { Refusal } from './failure.logic';

export const DEADLINE = 20_000;

/** Firestore waits for a connection for ever, which would leave a spinner turning. */
export const withDeadline = <Result>(work: Promise<Result>, milliseconds = DEADLINE): Promise<Result> =>
  pTimeout(work, { milliseconds, message: new Refusal('unreachable') });
