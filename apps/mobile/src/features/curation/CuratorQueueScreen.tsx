import { contract, type Submission } from "@studshelf/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Blank } from "@/components/Blank";
import { Button } from "@/components/Button";
import { Gone } from "@/components/Gone";
import { layout } from "@/components/layout";
import { RoundButton } from "@/components/RoundButton";
import { Screen } from "@/components/Screen";
import { Txt } from "@/components/Txt";
import { useSheets } from "@/components/use-sheets";
import { useUser } from "../session/session-context";
import { SetPicture } from "../sets/SetPicture";
import { proposedSet, SubmissionLine } from "../submissions/SubmissionLine";
import { SubmissionList } from "../submissions/SubmissionList";
import { FactsDiff } from "./FactsDiff";
import { useCurate, usePendingSubmissions } from "./queries";

function Review({ submission }: { submission: Submission }): ReactElement {
  const { id, kind, current, photoPath } = submission;
  const curate = useCurate();
  const { prompt } = useSheets();

  async function reject(): Promise<void> {
    await prompt("Reject this submission", {
      label: "Reason",
      hint: "The contributor will read this",
      action: "Reject",
      schema: contract.reject.body.shape.reason,
      commit: (reason) =>
        curate((api) => api.reject({ params: { id }, body: { reason } }), "Rejected"),
    });
  }

  return (
    <>
      <SubmissionLine
        submission={{ ...submission, photoPath: null }}
        trailing={
          <RoundButton
            label="Mend"
            icon="create-outline"
            onPress={() => router.push(`/curate/${id}`)}
          />
        }
      />
      {photoPath && <SetPicture set={proposedSet(submission)} size={180} wide />}
      {kind === "new" && current && (
        <Txt kind="note" tone="ember">
          The catalog has this set already. Approving updates it.
        </Txt>
      )}
      <FactsDiff submission={submission} />
      <View style={layout.row}>
        <Button look="danger" label="Reject" onPress={reject} style={layout.fill} />
        <Button
          icon="checkmark"
          label="Approve"
          onPress={() =>
            curate((api) => api.approve({ params: { id }, body: {} }), "Published to the catalog")
          }
          style={layout.fill}
        />
      </View>
    </>
  );
}

export function CuratorQueueScreen(): ReactElement {
  const query = usePendingSubmissions();
  if (!useUser().isCurator)
    return <Gone title="For curators only" text="Your account cannot review submissions." />;
  return (
    <Screen fixed title="Curator queue">
      <SubmissionList
        query={query}
        empty={
          <Blank
            art="checkmark-done-outline"
            title="All caught up"
            text="No submission is waiting."
          />
        }
      >
        {(submission) => <Review submission={submission} />}
      </SubmissionList>
    </Screen>
  );
}
