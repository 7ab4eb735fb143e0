import { adding } from "@studshelf/offline";
import {
  type ImportChoices,
  type ImportPlan,
  type Sheet,
  suggestChoices,
} from "@studshelf/transfer";
import { type ReactElement, useState } from "react";
import { countOf } from "@/format";
import { useCelebrate } from "../badges/CelebrationHost";
import { useUser } from "../session/session-context";
import { useShelf } from "../shelf/shelf-context";
import { BrandStep } from "./BrandStep";
import { ColumnsStep } from "./ColumnsStep";
import { PreviewStep } from "./PreviewStep";
import type { ImportJob } from "./ResultStep";
import { afterDrawing, Working } from "./Working";

interface Props {
  sheet: Sheet;
  fileName: string;
  onSaved(job: ImportJob): void;
  onBack(): void;
}

/** From a sheet to a saved import. It keeps the user's choices while they go back and forth. */
export function ReviewSteps({ sheet, fileName, onSaved, onBack }: Props): ReactElement {
  const [user, shelf, celebrate] = [useUser(), useShelf(), useCelebrate()];
  const hasOwnColumns = sheet.origin === "csv";
  const [step, setStep] = useState<"columns" | "preview">(hasOwnColumns ? "columns" : "preview");
  const [saving, setSaving] = useState<ImportPlan>();
  const [choices, setChoices] = useState(() => suggestChoices(sheet, user.currency));
  const choose = (changed: Partial<ImportChoices>): void =>
    setChoices((before) => ({ ...before, ...changed }));
  const showColumns = (): void => setStep("columns");
  const review = { sheet, choices, choose };

  async function save(plan: ImportPlan): Promise<void> {
    setSaving(plan);
    await afterDrawing();
    try {
      const { awards, undo } = await shelf.save([
        ...plan.owned.map((fields) => adding("owned", fields)),
        ...plan.wishlist.map((fields) => adding("wishlist", fields)),
      ]);
      onSaved({ ...plan, fileName, rows: sheet.rows.length, undo });
      celebrate(awards);
    } finally {
      setSaving(undefined);
    }
  }

  if (saving) return <Working text={`Saving ${countOf(saving.added, "row")}…`} />;
  if (step === "columns") {
    return (
      <ColumnsStep
        review={review}
        fileName={fileName}
        onNext={() => setStep("preview")}
        onBack={onBack}
      />
    );
  }
  if (!choices.brandId && !choices.mapping.includes("brandId")) {
    return <BrandStep onChoose={(brandId) => choose({ brandId })} onBack={showColumns} />;
  }
  return (
    <PreviewStep review={review} onConfirm={save} onBack={hasOwnColumns ? showColumns : onBack} />
  );
}
