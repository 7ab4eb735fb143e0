import { gap } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Txt } from "./Txt";

export function Heading({ children }: { children: string }): ReactElement {
  return (
    <Txt role="heading" aria-level={2} kind="heading" style={styles.heading}>
      {children}
    </Txt>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: gap.xs } });
