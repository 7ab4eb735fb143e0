import { assignRole, type ColumnRole, ROLE_LABELS } from "@studshelf/transfer";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { RowCard } from "@/components/Card";
import { Heading } from "@/components/Heading";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { Txt } from "@/components/Txt";
import { type Option, useSheets } from "@/components/use-sheets";
import { countOf, dotted } from "@/format";
import type { Review } from "./review";
import { Obstacle, Step } from "./Step";

const LEAVE_OUT = "Leave out";
const SAMPLE_LENGTH = 26;

const ROLE_OPTIONS: Option<ColumnRole | null>[] = [
  { value: null, label: LEAVE_OUT },
  ...Object.entries(ROLE_LABELS).map(([role, label]) => ({ value: role as ColumnRole, label })),
];

function sampleOf(cells: readonly string[]): string {
  const sample = dotted(...new Set(cells)).replace(/\s+/g, " ");
  return sample.length > SAMPLE_LENGTH ? `${sample.slice(0, SAMPLE_LENGTH)}…` : sample;
}

interface Props {
  review: Review;
  fileName: string;
  onNext(): void;
  onBack(): void;
}

export function ColumnsStep({ review, fileName, onNext, onBack }: Props): ReactElement {
  const sheets = useSheets();
  const { sheet, choices, choose } = review;
  const { mapping } = choices;
  const hasNumbers = mapping.includes("setNumber");

  async function changeRole(column: number, title: string, current = LEAVE_OUT): Promise<void> {
    const role = await sheets.choose(`Read “${title}” as`, ROLE_OPTIONS, current);
    if (role !== undefined) choose({ mapping: assignRole(mapping, column, role) });
  }

  const rows = sheet.columns.map(({ title, samples }, column) => {
    const role = mapping[column];
    const label = role ? ROLE_LABELS[role] : undefined;
    return (
      <Row
        key={column}
        label={title}
        hint={sampleOf(samples) || "Empty"}
        value={label}
        onPress={() => changeRole(column, title, label)}
      />
    );
  });
  const leftOut = rows.filter(
    (_, column) => !mapping[column] && sheet.columns[column]?.samples.length,
  );

  return (
    <Step
      title="Columns"
      onBack={onBack}
      footer={
        <>
          {!hasNumbers && <Obstacle text="Tap the column that holds the set numbers." />}
          <Button look="main" label="Preview" disabled={!hasNumbers} onPress={onNext} />
        </>
      }
    >
      <Notice
        icon="document-text-outline"
        title={fileName}
        text={dotted(
          countOf(sheet.rows.length, "row"),
          sheet.layout && `Exported from ${sheet.layout.source}`,
        )}
      />
      <Txt tone="secondary">Tap a column to change how it is read.</Txt>
      <RowCard>{rows.filter((_, column) => mapping[column])}</RowCard>
      {leftOut.length > 0 && <Heading>Left out</Heading>}
      <RowCard>{leftOut}</RowCard>
    </Step>
  );
}
