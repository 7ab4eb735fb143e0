import { type ReactElement, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

export const RISING_MS = 200;

const ARRIVAL = { duration: RISING_MS, easing: Easing.out(Easing.cubic) };

/** A view that slides into place from `from` points below. */
export function Rising({ from = 24, style, ...view }: ViewProps & { from?: number }): ReactElement {
  const offset = useSharedValue(from);
  useEffect(() => offset.set(withTiming(0, ARRIVAL)), [offset]);
  const moving = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...view} style={[style, moving]} />;
}
