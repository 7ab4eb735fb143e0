import { type OwnedSet, setTitle, WHEEL_SLICES } from "@studshelf/core";
import { blend, palette, typeface, wheelColors } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, G, Path, Text } from "react-native-svg";

const RADIUS = 132;
const LETTERS_A_LINE = 13;

/** A slice that is centred on the top. */
function wedge(count: number): string {
  const half = Math.PI / count;
  const [x, y] = [RADIUS * Math.sin(half), -RADIUS * Math.cos(half)];
  return `M0,0L${-x},${y}A${RADIUS},${RADIUS} 0 0 1 ${x},${y}Z`;
}

/** A name on one or two short lines. */
function linesOf(name: string): string[] {
  const clip = (line: string): string =>
    line.length > LETTERS_A_LINE
      ? `${[...line]
          .slice(0, LETTERS_A_LINE - 1)
          .join("")
          .trim()}…`
      : line;
  const space = name.lastIndexOf(" ", LETTERS_A_LINE);
  if (name.length <= LETTERS_A_LINE || space < 0) return [clip(name)];
  return [name.slice(0, space), clip(name.slice(space + 1))];
}

function Label({ set, dark }: { set: OwnedSet; dark: boolean }): ReactElement {
  const [first, second] = linesOf(setTitle(set));
  return (
    <G
      transform="rotate(-90)"
      fill={dark ? palette.onAccent : palette.text}
      fontFamily={typeface.semibold}
      fontSize={12.5}
    >
      <Text x={RADIUS - 9} y={second ? -3 : 4} textAnchor="end">
        {first}
      </Text>
      {second ? (
        <Text x={RADIUS - 9} y={11} textAnchor="end">
          {second}
        </Text>
      ) : null}
    </G>
  );
}

interface Props {
  sets: readonly OwnedSet[];
  pickedId: string | undefined;
  /** Degrees, clockwise. */
  rotation: SharedValue<number>;
}

export function Wheel({ sets, pickedId, rotation }: Props): ReactElement {
  const size = Math.min(useWindowDimensions().height * 0.34, 284);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  // A wheel that cannot spin yet shows its empty places.
  const count = sets.length < 2 ? WHEEL_SLICES : sets.length;
  return (
    <View
      accessible
      role="img"
      aria-label={`Wheel with ${sets.map(setTitle).join(", ")}`}
      style={styles.stage}
    >
      <Animated.View style={turning}>
        <Svg width={size} height={size} viewBox="-142 -142 284 284">
          <Circle r={141} fill={palette.card} stroke={palette.hairline} />
          {wheelColors.slice(0, count).map((color, at) => {
            const set = sets[at];
            const fill = set && (set.id === pickedId ? palette.accent : color);
            return (
              <G key={color} transform={`rotate(${(at * 360) / count})`}>
                <Path
                  d={wedge(count)}
                  fill={fill ?? palette.raised}
                  stroke={palette.canvas}
                  strokeWidth={2}
                />
                {set && <Label set={set} dark={set.id === pickedId} />}
              </G>
            );
          })}
          <Circle r={27} fill={palette.card} />
          <Circle r={18} fill={palette.accent} />
          <Circle r={12} fill={blend(palette.accent, palette.text, 0.7)} />
        </Svg>
      </Animated.View>
      <Svg width={24} height={24} style={styles.pointer}>
        <Path d="M1,1H23L12,23Z" fill={palette.text} stroke={palette.canvas} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: "center", paddingTop: 10, overflow: "hidden" },
  pointer: { position: "absolute", top: 0 },
});
