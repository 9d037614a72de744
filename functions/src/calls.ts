import { type CallableRequest, HttpsError } from 'firebase-functions/https';

import { type Role, userSchema } from '@/features/account/account.logic';
import type { Call } from '@/services/call.logic';
import { Refusal } from '@/services/failure.logic';
import type { Reader } from '@/services/query.logic';

import { readerOf, readOne } from './database';

type SignIn = { uid: string; token: { email?: string } } | undefined;
type Handler<Output = unknown> = { name: string; run(input: unknown, signIn: SignIn): Promise<Output> };

/** A token outlives its account by up to an hour, so the stored user decides. */
export async function activeUser(reader: Reader, userId: string) {
  const user = await readOne(reader, `users/${userId}`, userSchema);
  return user?.role && user.deletedAt === null ? { ...user, role: user.role } : null;
}

type Caller = NonNullable<Awaited<ReturnType<typeof activeUser>>>;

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

export const handler = <Input, Output>(
  call: Call<Input, Output>,
  roles: readonly Role[],
  respond: (input: Input, caller: Caller) => Promise<NoInfer<Output>>,
) =>
  publicHandler(call, async (input, signIn) => {
    const caller = signIn && (await activeUser(readerOf(), signIn.uid));
    if (!caller || !roles.includes(caller.role)) throw new Refusal('denied');
    return respond(input, caller);
  });

export const routeTo =
  (handlers: Handler[]) =>
  async ({ data, auth }: CallableRequest<{ name?: unknown; input?: unknown } | null>) => {
    try {
      const handler = handlers.find(({ name }) => name === data?.name);
      if (!handler) throw new Refusal('badRequest');
      return await handler.run(data?.input, auth);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { reason } = error;
      throw new HttpsError(reason === 'denied' ? 'permission-denied' : 'failed-precondition', reason, {
        reason,
      });
    }
  };
