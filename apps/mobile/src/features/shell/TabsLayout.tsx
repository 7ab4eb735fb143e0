import { gap, palette } from "@studshelf/design";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { layout } from "@/components/layout";
import { Txt } from "@/components/Txt";
import { feelTick } from "@/device/haptics";

const TABS = [
  { name: "index", label: "Collection", icon: "albums" },
  { name: "backlog", label: "Backlog", icon: "layers" },
  { name: "wishlist", label: "Wishlist", icon: "heart" },
  { name: "stats", label: "Stats", icon: "stats-chart" },
  { name: "community", label: "Community", icon: "people" },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const on = state.routes[state.index]?.name === name;
        const tone = on ? "accent" : "faint";
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={on}
            onPress={() => {
              feelTick();
              navigation.navigate(name);
            }}
            style={({ pressed }) => [styles.tab, pressed && layout.pressed]}
          >
            <Icon name={on ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Txt kind="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(bar) => <TabBar {...bar} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: gap.sm },
});
