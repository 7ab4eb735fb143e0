import { BADGES, type BadgeAward } from "@studshelf/core";
import { chartColors, corner, gap, palette } from "@studshelf/design";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "@/components/Card";
import { layout } from "@/components/layout";
import { Rising } from "@/components/Rising";
import { Txt } from "@/components/Txt";
import { feelSuccess } from "@/device/haptics";
import { provided } from "@/hooks/provided";
import { BadgeDisc } from "./BadgeDisc";

const SHOWN_MS = 3000;
const STUDS = [...chartColors, ...chartColors].map((color, at, all) => ({
  color,
  angle: (2 * Math.PI * at) / all.length,
}));

const [CelebrationContext, useCelebrate] = provided<(awards: BadgeAward[]) => void>("Celebration");

export { useCelebrate };

function FlyingStud({ color, angle }: (typeof STUDS)[number]): ReactElement {
  const flight = useSharedValue(0);
  useEffect(() => flight.set(withTiming(1, { duration: 1100 })), [flight]);
  const flying = useAnimatedStyle(() => ({
    opacity: 1 - flight.get() ** 3,
    transform: [{ rotate: `${angle}rad` }, { translateX: 16 + flight.get() * 44 }],
  }));
  return <Animated.View style={[styles.stud, { backgroundColor: color }, flying]} />;
}

export function CelebrationHost({ children }: { children: ReactNode }): ReactElement {
  const [awards, setAwards] = useState<BadgeAward[]>([]);
  const { top } = useSafeAreaInsets();
  const names = awards.map(({ badgeCode }) => BADGES[badgeCode].name).join(", ");

  useEffect(() => {
    if (!names) return;
    feelSuccess();
    AccessibilityInfo.announceForAccessibility(`Badge earned: ${names}`);
    const timer = setTimeout(() => setAwards([]), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [names]);

  return (
    <CelebrationContext value={setAwards}>
      {children}
      {awards[0] && (
        <Rising key={names} from={-60} style={[styles.banner, { top: top + gap.xs }]}>
          <Card style={styles.card}>
            <View>
              {STUDS.map((stud) => (
                <FlyingStud key={stud.angle} {...stud} />
              ))}
              <BadgeDisc code={awards[0].badgeCode} />
            </View>
            <View style={layout.fill}>
              <Txt kind="note" tone="accent">
                {awards.length > 1 ? "Badges earned" : "Badge earned"}
              </Txt>
              <Txt kind="strong">{names}</Txt>
            </View>
          </Card>
        </Rising>
      )}
    </CelebrationContext>
  );
}

const styles = StyleSheet.create({
  banner: { position: "absolute", left: gap.md, right: gap.md, pointerEvents: "none" },
  card: { ...layout.wideRow, paddingVertical: gap.sm, borderColor: palette.accent },
  stud: { position: "absolute", top: 18, left: 18, width: 8, height: 8, borderRadius: corner.pill },
});
