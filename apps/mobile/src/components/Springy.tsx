import { pressSpring } from "@studshelf/design";
import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const Surface = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A button's surface, which gives a little under the thumb. */
export function Springy({ style, ...pressable }: Props): ReactElement {
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: 1 - depth.get() * 0.04 }] }));
  return (
    <Surface
      role="button"
      onPressIn={() => depth.set(withSpring(1, pressSpring))}
      onPressOut={() => depth.set(withSpring(0, pressSpring))}
      {...pressable}
      style={[style, pressed]}
    />
  );
}
