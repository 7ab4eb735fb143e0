import { type Store, syncState } from "./records";

/** The server's time as far as this device can tell, and the correction that gives it. */
export function readClock(store: Store, deviceNow: number): { now: number; clockOffset: number } {
  const { clockOffset, heardAt = 0 } = syncState(store);
  // A correction that leads to before it was learnt belongs to a fast clock that has been put right.
  const isOutdated = deviceNow + clockOffset < heardAt && deviceNow >= heardAt;
  return isOutdated
    ? { now: deviceNow, clockOffset: 0 }
    : { now: deviceNow + clockOffset, clockOffset };
}
