import { httpsCallable } from 'firebase/functions';

import type { Call } from './call.logic';
import { requireConnection } from './connectivity';
import { DEADLINE } from './deadline';
import { functions } from './firebase';

export async function callServer<Input, Output>({ name }: Call<Input, Output>, input: Input) {
  requireConnection();
  const api = httpsCallable<unknown, Output>(functions, 'api', { timeout: 2 * DEADLINE });
  return (await api({ name, input })).data;
}
