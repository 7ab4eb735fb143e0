import { IMPORT_LIMITS, type ImportPlan } from "@studshelf/transfer";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Figure, Figures } from "@/components/Figure";
import { Heading } from "@/components/Heading";
import { Notice } from "@/components/Notice";
import { countOf, formatNumber } from "@/format";
import { useStored } from "../shelf/shelf-context";
import { Choices } from "./Choices";
import { ErrorList } from "./ErrorList";
import { OutcomeRow } from "./OutcomeRow";
import { Questions } from "./Questions";
import { Remarks } from "./Remarks";
import { type Review, usePlan } from "./review";
import { Obstacle, Step } from "./Step";
import { Working } from "./Working";

interface Props {
  review: Review;
  onConfirm(plan: ImportPlan): Promise<void>;
  onBack(): void;
}

function obstacleOf({ obstacle, questions, added }: ImportPlan): string | undefined {
  if (questions.some(({ message }) => message === obstacle)) return "Answer the question above.";
  return obstacle ?? (added ? undefined : "There is nothing to add.");
}

export function PreviewStep({ review, onConfirm, onBack }: Props): ReactElement {
  const hasPulled = useStored("hasPulled");
  const [showsErrors, setShowsErrors] = useState(false);
  const { plan, isStale } = usePlan(review);
  const rowCount = review.sheet.rows.length;
  if (!plan) return <Working text={`Checking ${countOf(rowCount, "row")}…`} />;

  const { added, skipped, wishlist, errors, notices, preview } = plan;
  const errorCount = countOf(errors.length, "error");
  if (showsErrors) {
    return (
      <Step fixed title={errorCount} onBack={() => setShowsErrors(false)}>
        <ErrorList errors={errors} />
      </Step>
    );
  }

  const obstacle = obstacleOf(plan);
  const hidesErrors = errors.length > preview.filter(({ kind }) => kind === "error").length;
  return (
    <Step
      title="Preview"
      onBack={onBack}
      footer={
        <>
          {obstacle && <Obstacle text={obstacle} />}
          <Button
            look="main"
            label={obstacle ? "Import" : `Import ${countOf(added, "row")}`}
            disabled={isStale || Boolean(obstacle)}
            onPress={() => onConfirm(plan)}
          />
        </>
      }
    >
      {!hasPulled && (
        <Notice
          tone="accent"
          title="Not synced yet"
          text="Sets that this phone has not received from your account would be added a second time."
        />
      )}
      <Figures>
        <Figure
          label="To add"
          value={formatNumber(added)}
          notes={[wishlist.length > 0 && `${formatNumber(wishlist.length)} to the wishlist`]}
        />
        <Figure
          label="To skip"
          value={formatNumber(skipped)}
          notes={[errors.length > 0 && errorCount]}
        />
      </Figures>
      <Questions review={review} plan={plan} />
      <Choices review={review} plan={plan} />
      <Remarks notices={notices} />
      {hidesErrors && <Button label={`Show ${errorCount}`} onPress={() => setShowsErrors(true)} />}
      {preview.length > 0 && (
        <Heading>
          {rowCount > IMPORT_LIMITS.previewRows
            ? `First ${IMPORT_LIMITS.previewRows} rows`
            : "Rows"}
        </Heading>
      )}
      <View>
        {preview.map((outcome) => (
          <OutcomeRow
            key={`${outcome.row} ${"entry" in outcome && outcome.entry.list}`}
            outcome={outcome}
          />
        ))}
      </View>
    </Step>
  );
}
