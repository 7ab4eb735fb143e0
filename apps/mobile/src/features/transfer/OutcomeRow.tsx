import { gap, palette } from "@studshelf/design";
import type { Outcome } from "@studshelf/transfer";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/layout";
import { Tag } from "@/components/Tag";
import { Txt } from "@/components/Txt";
import { dotted, formatDay, formatMoney } from "@/format";
import { SetRow } from "../sets/SetRow";
import { StatusTag } from "../sets/status";

type NewEntry = Extract<Outcome, { entry: unknown }>["entry"];

const SKIPPED = <Tag label="Skipped" tone="secondary" />;

/** The values that a wrong decimal mark or date order would show in. */
function priceAndDate({ list, fields }: NewEntry): string {
  const [amount, day] =
    list === "owned"
      ? [fields.price, fields.purchaseDate]
      : [fields.targetPrice, fields.retireDate];
  return dotted(
    amount && formatMoney({ amount, currency: fields.currency }),
    day && (list === "owned" ? formatDay(day) : `until ${formatDay(day)}`),
  );
}

function destinationOf({ list, fields }: NewEntry): ReactElement {
  return list === "owned" ? (
    <StatusTag status={fields.status} />
  ) : (
    <Tag label="Wishlist" tone="ember" />
  );
}

export function OutcomeRow({ outcome }: { outcome: Outcome }): ReactElement {
  if ("entry" in outcome) {
    const { entry, kind } = outcome;
    const note = kind === "added" ? priceAndDate(entry) : "You have this already";
    return (
      <SetRow bleed set={entry.fields} trailing={kind === "added" ? destinationOf(entry) : SKIPPED}>
        {note ? (
          <Txt kind="note" tone="faint">
            {note}
          </Txt>
        ) : null}
      </SetRow>
    );
  }
  const isError = outcome.kind === "error";
  return (
    <View accessible style={styles.unread}>
      <View style={layout.fill}>
        <Txt kind="strong" tone="secondary" numberOfLines={1}>
          {outcome.title || "No number or name"}
        </Txt>
        <Txt kind="note" tone={isError ? "danger" : "faint"}>
          Row {outcome.row}: {isError ? outcome.message : "Neither owned nor wanted"}
        </Txt>
      </View>
      {SKIPPED}
    </View>
  );
}

const styles = StyleSheet.create({
  unread: {
    ...layout.wideRow,
    ...layout.bleed,
    ...layout.gutter,
    paddingVertical: gap.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
});
