import { blend, type Cover, corner, drawMark } from "@studshelf/design";
import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactElement } from "react";
import { type DimensionValue, View } from "react-native";
import Svg, { Path } from "react-native-svg";

const isLarge = (height: number): boolean => height > 80;

export const cornerFor = (height: number): number =>
  isLarge(height) ? corner.large : corner.small;

interface Props {
  cover: Cover;
  width: DimensionValue;
  height: number;
}

export const BrickArt = memo(function BrickArt({ cover, width, height }: Props): ReactElement {
  const { viewBox, shapes, ground } = cover;
  const frame = { width, height, borderRadius: cornerFor(height) };
  const bricks = (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      {shapes.map(({ path, fill }, layer) => (
        <Path key={layer} d={path} fill={fill} />
      ))}
    </Svg>
  );
  // A thumbnail is too small to show a gradient, and lists draw many of them.
  if (!isLarge(height)) {
    return (
      <View aria-hidden style={[frame, { backgroundColor: blend(...ground, 0.6) }]}>
        {bricks}
      </View>
    );
  }
  return (
    <LinearGradient aria-hidden colors={ground} start={[0.2, 0]} end={[0.8, 1]} style={frame}>
      {bricks}
    </LinearGradient>
  );
});

export function Mark({ size }: { size: number }): ReactElement {
  return <BrickArt cover={drawMark()} width={size} height={size} />;
}
