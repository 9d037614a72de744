import type { z } from 'zod';

/** A server call's contract. The app and the function that answers it share the one declaration. */
export type Call<Input, Output> = { name: string; input: z.ZodType<Input>; output?: Output };

export const defineCall =
  <Input>(name: string, input: z.ZodType<Input>) =>
  <Output>(): Call<Input, Output> => ({ name, input });
