import type { ReactNode } from "react";
import { View } from "react-native";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { LoadingRows } from "@/components/LoadingRows";
import { layout } from "@/components/layout";
import { useOnline } from "@/device/services";
import { useStored } from "../shelf/shelf-context";
import { useSyncNow, useSyncStatus } from "./SyncProvider";

/** Holds an empty state back until the server has said that there is nothing. */
export function OncePulled({ children }: { children: ReactNode }): ReactNode {
  const hasPulled = useStored("hasPulled");
  const online = useOnline();
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  if (hasPulled) return children;
  if (online && status !== "failed") {
    return (
      <View style={layout.gutter}>
        <LoadingRows />
      </View>
    );
  }
  return (
    <Blank
      art="cloud-offline-outline"
      title="Not synced yet"
      text="Your sets appear once this phone reaches the server. You can add more meanwhile."
    >
      <Button label="Try again" onPress={syncNow} />
    </Blank>
  );
}
