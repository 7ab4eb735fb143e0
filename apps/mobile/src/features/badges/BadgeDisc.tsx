import type { BadgeCode } from "@studshelf/core";
import { blend, corner, palette, thumb } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";

const ICONS: Record<BadgeCode, IconName> = {
  first_set: "cube",
  ten_sets: "albums",
  fifty_sets: "library",
  "10k_pieces": "apps",
  builder: "hammer",
  brand_explorer: "compass",
  backlog_zero: "checkmark-done",
};

export function BadgeDisc({ code, locked }: { code: BadgeCode; locked?: boolean }): ReactElement {
  return (
    <View style={[styles.disc, locked && styles.locked]}>
      <Icon name={locked ? "lock-closed" : ICONS[code]} tone={locked ? "faint" : "accent"} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: thumb,
    height: thumb,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: blend(palette.accent, palette.card, 0.5),
    backgroundColor: blend(palette.accent, palette.card, 0.16),
  },
  locked: { borderColor: palette.hairline, backgroundColor: palette.well },
});
