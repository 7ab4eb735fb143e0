import type { OwnedSet } from "@studshelf/core";
import { gap } from "@studshelf/design";
import { changing } from "@studshelf/offline";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gone } from "@/components/Gone";
import { Notice } from "@/components/Notice";
import { RoundButton } from "@/components/RoundButton";
import { Screen } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { useSheets } from "@/components/use-sheets";
import { CatalogFacts } from "../catalog/CatalogFacts";
import { CatalogRows } from "../catalog/CatalogRows";
import { usePhotoChoice } from "../photos/use-photo-choice";
import { SetHero } from "../sets/SetLine";
import { STATUS_OPTIONS } from "../sets/status";
import { useStored } from "../shelf/shelf-context";
import { useSave } from "../shelf/use-save";
import { openSubmission } from "../submissions/opening";
import { OtherCopies } from "./OtherCopies";
import { OwnFacts } from "./OwnFacts";
import { useOwnPhoto } from "./use-own-photo";
import { useSetStatus } from "./use-set-status";

export function SetGone(): ReactElement {
  return <Gone title="This set is gone" text="It is no longer in your collection." />;
}

function SetDetail({ set }: { set: OwnedSet }): ReactElement {
  const { catalog } = set;
  const [save, setStatus] = [useSave(), useSetStatus()];
  const [{ choosePhoto }, { confirm }] = [usePhotoChoice(), useSheets()];
  const { photo, queue } = useOwnPhoto(set);
  const kind = catalog ? "correction" : "new";

  async function changePhoto(): Promise<void> {
    const chosen = await choosePhoto(Boolean(photo));
    const isOnlyCopy = chosen === null && photo !== set.photoPath;
    const question = {
      title: "Remove this photo?",
      text: "It has not been uploaded yet, so this cannot be undone.",
      yes: "Remove",
    };
    if (chosen === undefined || (isOnlyCopy && !(await confirm(question)))) return;
    await queue(chosen);
    if (chosen === null && set.photoPath)
      await save([changing("owned", set, { photoPath: null })], "Photo removed");
  }

  return (
    <Screen
      title="Set"
      action={
        <RoundButton
          label="Edit"
          icon="create-outline"
          onPress={() => router.push(`/set/${set.id}/edit`)}
        />
      }
    >
      <SetHero set={set}>
        <View style={styles.onPicture}>
          <RoundButton
            label={photo ? "Change photo" : "Add a photo"}
            icon="camera-outline"
            onPress={changePhoto}
          />
        </View>
      </SetHero>
      <Segments
        label="Status"
        options={STATUS_OPTIONS}
        value={set.status}
        onChange={(status) => setStatus(set, status)}
      />
      <OtherCopies of={set} />
      {photo && !catalog?.imagePath && (
        <Notice
          icon="images-outline"
          title="Submit your photo"
          text="The catalog has no photo of this set."
          onPress={() => openSubmission(kind, set, set.id)}
        />
      )}
      <OwnFacts set={set} />
      {catalog && <CatalogFacts facts={catalog} />}
      <CatalogRows entry={set} />
    </Screen>
  );
}

export function SetDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const set = useStored("owned").find((entry) => entry.id === id);
  return set ? <SetDetail set={set} /> : <SetGone />;
}

const styles = StyleSheet.create({
  onPicture: { position: "absolute", right: gap.sm, bottom: gap.sm },
});
