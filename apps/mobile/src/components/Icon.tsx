import Ionicons from "@expo/vector-icons/Ionicons";
import { palette, type Tone } from "@studshelf/design";
import type { ReactElement } from "react";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = "text" }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />;
}
