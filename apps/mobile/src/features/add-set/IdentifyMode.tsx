import { type Candidate, CONFIDENT_SCORE } from "@studshelf/core";
import { corner, palette } from "@studshelf/design";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Heading } from "@/components/Heading";
import { LoadingRows } from "@/components/LoadingRows";
import { OfflineNotice } from "@/components/Notice";
import { Column } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useOnline, useServices } from "@/device/services";
import { messageOf } from "@/format";
import { useStillHere } from "@/hooks/use-still-here";
import type { FormOpener } from "../entry-form/opening";
import { Photo } from "../photos/Photo";
import { useApi } from "../session/session-context";
import { HoldingTags } from "../sets/Holding";
import { SetRow } from "../sets/SetRow";
import { Viewfinder } from "./Viewfinder";

function Confidence({ of }: { of: Candidate }): ReactElement {
  return (
    <View style={styles.confidence}>
      <Txt kind="strong" tone={of.confidence >= CONFIDENT_SCORE ? "success" : "secondary"}>
        {Math.round(of.confidence * 100)}%
      </Txt>
      <HoldingTags set={of} />
    </View>
  );
}

interface Props {
  open: FormOpener;
  /** With the reason, unless it was the user's choice. */
  onGiveUp(why?: string): void;
}

export function IdentifyMode({ open, onGiveUp }: Props): ReactElement {
  const api = useApi();
  const online = useOnline();
  const stillHere = useStillHere();
  const { photoFiles } = useServices();
  const [attempt, setAttempt] = useState<{ uri: string; candidates?: Candidate[] }>();

  // The server loads its models while the user aims. If that fails, the photo's reply says why.
  useEffect(() => {
    if (online) api.prepareIdentify().catch(() => {});
  }, [api, online]);

  function giveUp(why: string): void {
    setAttempt(undefined);
    if (stillHere()) onGiveUp(`${why} You can look the set up by its number.`);
  }

  async function identify(uri: string): Promise<void> {
    setAttempt({ uri });
    try {
      const { items } = await api.identify({ form: { image: await photoFiles.asUpload(uri) } });
      const isConfident = items.some(({ confidence }) => confidence >= CONFIDENT_SCORE);
      if (isConfident) setAttempt({ uri, candidates: items });
      else giveUp("The photo fits no set in the catalog.");
    } catch (error) {
      giveUp(messageOf(error));
    }
  }

  if (!attempt) {
    return (
      <Column>
        {online ? (
          <Viewfinder onPhoto={identify} />
        ) : (
          <OfflineNotice text="Identify needs a connection. You can still enter a set by hand." />
        )}
      </Column>
    );
  }
  return (
    <Column>
      <View style={styles.photo}>
        <Photo at={attempt.uri} label="Your photo" />
      </View>
      <Heading>{attempt.candidates ? "Is it one of these?" : "Looking for your set…"}</Heading>
      {attempt.candidates ? (
        <>
          <View>
            {attempt.candidates.map((set) => (
              <SetRow
                key={set.id}
                bleed
                set={set}
                trailing={<Confidence of={set} />}
                onPress={() => open.withSet(set)}
              />
            ))}
          </View>
          <Button label="None of these" onPress={() => onGiveUp()} />
          <Button look="link" label="Try another photo" onPress={() => setAttempt(undefined)} />
        </>
      ) : (
        <LoadingRows />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: {
    height: 220,
    borderRadius: corner.large,
    overflow: "hidden",
    backgroundColor: palette.well,
  },
  confidence: { alignItems: "flex-end" },
});
