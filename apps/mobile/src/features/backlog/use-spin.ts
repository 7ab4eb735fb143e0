import { landingAngle, type OwnedSet, setTitle, spin, WHEEL_SLICES } from "@studshelf/core";
import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { feelSuccess } from "@/device/haptics";

const SPIN = { duration: 3200, easing: Easing.out(Easing.cubic) };

interface Spinner {
  slices: readonly OwnedSet[];
  rotation: SharedValue<number>;
  spinning: boolean;
  /** The set that the wheel rests on, for as long as it is among the options. */
  picked: OwnedSet | undefined;
  start(): void;
}

export function useSpin(options: readonly OwnedSet[]): Spinner {
  const rotation = useSharedValue(0);
  const duration = useReducedMotion() ? 0 : SPIN.duration;
  const [latest, setLatest] = useState<{ pick: OwnedSet; slices: OwnedSet[]; landed: boolean }>();
  const spinning = latest?.landed === false;
  const picked = spinning ? undefined : options.find(({ id }) => id === latest?.pick.id);

  useEffect(() => {
    if (!latest || latest.landed) return;
    const landing = setTimeout(() => {
      feelSuccess();
      AccessibilityInfo.announceForAccessibility(`The wheel landed on ${setTitle(latest.pick)}`);
      setLatest({ ...latest, landed: true });
    }, duration);
    return () => clearTimeout(landing);
  }, [latest, duration]);

  function start(): void {
    const next = spin(options, latest?.pick.id, Math.random);
    if (!next) return;
    const angle = landingAngle(rotation.get(), next.slices.indexOf(next.pick), next.slices.length);
    rotation.set(duration ? withTiming(angle, SPIN) : angle);
    setLatest({ ...next, landed: false });
  }

  const slices = latest && (spinning || picked) ? latest.slices : options.slice(0, WHEEL_SLICES);
  return { slices, rotation, spinning, picked, start };
}
