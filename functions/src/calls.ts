import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';

import type { Role } from '@/features/account/account.logic';
import type { Call } from '@/services/call.logic';
import { Refusal } from '@/services/failure.logic';

import { activeUser, type ActiveUser } from './account/active-user';
import { inTransaction } from './database';
import { readerOf, type Reader } from './reading';

/** Above a profile with the largest photo, or availability at all of its limits. */
const MAX_REQUEST_BYTES = 1_500_000;

type SignIn = { uid: string; token: { email?: string; auth_time?: number } } | undefined;

export type Handler<Output = unknown> = {
  name: string;
  run(input: unknown, signIn: SignIn): Promise<Output>;
};

/** Answers anyone, signed in or not. */
export const publicHandler = <Input, Output>(
  call: Call<Input, Output>,
  respond: (input: Input, signIn: SignIn) => Promise<Output>,
): Handler<Output> => ({
  name: call.name,
  async run(input, signIn) {
    const parsed = call.input.safeParse(input);
    if (!parsed.success) throw new Refusal('badRequest');
    return respond(parsed.data, signIn);
  },
});

async function requireCaller(reader: Reader, signIn: SignIn, roles: readonly Role[]) {
  const caller = signIn && (await activeUser(reader, signIn.uid));
  const isEnded = caller && (signIn.token.auth_time ?? Infinity) < caller.sessionsFrom;
  if (!caller || isEnded || !roles.includes(caller.role)) throw new Refusal('denied');
  return caller;
}

export const handler = <Input, Output>(
  call: Call<Input, Output>,
  roles: readonly Role[],
  respond: (input: Input, caller: ActiveUser) => Promise<NoInfer<Output>>,
) =>
  publicHandler(call, async (input, signIn) =>
    respond(input, await requireCaller(readerOf(), signIn, roles)),
  );

/** Checks the caller in the same transaction, so that no call puts back what deleting the account has erased. */
export const transactionHandler = <Input, Output>(
  call: Call<Input, Output>,
  roles: readonly Role[],
  respond: (input: Input, caller: ActiveUser, transaction: Transaction) => Promise<NoInfer<Output>>,
) =>
  publicHandler(call, (input, signIn) =>
    inTransaction(async (transaction) =>
      respond(input, await requireCaller(readerOf(transaction), signIn, roles), transaction),
    ),
  );

export const routeTo =
  (handlers: Handler[]) =>
  async ({ data, auth, rawRequest }: CallableRequest<{ name?: unknown; input?: unknown } | null>) => {
    try {
      const handler = handlers.find(({ name }) => name === data?.name);
      if (!handler || rawRequest.rawBody.length > MAX_REQUEST_BYTES) throw new Refusal('badRequest');
      return await handler.run(data?.input, auth);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { reason } = error;
      throw new HttpsError(reason === 'denied' ? 'permission-denied' : 'failed-precondition', reason, {
        reason,
      });
    }
  };
