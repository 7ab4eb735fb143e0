import { gap } from "@studshelf/design";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Column, Frame } from "@/components/Screen";
import { Txt } from "@/components/Txt";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Frame>
      <Column>
        <Txt
          role="heading"
          aria-level={1}
          kind="wordmark"
          maxFontSizeMultiplier={1.15}
          center
          style={styles.name}
        >
          Studshelf
        </Txt>
        <Blank
          art="construct-outline"
          title="Something came loose"
          text="Studshelf ran into a problem. Nothing was erased: your sets and waiting edits are still on this phone."
        >
          <Button look="main" label="Try again" onPress={retry} />
        </Blank>
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({ name: { marginTop: gap.xxl } });
