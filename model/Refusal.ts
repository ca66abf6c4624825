/** A failure whose message is written for the user. */
export class Refusal extends Error {}

export const OFFLINE = "You're offline";

/** What to tell the user about anything that was thrown. */
export const messageOf = (error: unknown) =>
  error instanceof Refusal ? error.message : 'Something went wrong. Try again.';
