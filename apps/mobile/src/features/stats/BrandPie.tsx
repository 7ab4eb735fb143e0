import type { Stats } from "@studshelf/core";
import { chartColors, palette } from "@studshelf/design";
import { router } from "expo-router";
import pluralize from "pluralize";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PieChart } from "react-native-gifted-charts";
import { Card } from "@/components/Card";
import { layout } from "@/components/layout";
import { Txt } from "@/components/Txt";
import { collectionWith } from "../collection/opening";
import { useBrandName } from "../sets/use-brand-name";
import { LegendRow } from "./LegendRow";

const percent = (share: number): string => (share < 0.01 ? "<1%" : `${Math.round(share * 100)}%`);

/** The largest brands, and one slice for all the rest. */
export function BrandPie({
  stats: { brands, tally },
  onShowRest,
}: {
  stats: Stats;
  onShowRest(): void;
}): ReactElement {
  const brandName = useBrandName();
  const named = brands.length > chartColors.length ? chartColors.length - 1 : brands.length;
  const rest = brands.slice(named);
  const slices = brands
    .slice(0, named)
    .map(({ brandId, sets }) => ({
      label: brandName(brandId),
      value: sets,
      onPress: () => router.navigate(collectionWith({ brandId })),
    }))
    .concat(
      rest.length
        ? {
            label: `${rest.length} more`,
            value: rest.reduce((sum, { sets }) => sum + sets, 0),
            onPress: onShowRest,
          }
        : [],
    )
    .map((slice, at) => ({
      ...slice,
      color: chartColors[at] ?? palette.faint,
      figure: percent(slice.value / tally.sets),
    }));

  return (
    <Card style={layout.wideRow}>
      <View aria-hidden>
        <PieChart
          donut
          data={slices}
          radius={66}
          innerRadius={44}
          innerCircleColor={palette.card}
          strokeColor={palette.card}
          strokeWidth={2}
          centerLabelComponent={() => (
            <View>
              <Txt kind="figure" center allowFontScaling={false}>
                {brands.length}
              </Txt>
              <Txt kind="tiny" tone="secondary" center allowFontScaling={false}>
                {pluralize("brand", brands.length)}
              </Txt>
            </View>
          )}
        />
      </View>
      <View role="group" aria-label="Sets by brand" style={layout.fill}>
        {slices.map((slice) => (
          <LegendRow key={slice.label} {...slice} />
        ))}
      </View>
    </Card>
  );
}
