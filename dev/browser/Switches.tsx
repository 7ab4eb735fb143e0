import { gap } from "@studshelf/design";
import { type ReactElement, useEffect, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { Segments } from "@/components/Segments";
import { Toggle } from "@/components/Toggle";
import { Txt } from "@/components/Txt";
import { FAKE_MODES, type FakeMode } from "../fake-api/modes";
import { connection, setOffline } from "./connection";
import { browserServices } from "./services";

function FakeApiModes(): ReactElement {
  const [mode, setMode] = useState<FakeMode>("normal");
  useEffect(() => {
    fetch(`${browserServices.apiUrl}/fake/${mode}`, { method: "POST" });
  }, [mode]);
  return (
    <Segments
      label="Fake API"
      options={FAKE_MODES.map((value) => ({ value, label: value }))}
      value={mode}
      onChange={setMode}
    />
  );
}

export function Switches(): ReactElement {
  const online = useSyncExternalStore(connection.subscribe, connection.isOnline);
  const [denied, setDenied] = useState(Boolean(sessionStorage.getItem("deny-library")));
  useEffect(() => sessionStorage.setItem("deny-library", denied ? "yes" : ""), [denied]);
  return (
    <View role="complementary" style={styles.panel}>
      <Txt kind="heading">This window's phone</Txt>
      <Txt kind="note" tone="secondary">
        Each window is a device of its own. Alt+O also takes it offline and back.
      </Txt>
      <Toggle label="Offline" value={!online} onChange={setOffline} />
      <Toggle label="Deny the photo library" value={denied} onChange={setDenied} />
      {process.env.EXPO_PUBLIC_API === "fake" && <FakeApiModes />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { width: 300, padding: gap.xl, gap: gap.sm } });
