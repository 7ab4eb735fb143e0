import NetInfo from "@react-native-community/netinfo";
import { onReturnToApp } from "./foreground";
import type { Services } from "./services";

export function watchConnection(): Services["connection"] {
  // NetInfo would otherwise ping Google. Without the ping only `isConnected` means anything.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change that happens while the app is in the background.
  onReturnToApp(NetInfo.refresh);
  let online = true;
  return {
    isOnline: () => online,
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        online = isConnected !== false;
        listener();
      }),
  };
}
