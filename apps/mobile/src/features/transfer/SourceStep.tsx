import { gap } from "@studshelf/design";
import { IMPORT_LIMITS, readImportFile, type Sheet } from "@studshelf/transfer";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { RowCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { layout } from "@/components/layout";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useServices } from "@/device/services";
import { countOf, messageOf } from "@/format";
import { afterDrawing, Working } from "./Working";

const ROW_LIMIT = countOf(IMPORT_LIMITS.csvRows, "row");

const ACCEPTED = [
  ["grid-outline", "Your own spreadsheet", `Saved as CSV, with up to ${ROW_LIMIT}`],
  ["globe-outline", "Another site's CSV export", "Brickset, Rebrickable or BrickEconomy"],
  ["archive-outline", "A Studshelf export", "CSV or JSON, with your wishlist"],
] as const;

interface Props {
  onRead(sheet: Sheet, fileName: string): void;
  onRebrickable(): void;
}

export function SourceStep({ onRead, onRebrickable }: Props): ReactElement {
  const { documents } = useServices();
  const [picked, setPicked] = useState<{ name: string; refusal?: string }>();

  async function pickFile(): Promise<void> {
    const file = await documents.pick();
    if (!file) return;
    setPicked({ name: file.name });
    await afterDrawing();
    try {
      onRead(await readImportFile(file), file.name);
    } catch (error) {
      setPicked({ name: file.name, refusal: messageOf(error) });
    }
  }

  if (picked && !picked.refusal) return <Working text={`Reading ${picked.name}…`} />;
  return (
    <Screen
      title="Import"
      footer={
        <>
          <Button
            look="main"
            icon="document-text-outline"
            label="Choose a file"
            onPress={pickFile}
          />
          <Button icon="cloud-download-outline" label="From Rebrickable" onPress={onRebrickable} />
        </>
      }
    >
      {picked?.refusal && <Notice tone="danger" title={picked.name} text={picked.refusal} />}
      <Blank
        art="download-outline"
        title="Bring your list as it is"
        text="You see a preview first, and sets that you already have are not added twice."
      />
      <RowCard>
        {ACCEPTED.map(([icon, title, text]) => (
          <View key={title} style={styles.source}>
            <Icon name={icon} tone="secondary" />
            <View style={layout.fill}>
              <Txt>{title}</Txt>
              <Txt kind="note" tone="secondary">
                {text}
              </Txt>
            </View>
          </View>
        ))}
      </RowCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ source: { ...layout.wideRow, paddingVertical: gap.sm } });
