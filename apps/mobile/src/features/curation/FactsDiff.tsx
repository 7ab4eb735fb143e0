import {
  CATALOG_FACT_NAMES,
  type CatalogFacts,
  proposedFacts,
  type Submission,
} from "@studshelf/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/layout";
import { Txt } from "@/components/Txt";
import { formatDay, formatNumber } from "@/format";
import { useBrandName } from "../sets/use-brand-name";
import { FACT_LABELS } from "../submissions/facts-form";

/** Each fact that approving would change, from what to what. */
export function FactsDiff({ submission }: { submission: Submission }): ReactElement {
  const brandName = useBrandName();
  const proposed = proposedFacts(submission);

  function spell(name: keyof CatalogFacts, value: string | number | null | undefined): string {
    if (!value) return "";
    if (name === "brandId") return brandName(String(value));
    if (name === "pieces") return formatNumber(Number(value));
    return name.endsWith("Date") ? formatDay(String(value)) : String(value);
  }

  const changes = CATALOG_FACT_NAMES.filter((name) => name in proposed)
    .map((name) => ({
      label: FACT_LABELS[name],
      from: spell(name, submission.current?.[name]),
      to: spell(name, proposed[name]),
    }))
    .filter(({ from, to }) => from !== to);

  return (
    <View style={layout.tight}>
      {changes.map(({ label, from, to }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: from ${from || "nothing"} to ${to || "nothing"}`}
          style={layout.wrap}
        >
          <Txt tone="secondary" style={styles.label}>
            {label}
          </Txt>
          {from ? (
            <Txt tone="danger" style={styles.struck}>
              {from}
            </Txt>
          ) : null}
          <Txt tone="success" style={layout.shrink}>
            {to || "Cleared"}
          </Txt>
        </View>
      ))}
      {!changes.length && <Txt tone="secondary">No fact changes.</Txt>}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  struck: { flexShrink: 1, textDecorationLine: "line-through" },
});
