/** Moves every port, so that two checkouts can run side by side. */
const OFFSET = Number(process.env.PORT_OFFSET ?? 0);

const portsFrom = (offset: number) => ({
  web: 5173 + offset,
  auth: 9099 + offset,
  firestore: 8080 + offset,
  functions: 5001 + offset,
  smtp: 1025 + offset,
  /** The mailbox and the other stand-ins, over HTTP. */
  standIns: 8025 + offset,
});

export const DEV_PORTS = portsFrom(OFFSET);

/** Tests have their own, so they never touch the data of `npm run dev`. */
export const TEST_PORTS = portsFrom(OFFSET + 10_000);

export type Ports = typeof DEV_PORTS;
