import type { BrandStats } from "@studshelf/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RowCard } from "@/components/Card";
import { Row } from "@/components/Row";
import { Txt } from "@/components/Txt";
import { countOf, dotted, formatMoney, formatPiecePrice } from "@/format";
import { collectionWith } from "../collection/opening";

function Spending({ spending: [headline, ...others], pricePerPiece }: BrandStats): ReactElement {
  if (!headline.sets)
    return (
      <Txt kind="note" tone="secondary">
        No prices
      </Txt>
    );
  return (
    <View style={styles.spending}>
      <Txt kind="strong">{formatMoney(headline)}</Txt>
      {others.map((total) => (
        <Txt key={total.currency} kind="note" tone="secondary">
          and {formatMoney(total)}
        </Txt>
      ))}
      {pricePerPiece && (
        <Txt kind="note" tone="secondary">
          {formatPiecePrice(pricePerPiece)} a piece
        </Txt>
      )}
    </View>
  );
}

interface Props {
  brands: BrandStats[];
  brandName(brandId: string): string;
}

export function BrandTable({ brands, brandName }: Props): ReactElement {
  return (
    <RowCard>
      {brands.map((brand) => (
        <Row
          key={brand.brandId}
          label={brandName(brand.brandId)}
          hint={dotted(countOf(brand.sets, "set"), countOf(brand.pieces, "piece"))}
          trailing={<Spending {...brand} />}
          onPress={() => router.navigate(collectionWith(brand))}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ spending: { alignItems: "flex-end", maxWidth: "55%" } });
