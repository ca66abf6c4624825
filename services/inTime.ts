import { Refusal, UNREACHABLE } from '../model/Refusal';

/** How long an everyday request may go unanswered. */
export const PATIENCE_MS = 30_000;

/** Gives up on an answer that does not come. The work itself may still finish. */
export const inTime = <Answer>(
  work: Promise<Answer>,
  ms = PATIENCE_MS,
  reason = UNREACHABLE,
) =>
  new Promise<Answer>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal(reason)), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
