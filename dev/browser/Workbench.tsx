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

/** The app at a phone's width and, where there is room, the switches beside it. */
export function Workbench(): ReactElement {
  const { width } = useWindowDimensions();
  useEffect(() => {
    addEventListener("keydown", toggleOffline, true);
    return () => removeEventListener("keydown", toggleOffline, true);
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
