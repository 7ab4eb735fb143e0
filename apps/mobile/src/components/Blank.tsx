import { blend, corner, gap, palette } from "@studshelf/design";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Txt } from "./Txt";

interface Props {
  /** An icon's name, or a picture. */
  art: IconName | ReactElement;
  title: string;
  text: string;
  children?: ReactNode;
}

/** What stands where there is nothing to show, with what to do next. */
export function Blank({ art, title, text, children }: Props): ReactElement {
  return (
    <View style={styles.blank}>
      {typeof art === "string" ? (
        <View style={styles.tile}>
          <Icon name={art} size={32} tone="accent" />
        </View>
      ) : (
        art
      )}
      <Txt role="heading" aria-level={2} kind="heading" center style={styles.title}>
        {title}
      </Txt>
      <Txt tone="secondary" center>
        {text}
      </Txt>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: "center", gap: gap.xs, paddingHorizontal: gap.xl, paddingVertical: gap.xxl },
  tile: {
    padding: 20,
    borderRadius: corner.large,
    backgroundColor: blend(palette.accent, palette.canvas, 0.12),
  },
  title: { marginTop: gap.md },
  actions: { alignSelf: "stretch", gap: gap.sm, marginTop: gap.lg },
});
