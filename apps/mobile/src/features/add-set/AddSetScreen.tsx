import { gap } from "@studshelf/design";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { layout } from "@/components/layout";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { useArrival } from "@/hooks/use-arrival";
import { useOpenForm } from "../entry-form/opening";
import { IdentifyMode } from "./IdentifyMode";
import { NumberMode } from "./NumberMode";
import { SearchMode } from "./SearchMode";

const MODES = [
  { value: "search", label: "Search" },
  { value: "number", label: "Number" },
  { value: "identify", label: "Identify" },
];

type Params = Partial<Record<"list" | "mode" | "q" | "brandId" | "status" | "visit", string>>;

export function AddSetScreen(): ReactElement {
  const params = useLocalSearchParams<Params>();
  const list = params.list === "wishlist" ? "wishlist" : "owned";
  const open = useOpenForm(list, { status: params.status });
  const [{ mode, noMatch }, setMode] = useState<{ mode: string; noMatch?: string }>({
    mode: params.mode ?? "search",
  });
  const [brandId, setBrandId] = useState("");
  useArrival(() => {
    setBrandId(params.brandId ?? "");
    setMode({ mode });
  });
  const brand = { value: brandId, onChange: setBrandId };

  return (
    <Screen
      fixed
      title={list === "owned" ? "Add set" : "Add to wishlist"}
      footer={
        <Button
          icon="create-outline"
          label="Enter by hand"
          onPress={() => open.byHand({ brandId })}
        />
      }
    >
      <View style={styles.top}>
        <Segments
          label="How to find the set"
          options={MODES}
          value={mode}
          onChange={(next) => setMode({ mode: next })}
        />
        {noMatch && <Notice tone="ember" title="No confident match" text={noMatch} />}
      </View>
      <View key={params.visit} style={layout.fill}>
        {mode === "search" && <SearchMode brand={brand} initial={params.q ?? ""} open={open} />}
        {mode === "number" && <NumberMode brand={brand} open={open} />}
        {mode === "identify" && (
          <IdentifyMode open={open} onGiveUp={(why) => setMode({ mode: "number", noMatch: why })} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { ...layout.gutter, ...layout.stack, paddingBottom: gap.md },
});
