/** Moves every port, so that two checkouts can run side by side. Use a multiple of 10. */
const OFFSET = Number(process.env.PORT_OFFSET ?? 0);

// Neighbours end in different digits, so that no offset lands one on another.
const portsFrom = (offset: number) => ({
  web: 5173 + offset,
  auth: 9099 + offset,
  firestore: 8080 + offset,
  functions: 5001 + offset,
  smtp: 1025 + offset,
  /** The mailbox and the other stand-ins, over HTTP. */
  standIns: 8025 + offset,
  // The emulators use the rest among themselves.
  hub: 4400 + offset,
  logging: 4502 + offset,
  websocket: 9154 + offset,
  eventarc: 9296 + offset,
  tasks: 9497 + offset,
});

export const DEV_PORTS = portsFrom(OFFSET);

/** Tests have their own, so they never touch the data of `npm run dev`. */
export const TEST_PORTS = portsFrom(OFFSET + 10_000);

export type Ports = typeof DEV_PORTS;
