import { palette, textStyles } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

const BAR_WIDTH = 16;
/** The library keeps this much free above the tallest bar. */
const HEADROOM = 10;

interface Props {
  bars: { value: number; color: string; label?: string; onPress?(): void }[];
  width: number;
  /** Without the labels. */
  height: number;
}

/** Bare bars. Their figures stand beside them as text. */
export function Bars({ bars, width, height }: Props): ReactElement {
  const spacing = width / bars.length - BAR_WIDTH;
  return (
    <View style={[styles.chart, { width, paddingLeft: spacing / 2 }]}>
      <BarChart
        data={bars.map(({ color, ...bar }) => ({ ...bar, frontColor: color }))}
        maxValue={Math.max(...bars.map((bar) => bar.value)) || 1}
        width={width - spacing}
        height={height - HEADROOM}
        barWidth={BAR_WIDTH}
        spacing={spacing}
        initialSpacing={0}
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
