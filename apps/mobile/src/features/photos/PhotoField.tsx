import { corner, palette } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RowCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Photo } from "./Photo";
import { usePhotoChoice } from "./use-photo-choice";

interface Props {
  hint: string;
  value: string | null;
  onChange(photo: string | null): void;
}

export function PhotoField({ hint, value, onChange }: Props): ReactElement {
  const { choosePhoto } = usePhotoChoice();
  async function choose(): Promise<void> {
    const photo = await choosePhoto(Boolean(value));
    if (photo !== undefined) onChange(photo);
  }
  const preview = (
    <View style={styles.preview}>
      <Icon name="camera-outline" tone="secondary" />
      {value && <Photo at={value} small />}
    </View>
  );
  return (
    <RowCard>
      <Row
        label={value ? "Change photo" : "Add a photo"}
        hint={hint}
        leading={preview}
        onPress={choose}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  preview: {
    padding: 18,
    borderRadius: corner.small,
    overflow: "hidden",
    backgroundColor: palette.well,
  },
});
