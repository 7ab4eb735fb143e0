import type { Sheet } from "@studshelf/transfer";
import { type ReactElement, useState } from "react";
import { RebrickableSteps } from "./RebrickableSteps";
import { type ImportJob, ResultStep } from "./ResultStep";
import { ReviewSteps } from "./ReviewSteps";
import { SourceStep } from "./SourceStep";

type Stage =
  | { at: "source" | "rebrickable" }
  | { at: "review"; sheet: Sheet; fileName: string }
  | { at: "result"; job: ImportJob };

/** The steps share one route, so that a file's rows and a Rebrickable login stay in memory only. */
export function ImportScreen(): ReactElement {
  const [stage, setStage] = useState<Stage>({ at: "source" });
  const restart = (): void => setStage({ at: "source" });
  const review = (sheet: Sheet, fileName: string): void =>
    setStage({ at: "review", sheet, fileName });

  switch (stage.at) {
    case "source":
      return <SourceStep onRead={review} onRebrickable={() => setStage({ at: "rebrickable" })} />;
    case "rebrickable":
      return <RebrickableSteps onRead={(sheet) => review(sheet, "Rebrickable")} onBack={restart} />;
    case "review":
      return (
        <ReviewSteps
          sheet={stage.sheet}
          fileName={stage.fileName}
          onSaved={(job) => setStage({ at: "result", job })}
          onBack={restart}
        />
      );
    case "result":
      return <ResultStep job={stage.job} onUndone={restart} />;
  }
}
