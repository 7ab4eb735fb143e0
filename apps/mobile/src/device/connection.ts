import NetInfo from "@react-native-community/netinfo";
import type { Services } from "./services";

export function watchConnection(): Services["connection"] {
  // NetInfo would otherwise ping Google. Without the ping only `isConnected` means anything.
  NetInfo.configure({ reachabilityShouldRun: () => false });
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
