import { localDay } from "@studshelf/core";
import { useSyncExternalStore } from "react";
import { onReturnToApp } from "@/device/foreground";

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, 60_000);
  const stop = onReturnToApp(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** The device's date, which moves on while the app stays open. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, localDay);
}
