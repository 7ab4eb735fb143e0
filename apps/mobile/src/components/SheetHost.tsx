import { corner, gap, palette } from "@studshelf/design";
import { usePathname } from "expo-router";
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { provided } from "@/hooks/provided";
import { useBackButton } from "@/hooks/use-back-button";
import { layout } from "./layout";
import { Rising } from "./Rising";
import { RoundButton } from "./RoundButton";
import { Column } from "./Screen";
import { useTapGuard } from "./TapGuard";
import { Txt } from "./Txt";
import { useToast } from "./toast-context";

/** Resolves with what the content answers, or with nothing when the sheet is dismissed. */
type OpenSheet = <Answer>(
  title: string,
  content: (answer: (value: Answer) => void) => ReactNode,
) => Promise<Answer | undefined>;

interface SheetProps {
  title: string;
  content: ReactNode;
  dismiss(): void;
}

const [SheetContext, useOpenSheet] = provided<OpenSheet>("A sheet");

export { useOpenSheet };

function Sheet({ title, content, dismiss }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const path = usePathname();
  const openedOn = useRef(path);

  useEffect(() => {
    if (path !== openedOn.current) dismiss();
  }, [path, dismiss]);

  useBackButton(dismiss);

  const [guard, toast] = [useTapGuard(), useToast()];
  useEffect(() => {
    guard();
    toast(undefined);
  }, [guard, toast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + gap.xxl }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={dismiss}
        style={StyleSheet.absoluteFill}
      />
      <Rising
        from={120}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.sheet, { paddingBottom: bottom }]}
      >
        <View style={styles.header}>
          <Txt role="heading" kind="heading" numberOfLines={3} style={layout.fill}>
            {title}
          </Txt>
          <RoundButton bare label="Close" icon="close" onPress={dismiss} />
        </View>
        <Column>{content}</Column>
      </Rising>
    </KeyboardAvoidingView>
  );
}

/**
 * Draws sheets in the app's own tree. iOS cannot show the photo picker or the share sheet while a
 * native modal is still closing, and most sheets lead straight to one.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<SheetProps>();
  const open = useCallback<OpenSheet>(
    (title, content) =>
      new Promise((resolve) => {
        const close: typeof resolve = (answer) => {
          setSheet(undefined);
          resolve(answer);
        };
        Keyboard.dismiss();
        setSheet({ title, content: content(close), dismiss: () => close(undefined) });
      }),
    [],
  );
  return (
    <SheetContext value={open}>
      <View aria-hidden={Boolean(sheet)} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {sheet && <Sheet key={sheet.title} {...sheet} />}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corner.large,
    borderTopRightRadius: corner.large,
    backgroundColor: palette.card,
  },
  header: { ...layout.row, paddingLeft: gap.lg, paddingRight: gap.xs, paddingTop: gap.sm },
});
