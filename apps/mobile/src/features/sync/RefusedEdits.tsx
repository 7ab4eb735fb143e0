import { setTitle } from "@studshelf/core";
import type { RefusedEdit } from "@studshelf/offline";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Heading } from "@/components/Heading";
import { layout } from "@/components/layout";
import { Notice } from "@/components/Notice";
import { useSheets } from "@/components/use-sheets";
import { countOf } from "@/format";
import { useShelf, useStored } from "../shelf/shelf-context";

/** The rest come up as these are dealt with. */
const MOST_SHOWN = 30;

function correct({ list, entry }: RefusedEdit): void {
  router.push(`${list === "owned" ? `/set/${entry.id}/edit` : `/wish/${entry.id}`}?correcting=yes`);
}

export function RefusedEdits(): ReactElement {
  const shelf = useShelf();
  const refused = useStored("refused");
  const photos = useStored("photos");
  const { confirm } = useSheets();

  async function discard(edits: readonly RefusedEdit[]): Promise<void> {
    const title = `Discard ${countOf(edits.length, "edit")}?`;
    if (await confirm({ title, text: "This cannot be undone.", yes: "Discard" }))
      await shelf.discardRefused(edits);
  }

  return (
    <>
      <Heading>Refused edits</Heading>
      {refused.slice(0, MOST_SHOWN).map((edit) => (
        <Notice
          key={edit.list + edit.entry.id}
          tone="ember"
          title={setTitle(edit.entry)}
          text={edit.reason}
        >
          <View style={layout.row}>
            <Button
              label="Discard"
              look="danger"
              onPress={() => discard([edit])}
              style={layout.fill}
            />
            <Button label="Correct" onPress={() => correct(edit)} style={layout.fill} />
          </View>
        </Notice>
      ))}
      {refused.length > 1 && (
        <Button
          label={`Discard all ${countOf(refused.length, "edit")}`}
          look="danger"
          onPress={() => discard(refused)}
        />
      )}
      {photos.map(({ kind, targetId, refusal }) =>
        refusal ? (
          <Notice
            key={kind + targetId}
            tone="ember"
            title="A photo was not accepted"
            text={refusal}
          >
            <Button
              label="Discard"
              look="danger"
              onPress={() => shelf.discardPhoto(kind, targetId)}
            />
          </Notice>
        ) : null,
      )}
    </>
  );
}
