import { gap, palette, thumb } from "@studshelf/design";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { type Edges, SafeAreaView } from "react-native-safe-area-context";
import { layout } from "./layout";
import { RoundButton } from "./RoundButton";
import { Txt } from "./Txt";

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** A screen's content in a column that scrolls. */
export function Column({ contentContainerStyle, ...scroll }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...scroll}
      contentContainerStyle={[styles.column, contentContainerStyle]}
    />
  );
}

/** The whole display, clear of the system's bars and the keyboard. */
export function Frame({ edges, children }: { edges?: Edges; children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaView edges={edges} style={layout.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

interface Props {
  title: string;
  /** A round button at the right of the title. */
  action?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** For content that scrolls by itself. */
  fixed?: boolean;
  onBack?(): void;
  children: ReactNode;
}

export function Screen({
  title,
  action,
  footer,
  fixed,
  onBack = goBack,
  children,
}: Props): ReactElement {
  return (
    <Frame>
      <View style={styles.header}>
        <RoundButton label="Back" icon="chevron-back" onPress={onBack} />
        <Txt
          role="heading"
          aria-level={1}
          kind="heading"
          center
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={layout.fill}
        >
          {title}
        </Txt>
        <View style={styles.action}>{action}</View>
      </View>
      {fixed ? <View style={layout.fill}>{children}</View> : <Column>{children}</Column>}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.canvas },
  header: { ...layout.row, ...layout.gutter, paddingVertical: gap.md },
  action: { minWidth: thumb },
  column: { ...layout.gutter, gap: gap.md, paddingBottom: gap.xl },
  footer: {
    ...layout.gutter,
    gap: gap.sm,
    paddingVertical: gap.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
