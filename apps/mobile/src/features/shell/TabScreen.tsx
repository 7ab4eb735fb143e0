import { corner, gap, palette } from "@studshelf/design";
import { router } from "expo-router";
import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/layout";
import { RoundButton } from "@/components/RoundButton";
import { Frame } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { OwnAvatar } from "../photos/Avatar";
import { SyncIndicator } from "../sync/SyncIndicator";
import { useAlerts } from "../wishlist/use-alerts";

function Bell(): ReactElement {
  const unread = useAlerts().filter((alert) => !alert.read).length;
  return (
    <RoundButton
      label={unread ? `Alerts, ${unread} unread` : "Alerts"}
      icon="notifications-outline"
      onPress={() => router.push("/alerts")}
    >
      {unread > 0 && <View style={styles.dot} />}
    </RoundButton>
  );
}

const Header = memo(function Header({ title }: { title?: string }): ReactElement {
  return (
    <View style={styles.header}>
      <Txt
        role="heading"
        aria-level={1}
        kind={title ? "title" : "wordmark"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={layout.fill}
      >
        {title ?? "Studshelf"}
      </Txt>
      <SyncIndicator />
      <Bell />
      <RoundButton label="Profile" onPress={() => router.push("/profile")}>
        <OwnAvatar size={42} />
      </RoundButton>
    </View>
  );
});

/** A tab's frame. Without a title it shows the wordmark. */
export function TabScreen({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Frame edges={["top", "left", "right"]}>
      <Header title={title} />
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, ...layout.gutter, paddingVertical: gap.md },
  dot: {
    position: "absolute",
    top: 9,
    right: 10,
    width: 9,
    height: 9,
    borderRadius: corner.pill,
    backgroundColor: palette.ember,
  },
});
