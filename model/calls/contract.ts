import type * as z from 'zod/mini';

export interface Contract<Input = z.ZodMiniType, Output = unknown> {
  input: Input;
  /** Never set: it only carries the type. */
  output?: Output;
}

/** Declares a call: `takes(z.object({ id: z.string() })).gives<Version>()`. Both sides travel as JSON. */
export const takes = <Input extends z.ZodMiniType>(input: Input) => ({
  gives: <Output = void>(): Contract<Input, Output> => ({ input }),
});

export type OutputOf<Call> =
  Call extends Contract<unknown, infer Output> ? Output : never;

/** Drops undefined fields, which Firebase would turn into nulls on the way. */
export const asJson = (value: unknown): unknown =>
  JSON.parse(JSON.stringify(value ?? null));

/** The longest that a call may take. */
export const CALL_SECONDS = 120;
