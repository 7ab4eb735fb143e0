import { type CatalogFacts, type SetIdentity, setKey } from "@studshelf/core";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Txt } from "@/components/Txt";
import { useNearNumbers } from "../catalog/queries";
import { HoldingTags } from "../sets/Holding";
import { SetRow } from "../sets/SetRow";
import { useMySubmissions } from "../submissions/queries";
import type { FormOpener } from "./opening";

interface Props {
  sought: SetIdentity;
  onPick: FormOpener["withSet"];
  onSubmit(): void;
  onSubmitted(facts: Partial<CatalogFacts>): void;
}

export function LookupMiss({ sought, onPick, onSubmit, onSubmitted }: Props): ReactElement {
  const sent = useMySubmissions().data?.items.find(
    ({ kind, status, payload }) =>
      kind === "new" &&
      status === "pending" &&
      setKey({ ...sought, ...payload }) === setKey(sought),
  )?.payload;
  const tell = useEffectEvent(onSubmitted);
  useEffect(() => {
    if (sent) tell(sent);
  }, [sent]);
  const near = useNearNumbers(sought).data?.items ?? [];
  return (
    <>
      <Notice
        title="Not in the catalog yet"
        text="Enter it by hand below. Submit it, and the next collector will find it."
      >
        <Button
          look="pill"
          label={sent ? "Sent for review" : "Submit to catalog"}
          disabled={Boolean(sent)}
          onPress={onSubmit}
        />
      </Notice>
      {near.length > 0 && (
        <View>
          <Txt kind="label" tone="secondary">
            Did you mean one of these?
          </Txt>
          {near.map((set) => (
            <SetRow
              key={set.id}
              bleed
              set={set}
              trailing={<HoldingTags set={set} />}
              onPress={() => onPick(set)}
            />
          ))}
        </View>
      )}
    </>
  );
}
