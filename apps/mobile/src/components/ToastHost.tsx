import { corner, gap, palette } from "@studshelf/design";
import { usePathname } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Rising } from "./Rising";
import { Txt } from "./Txt";
import { type Toast, ToastContext } from "./toast-context";

const [BRIEF_MS, LONG_MS] = [2500, 7000];

const [ABOVE_BAR, ABOVE_ADD_BUTTON] = [82, 144];
const WITH_ADD_BUTTON = ["/", "/wishlist"];

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const { bottom } = useSafeAreaInsets();
  const lift = WITH_ADD_BUTTON.includes(usePathname()) ? ABOVE_ADD_BUTTON : ABOVE_BAR;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.undo || toast.failed ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  async function undo(): Promise<void> {
    await toast?.undo?.();
    setToast({ text: "Undone" });
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        {toast && (
          <Rising
            key={toast.text}
            role="status"
            style={[styles.toast, { marginBottom: bottom + lift }]}
          >
            <View style={styles.words}>
              <Icon
                name={toast.failed ? "alert-circle" : "checkmark-circle"}
                tone={toast.failed ? "danger" : "success"}
              />
              <Txt numberOfLines={4} style={layout.shrink}>
                {toast.text}
              </Txt>
            </View>
            {toast.undo && <Button look="link" label="Undo" onPress={undo} />}
          </Rising>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...layout.gutter,
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  toast: {
    ...layout.row,
    maxWidth: "100%",
    paddingHorizontal: gap.md,
    borderRadius: corner.medium,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
    boxShadow: "0 8px 24px #000000A0",
    pointerEvents: "box-none",
  },
  words: { ...layout.row, flexShrink: 1, paddingVertical: gap.md, pointerEvents: "none" },
});
