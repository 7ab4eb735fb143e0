import { palette } from "@studshelf/design";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Root } from "@/Root";
import { connection, setOffline } from "./connection";
import { Switches } from "./Switches";
import { browserServices } from "./services";

const ROOM_FOR_SWITCHES = 760;

function toggleOffline({ altKey, code }: KeyboardEvent): void {
  if (altKey && code === "KeyO") setOffline(connection.isOnline());
}

/** A browser wants a name on the pickers' modal, and their library has no way to give one. */
function nameModal({ target }: FocusEvent): void {
  (target as Element)
    .closest?.("[aria-modal]:not([aria-label])")
    ?.setAttribute("aria-label", "Choose");
}

/** The app at a phone's width and, where there is room, the switches beside it. */
export function Workbench(): ReactElement {
  const { width } = useWindowDimensions();
  useEffect(() => {
    const listening = new AbortController();
    addEventListener("keydown", toggleOffline, { capture: true, signal: listening.signal });
    addEventListener("focusin", nameModal, { signal: listening.signal });
    return () => listening.abort();
  }, []);
  return (
    <View style={styles.desk}>
      <View role="main" style={styles.phone}>
        <Root services={browserServices} />
      </View>
      {width >= ROOM_FOR_SWITCHES && <Switches />}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: "row", justifyContent: "center", backgroundColor: palette.well },
  phone: { flex: 1, maxWidth: 430, overflow: "hidden", backgroundColor: palette.canvas },
});
