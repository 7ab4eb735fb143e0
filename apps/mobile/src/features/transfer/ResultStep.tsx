import type { ImportPlan } from "@studshelf/transfer";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Heading } from "@/components/Heading";
import { layout } from "@/components/layout";
import { Screen } from "@/components/Screen";
import { useToast } from "@/components/toast-context";
import { countOf, formatNumber } from "@/format";
import { collectionWith } from "../collection/opening";
import { ErrorList } from "./ErrorList";
import { Remarks } from "./Remarks";

/** An import that has been saved. */
export interface ImportJob extends ImportPlan {
  fileName: string;
  rows: number;
  undo(): Promise<unknown>;
}

export function ResultStep({ job, onUndone }: { job: ImportJob; onUndone(): void }): ReactElement {
  const toast = useToast();
  const [listName, path] = job.owned.length
    ? (["collection", collectionWith()] as const)
    : (["wishlist", "/wishlist"] as const);

  async function undo(): Promise<void> {
    await job.undo();
    toast({ text: "Import undone" });
    onUndone();
  }

  return (
    <Screen
      fixed
      title="Imported"
      footer={
        <>
          <Button look="main" label={`View ${listName}`} onPress={() => router.dismissTo(path)} />
          <Button label="Undo import" onPress={undo} />
        </>
      }
    >
      <ErrorList
        errors={job.errors}
        header={
          <View style={[layout.gutter, layout.stack]}>
            <Blank
              art="checkmark-done-outline"
              title={`${formatNumber(job.added)} added, ${formatNumber(job.skipped)} skipped`}
              text={`${countOf(job.rows, "row")} read from ${job.fileName}`}
            />
            <Remarks notices={job.notices} />
            {job.errors.length > 0 && <Heading>{countOf(job.errors.length, "error")}</Heading>}
          </View>
        }
      />
    </Screen>
  );
}
