import { gap, palette } from "@studshelf/design";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";

/** Lets a sign of progress be drawn before work that keeps the JavaScript thread busy. */
export function afterDrawing(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function Working({ text }: { text: string }): ReactElement {
  return (
    <Screen fixed title="Import">
      <View role="status" style={styles.middle}>
        <ActivityIndicator aria-hidden size="large" color={palette.accent} />
        <Txt tone="secondary" center>
          {text}
        </Txt>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: "center", gap: gap.lg, padding: gap.xl },
});
