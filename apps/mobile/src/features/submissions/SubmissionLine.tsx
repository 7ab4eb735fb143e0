import { localDay, type Submission } from "@studshelf/core";
import type { ReactElement, ReactNode } from "react";
import { Txt } from "@/components/Txt";
import { dotted, formatDay } from "@/format";
import { useWaitingPhoto } from "../photos/use-waiting-photo";
import { SetLine } from "../sets/SetLine";
import type { ShownSet } from "../sets/SetPicture";

/** The set as it would be once the submission is approved. */
export function proposedSet({ current, payload, photoPath }: Submission): ShownSet {
  return {
    brandId: "other",
    setNumber: "–",
    name: "A withdrawn set",
    ...current,
    ...payload,
    photoPath,
  };
}

export function SubmissionLine({
  submission,
  trailing,
}: {
  submission: Submission;
  trailing?: ReactNode;
}): ReactElement {
  const { id, kind, createdAt } = submission;
  const photoPath = useWaitingPhoto("submission", id) ?? submission.photoPath;
  return (
    <SetLine set={proposedSet({ ...submission, photoPath })} trailing={trailing}>
      <Txt kind="note" tone="faint">
        {dotted(kind === "new" ? "New set" : "Correction", formatDay(localDay(createdAt)))}
      </Txt>
    </SetLine>
  );
}
