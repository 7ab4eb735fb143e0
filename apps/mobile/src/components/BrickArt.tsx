import { type Cover, corner, drawMark } from "@studshelf/design";
import { memo, type ReactElement, useId } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

/** Wider than any frame, so that the ground fills it around the square drawing. */
const GROUND = { x: -2000, y: -2000, width: 4000, height: 4000 };

interface Props {
  cover: Cover;
  width: DimensionValue;
  height: number;
}

export const BrickArt = memo(function BrickArt({ cover, width, height }: Props): ReactElement {
  const { viewBox, shapes, ground } = cover;
  const id = useId();
  return (
    <View aria-hidden style={[styles.frame, { width, height, borderRadius: cornerFor(height) }]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Defs>
          <LinearGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            x1={-250}
            y1={-450}
            x2={250}
            y2={450}
          >
            <Stop offset={0} stopColor={ground[0]} />
            <Stop offset={1} stopColor={ground[1]} />
          </LinearGradient>
        </Defs>
        <Rect {...GROUND} fill={`url(#${id})`} />
        {shapes.map(({ path, fill }, layer) => (
          <Path key={layer} d={path} fill={fill} />
        ))}
      </Svg>
    </View>
  );
});

export const cornerFor = (height: number): number => (height > 80 ? corner.large : corner.small);

export function Mark({ size }: { size: number }): ReactElement {
  return <BrickArt cover={drawMark()} width={size} height={size} />;
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
