import { httpsCallable } from 'firebase/functions';

import type { Call } from './call.logic';
import { checkConnection, requireConnection } from './connectivity';
import { DEADLINE } from './deadline';
import { failureReason, Refusal } from './failure.logic';
import { functions } from './firebase';

async function send<Input, Output>({ name }: Call<Input, Output>, input: Input) {
  const api = httpsCallable<unknown, Output>(functions, 'api', { timeout: 1.5 * DEADLINE });
  try {
    return (await api({ name, input })).data;
  } catch (error) {
    if (failureReason(error) === 'unreachable') void checkConnection();
    throw error;
  }
}

/** For a call that changes nothing. */
export async function askServer<Input, Output>(call: Call<Input, Output>, input: NoInfer<Input>) {
  await requireConnection();
  return send(call, input);
}

/** Every call is safe to repeat, so a lost answer is asked for again. */
export async function callServer<Input, Output>(call: Call<Input, Output>, input: NoInfer<Input>) {
  const ATTEMPTS = 2;
  await requireConnection();
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    try {
      return await send(call, input);
    } catch (error) {
      if (failureReason(error) !== 'unreachable') throw error;
    }
  }
  throw new Refusal('unconfirmed');
}
