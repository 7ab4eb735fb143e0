import { palette, textStyles } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

const BAR_SHARE = 0.66;

interface Props {
  bars: { value: number; color: string; label?: string; onPress(): void }[];
  width: number;
}

/** Bare bars. Their figures stand beside them as text. */
export function Bars({ bars, width }: Props): ReactElement {
  const slot = width / bars.length;
  const spacing = slot * (1 - BAR_SHARE);
  return (
    <View style={[styles.chart, { width }]}>
      <BarChart
        data={bars.map(({ color, ...bar }) => ({ ...bar, frontColor: color }))}
        maxValue={Math.max(...bars.map((bar) => bar.value)) || 1}
        width={width}
        height={96}
        barWidth={slot * BAR_SHARE}
        spacing={spacing}
        initialSpacing={spacing / 2}
        endSpacing={0}
        barBorderTopLeftRadius={4}
        barBorderTopRightRadius={4}
        disableScroll
        hideRules
        hideYAxisText
        yAxisThickness={0}
        yAxisLabelWidth={0}
        xAxisColor={palette.outline}
        xAxisLabelTextStyle={styles.label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: "hidden" },
  label: { ...textStyles.tiny, color: palette.secondary },
});
