import { gap, palette } from "@studshelf/design";
import type { RowError } from "@studshelf/transfer";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { LongList } from "@/components/LongList";
import { layout } from "@/components/layout";
import { Txt } from "@/components/Txt";

interface Props {
  errors: readonly RowError[];
  /** Scrolls with the list, above it. */
  header?: ReactElement;
}

export function ErrorList({ errors, header }: Props): ReactElement {
  return (
    <LongList
      data={errors}
      keyExtractor={({ row }) => String(row)}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <Icon name="alert-circle-outline" tone="danger" />
          <Txt style={layout.fill}>
            Row {item.row}: {item.message}
          </Txt>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.wideRow,
    ...layout.gutter,
    paddingVertical: gap.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
});
