/** A failure whose message is written for the user. */
export class Refusal extends Error {}

export const OFFLINE = "You're offline";

/** For a device that has a connection, and so cannot tell whose fault it is. */
export const UNREACHABLE =
  "The server isn't answering. Check your connection, or try again in a moment.";

export const isOutOfReach = (error: unknown) =>
  error instanceof Refusal && [OFFLINE, UNREACHABLE].includes(error.message);

/** What to tell the user about anything that was thrown. */
export const messageOf = (error: unknown) =>
  error instanceof Refusal ? error.message : 'Something went wrong. Try again.';
