import { setTitle } from "@studshelf/core";
import { typeface } from "@studshelf/design";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { layout } from "@/components/layout";
import { Txt } from "@/components/Txt";
import { countOf, dotted, formatNumber } from "@/format";
import { SetPicture, type ShownSet } from "./SetPicture";
import { useBrandName } from "./use-brand-name";

const piecesOf = (set: ShownSet): number => set.pieces || set.catalog?.pieces || 0;

function Identity({ set, more }: { set: ShownSet; more: string }): ReactElement {
  const brandName = useBrandName();
  return (
    <>
      {brandName(set.brandId)} · <Text style={styles.number}>{set.setNumber}</Text>
      {more && ` · ${more}`}
    </>
  );
}

interface Props {
  set: ShownSet;
  trailing?: ReactNode;
  /** A further line below the facts. */
  children?: ReactNode;
}

/** A set's picture, name and facts in one line. */
export function SetLine({ set, trailing, children }: Props): ReactElement {
  const { quantity = 1 } = set;
  return (
    <View style={layout.wideRow}>
      <SetPicture set={set} />
      <View style={layout.fill}>
        <View style={styles.name}>
          <Txt kind="strong" numberOfLines={2} style={layout.shrink}>
            {setTitle(set)}
          </Txt>
          {quantity > 1 && (
            <Txt kind="strong" tone="secondary">
              ×{quantity}
            </Txt>
          )}
        </View>
        <Txt kind="note" tone="secondary" style={styles.facts}>
          <Identity
            set={set}
            more={piecesOf(set) ? `${formatNumber(piecesOf(set))}\u00a0pcs` : ""}
          />
        </Txt>
        {children}
      </View>
      {trailing}
    </View>
  );
}

/** The top of a set's own page. `children` lie on the picture. */
export function SetHero({ set, children }: Omit<Props, "trailing">): ReactElement {
  const more = dotted(
    set.year ?? set.catalog?.year,
    piecesOf(set) && countOf(piecesOf(set), "piece"),
  );
  return (
    <>
      <View>
        <SetPicture set={set} size={220} wide />
        {children}
      </View>
      <View>
        <Txt role="heading" aria-level={2} kind="title">
          {setTitle(set)}
        </Txt>
        <Txt tone="secondary">
          <Identity set={set} more={more} />
        </Txt>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: "row", gap: 5 },
  facts: { fontSize: 12.5 },
  number: { fontFamily: typeface.mono },
});
