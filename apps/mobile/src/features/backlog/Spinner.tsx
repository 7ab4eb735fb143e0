import type { OwnedSet } from "@studshelf/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { layout } from "@/components/layout";
import { Txt } from "@/components/Txt";
import { useSetStatus } from "../owned-set/use-set-status";
import { SetLine } from "../sets/SetLine";
import { useSpin } from "./use-spin";
import { Wheel } from "./Wheel";

export function Spinner({
  options,
  isNarrowed,
}: {
  options: readonly OwnedSet[];
  isNarrowed: boolean;
}): ReactElement {
  const { slices, rotation, spinning, picked, start } = useSpin(options);
  const setStatus = useSetStatus();
  const isTooFew = options.length < 2;
  return (
    <>
      <Wheel sets={slices} pickedId={picked?.id} rotation={rotation} />
      {picked ? (
        <Card role="group" aria-label="The wheel's pick" style={layout.stack}>
          <SetLine set={picked} />
          <View style={layout.row}>
            <Button label="Spin again" disabled={isTooFew} onPress={start} style={layout.fill} />
            <Button
              look="main"
              label="Start building"
              onPress={() => setStatus(picked, "in_progress")}
              style={layout.fill}
            />
          </View>
        </Card>
      ) : (
        <Button
          look="main"
          label={spinning ? "Spinning…" : "Spin"}
          disabled={isTooFew || spinning}
          onPress={start}
        />
      )}
      {isTooFew && (
        <Txt kind="note" tone="secondary" center>
          {`The wheel needs two different sets ${isNarrowed ? "that fit these choices" : "in your backlog"}.`}
        </Txt>
      )}
    </>
  );
}
