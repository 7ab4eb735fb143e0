import { createSyncLoop, type SyncLoop, type SyncStatus } from "@studshelf/offline";
import { type ReactElement, type ReactNode, useEffect, useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { onReturnToApp } from "@/device/foreground";
import { useOnline } from "@/device/services";
import { provided } from "@/hooks/provided";
import { useShelf } from "../shelf/shelf-context";

/** How soon an open app learns of an edit on another device. */
const POLL_MS = 30_000;

const [SyncContext, useLoop] = provided<SyncLoop>("Sync");

export function useSyncNow(): () => Promise<SyncStatus> {
  const loop = useLoop();
  return () => loop.request("everything");
}

export function useSyncStatus(): SyncStatus {
  const loop = useLoop();
  return useSyncExternalStore(loop.subscribe, loop.status);
}

export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const shelf = useShelf();
  const online = useOnline();
  const loop = useMemo(() => createSyncLoop(shelf), [shelf]);

  useEffect(() => loop.start(), [loop]);

  useEffect(() => {
    if (!online) return;
    loop.request("everything");
    const poll = setInterval(
      () => AppState.currentState === "active" && loop.request("edits"),
      POLL_MS,
    );
    const stopWatching = onReturnToApp(() => loop.request("everything"));
    return () => {
      clearInterval(poll);
      stopWatching();
    };
  }, [loop, online]);

  return <SyncContext value={loop}>{children}</SyncContext>;
}
