import type { Services } from "@/device/services";

const EVENTS = ["online", "offline"];

/** Takes this window alone off the network. It stays off across a reload. */
export function setOffline(offline: boolean): void {
  sessionStorage.setItem("offline", offline ? "yes" : "");
  dispatchEvent(new Event(offline ? "offline" : "online"));
}

export const connection: Services["connection"] = {
  isOnline: () => navigator.onLine && !sessionStorage.getItem("offline"),
  subscribe(listener) {
    const subscription = new AbortController();
    for (const name of EVENTS) addEventListener(name, listener, { signal: subscription.signal });
    return () => subscription.abort();
  },
};
