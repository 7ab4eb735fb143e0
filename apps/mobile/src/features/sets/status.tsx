import { STATUS_LABELS, STATUSES, type Status } from "@studshelf/core";
import type { Tone } from "@studshelf/design";
import type { ReactElement } from "react";
import { Tag } from "@/components/Tag";

const TONES: Record<Status, Tone> = { backlog: "accent", in_progress: "info", built: "success" };

export const STATUS_OPTIONS = STATUSES.map((value) => ({
  value,
  label: STATUS_LABELS[value],
  tone: TONES[value],
}));

export function StatusTag({ status }: { status: Status }): ReactElement {
  return <Tag label={STATUS_LABELS[status]} tone={TONES[status]} />;
}
