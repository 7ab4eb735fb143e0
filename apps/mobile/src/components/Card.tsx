import { corner, gap, palette } from "@studshelf/design";
import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

export function Card({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.card, style]} />;
}

/** A card of rows with hairlines between them. Without rows it takes no room. */
export function RowCard({ children }: { children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (!rows.length) return null;
  return (
    <Card style={styles.rows}>
      {rows.map((row, at) => (
        <View key={row.key} style={at > 0 && styles.ruled}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: gap.sm,
    paddingHorizontal: 14,
    paddingVertical: gap.md,
    borderRadius: corner.medium,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  rows: { gap: 0, paddingVertical: 0 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.hairline },
});
